import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { idParamsSchema } from "@/shared/schemas/common";
import { attentionQuerySchema } from "@/shared/schemas/home";
import { bookingBatchSchema } from "@/shared/schemas/reassignment";
import { completeBookings } from "./complete-bookings";
import { getHomeSummary } from "./get-home-summary";
import { listAttentionBookings } from "./list-attention-bookings";

export function createHomeRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/businesses/:id/home", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getHomeSummary(context, request.user, id));
  });

  router.get("/businesses/:id/attention", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = attentionQuerySchema.parse(request.query);
    response.json(await listAttentionBookings(context, request.user, id, reason));
  });

  router.post("/businesses/:id/complete-bookings", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const batch = bookingBatchSchema.parse(request.body);
    await completeBookings(context, request.user, id, batch);
    response.sendStatus(204);
  });

  return router;
}
