import { Router } from "express";
import type { ServerContext } from "@/server/context";
import { toList } from "@/server/http/lists";
import { closedDateRangeSchema, saveClosedPeriodSchema } from "@/shared/schemas/closed-period";
import { idParamsSchema } from "@/shared/schemas/common";
import {
  acknowledgementSchema,
  saveShiftOverrideSchema,
  shiftOverrideParamsSchema,
  updateHoursSchema,
} from "@/shared/schemas/hours";
import { saveTimeOffSchema } from "@/shared/schemas/time-off";
import { deleteClosedPeriod, listClosedPeriods, saveClosedPeriod } from "./closed-periods";
import { deleteShiftOverride, listShiftOverrides, saveShiftOverride } from "./shift-overrides";
import { createTimeOff, deleteTimeOff, listTeamTimeOff, listTimeOff, updateTimeOff } from "./time-off";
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

  router.get("/businesses/:id/time-off", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toList(await listTeamTimeOff(context, request.user, id)));
  });

  router.get("/staff/:id/time-off", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toList(await listTimeOff(context, request.user, id)));
  });

  router.post("/staff/:id/time-off", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = saveTimeOffSchema.parse(request.body);
    response.status(201).json(await createTimeOff(context, request.user, id, input));
  });

  router.put("/time-off/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = saveTimeOffSchema.parse(request.body);
    response.json(await updateTimeOff(context, request.user, id, input));
  });

  router.delete("/time-off/:id", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteTimeOff(context, request.user, id);
    response.sendStatus(204);
  });

  router.get("/staff/:id/shift-overrides", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toList(await listShiftOverrides(context, request.user, id)));
  });

  router.put("/staff/:id/shift-overrides/:date", async (request, response) => {
    const { id, date } = shiftOverrideParamsSchema.parse(request.params);
    const input = saveShiftOverrideSchema.parse(request.body);
    response.json(await saveShiftOverride(context, request.user, id, { ...input, date }));
  });

  // This is a POST because it carries `acknowledgedBookingIds`, and a proxy may drop the body of a DELETE.
  router.post("/staff/:id/shift-overrides/:date/reset", async (request, response) => {
    const { id, date } = shiftOverrideParamsSchema.parse(request.params);
    const input = acknowledgementSchema.optional().parse(request.body);
    await deleteShiftOverride(context, request.user, id, { ...input, date });
    response.sendStatus(204);
  });

  router.get("/businesses/:id/closed-dates", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toList(await listClosedPeriods(context, request.user, id)));
  });

  router.post("/businesses/:id/closed-dates", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = saveClosedPeriodSchema.parse(request.body);
    response.status(201).json(await saveClosedPeriod(context, request.user, id, input));
  });

  router.put("/businesses/:id/closed-dates", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const replacedRange = closedDateRangeSchema.parse(request.query);
    const input = saveClosedPeriodSchema.parse(request.body);
    response.json(await saveClosedPeriod(context, request.user, id, input, replacedRange));
  });

  router.delete("/businesses/:id/closed-dates", async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const range = closedDateRangeSchema.parse(request.query);
    await deleteClosedPeriod(context, request.user, id, range);
    response.sendStatus(204);
  });

  return router;
}
