import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { toList } from "@/server/http/lists";
import { cancelBookingSchema, idempotencyHeadersSchema } from "@/shared/schemas/booking-input";
import { idParamsSchema } from "@/shared/schemas/common";
import {
  createSeriesSchema,
  moveFollowingSchema,
  previewSeriesSchema,
  repriceFollowingSchema,
} from "@/shared/schemas/series";
import { cancelFollowingBookings } from "./cancel-following-bookings";
import { createSeries } from "./create-series";
import { listSeriesBookings } from "./list-series-bookings";
import { moveFollowingBookings } from "./move-following-bookings";
import { previewSeries } from "./preview-series";
import { repriceFollowingBookings } from "./reprice-following-bookings";

export function createSeriesRouter(context: ServerContext): Router {
  const router = Router();

  router.post("/series/preview", async (request, response) => {
    const input = previewSeriesSchema.parse(request.body);
    response.json(await previewSeries(context, request.user, input));
  });

  router.post("/series", async (request, response) => {
    const input = createSeriesSchema.parse(request.body);
    const headers = idempotencyHeadersSchema.parse(request.headers);
    response.status(201).json(toList(await createSeries(context, request.user, input, headers["idempotency-key"])));
  });

  router.get("/bookings/:id/series", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toList(await listSeriesBookings(context, request.user, id)));
  });

  router.post("/bookings/:id/move-following", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = moveFollowingSchema.parse(request.body);
    response.json(await moveFollowingBookings(context, request.user, id, input));
  });

  router.post("/bookings/:id/reprice-following", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = repriceFollowingSchema.parse(request.body);
    response.json(await repriceFollowingBookings(context, request.user, id, input));
  });

  router.post("/bookings/:id/cancel-following", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = cancelBookingSchema.parse(request.body);
    response.json(await cancelFollowingBookings(context, request.user, id, input));
  });

  return router;
}
