import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { idParamsSchema } from "@/shared/schemas/common";
import { bookingBatchSchema, reassignBookingsSchema } from "@/shared/schemas/reassignment";
import { cancelBookings } from "./cancel-bookings";
import { listReassignableBookings } from "./list-reassignable-bookings";
import { reassignBookings } from "./reassign-bookings";

export function createReassignmentRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/staff/:id/upcoming-bookings", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await listReassignableBookings(context, request.user, id));
  });

  router.post("/staff/:id/reassign-bookings", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = reassignBookingsSchema.parse(request.body);
    response.json(await reassignBookings(context, request.user, id, input));
  });

  router.post("/staff/:id/cancel-bookings", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const batch = bookingBatchSchema.parse(request.body);
    await cancelBookings(context, request.user, id, batch);
    response.sendStatus(204);
  });

  return router;
}
