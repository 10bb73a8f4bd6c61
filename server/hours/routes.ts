import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { idParamsSchema } from "@/shared/schemas/common";
import { updateHoursSchema } from "@/shared/schemas/hours";
import { getHours, updateHours } from "./weekly-hours";

export function createHoursRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/staff/:id/hours", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getHours(context, request.user, id));
  });

  router.put("/staff/:id/hours", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = updateHoursSchema.parse(request.body);
    response.json(await updateHours(context, request.user, id, input));
  });

  return router;
}
