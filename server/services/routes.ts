import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { toList } from "@/server/http/lists";
import { idParamsSchema } from "@/shared/schemas/common";
import { createServiceSchema, updateServiceSchema } from "@/shared/schemas/service";
import { createService } from "./create-service";
import { deleteService } from "./delete-service";
import { listServices } from "./list-services";
import { updateService } from "./update-service";

export function createServicesRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/businesses/:id/services", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toList(await listServices(context, request.user, id)));
  });

  router.post("/businesses/:id/services", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = createServiceSchema.parse(request.body);
    response.status(201).json(await createService(context, request.user, id, input));
  });

  router.patch("/services/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = updateServiceSchema.parse(request.body);
    response.json(await updateService(context, request.user, id, input));
  });

  router.delete("/services/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteService(context, request.user, id);
    response.sendStatus(204);
  });

  return router;
}
