import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { availabilityQuerySchema } from "@/shared/schemas/availability";
import { getAvailability } from "./get-availability";

export function createAvailabilityRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/availability", async (request, response) => {
    const query = availabilityQuerySchema.parse(request.query);
    response.json(await getAvailability(context, request.user, query));
  });

  return router;
}
