import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { clientListQuerySchema } from "@/shared/schemas/client";
import { idParamsSchema } from "@/shared/schemas/common";
import { countClients, listClients } from "./list-clients";

export function createClientsRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/businesses/:id/clients", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = clientListQuerySchema.parse(request.query);
    response.json(await listClients(context, request.user, id, query));
  });

  router.get("/businesses/:id/clients/count", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await countClients(context, request.user, id));
  });

  return router;
}
