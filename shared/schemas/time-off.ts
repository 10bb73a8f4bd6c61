import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";
import { allowBlank, buildLineSchema, idSchema, instantInputSchema, instantRangeSchema } from "./common";
import { acknowledgementSchema } from "./hours";

const MAX_REASON_LENGTH = 200;
const MAX_TIME_OFF_DAY_COUNT = 1096;
export const MAX_UPCOMING_TIME_OFF_COUNT = 500;

/** Why someone is away or the business is closed. Clients never receive it. */
export const reasonSchema = allowBlank(buildLineSchema(MAX_REASON_LENGTH));

export const timeOffSchema = instantRangeSchema.extend({
  id: idSchema,
  staffId: idSchema,
  reason: z.string().nullable(),
});

export const saveTimeOffSchema = z
  .object({
    startAt: instantInputSchema,
    endAt: instantInputSchema,
    reason: reasonSchema.default(null),
    ...acknowledgementSchema.shape,
  })
  .superRefine(({ startAt, endAt }, context) => {
    const durationMs = Date.parse(endAt) - Date.parse(startAt);
    if (durationMs <= 0) {
      context.addIssue({ code: "custom", path: ["endAt"], message: "Time off must end after it starts" });
    }
    if (durationMs > MAX_TIME_OFF_DAY_COUNT * millisecondsInDay) {
      context.addIssue({ code: "custom", path: ["endAt"], message: "Time off can last at most 3 years" });
    }
  });

export type TimeOff = z.infer<typeof timeOffSchema>;
export type SaveTimeOffInput = z.infer<typeof saveTimeOffSchema>;
