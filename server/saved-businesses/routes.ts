import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { toList } from "@/server/http/lists";
import { idParamsSchema } from "@/shared/schemas/common";
import { listSavedBusinesses, removeSavedBusiness, saveBusiness } from "./saved-businesses";

export function createSavedBusinessesRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/me/businesses", async (request, response) => {
    response.json(toList(await listSavedBusinesses(context, request.user)));
  });

  router.put("/me/businesses/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await saveBusiness(context, request.user, id);
    response.sendStatus(204);
  });

  router.delete("/me/businesses/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await removeSavedBusiness(context, request.user, id);
    response.sendStatus(204);
  });

  return router;
}
