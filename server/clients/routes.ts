import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { toList } from "@/server/http/lists";
import {
  clientBookingQuerySchema,
  clientListQuerySchema,
  createClientSchema,
  duplicateClientQuerySchema,
  eraseClientQuerySchema,
  mergeClientsSchema,
  updateClientSchema,
} from "@/shared/schemas/client";
import { idParamsSchema } from "@/shared/schemas/common";
import { countClients } from "./count-clients";
import { createClient } from "./create-client";
import { eraseClient } from "./erase-client";
import { getClientProfile } from "./get-client-profile";
import { listClientBookings } from "./list-client-bookings";
import { listClients } from "./list-clients";
import { listDuplicateClients } from "./list-duplicate-clients";
import { mergeClients } from "./merge-clients";
import { updateClient } from "./update-client";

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

  router.get("/businesses/:id/clients/duplicates", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = duplicateClientQuerySchema.parse(request.query);
    response.json(toList(await listDuplicateClients(context, request.user, id, query)));
  });

  router.post("/businesses/:id/clients", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = createClientSchema.parse(request.body);
    response.status(201).json(await createClient(context, request.user, id, input));
  });

  router.get("/clients/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getClientProfile(context, request.user, id));
  });

  router.get("/clients/:id/bookings", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = clientBookingQuerySchema.parse(request.query);
    response.json(await listClientBookings(context, request.user, id, query));
  });

  router.patch("/clients/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = updateClientSchema.parse(request.body);
    response.json(await updateClient(context, request.user, id, input));
  });

  router.post("/clients/:id/merge", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = mergeClientsSchema.parse(request.body);
    response.json(await mergeClients(context, request.user, id, input));
  });

  router.delete("/clients/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await eraseClient(context, request.user, id, eraseClientQuerySchema.parse(request.query));
    response.sendStatus(204);
  });

  return router;
}
