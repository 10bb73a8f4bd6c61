import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { calendarQuerySchema } from "@/shared/schemas/calendar";
import { idParamsSchema } from "@/shared/schemas/common";
import { getCalendar } from "./get-calendar";

export function createCalendarRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/businesses/:id/calendar", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = calendarQuerySchema.parse(request.query);
    response.json(await getCalendar(context, request.user, id, query));
  });

  return router;
}
