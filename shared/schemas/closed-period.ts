import { z } from "zod";
import { countDaysBetween } from "@/shared/scheduling/local-date";
import { localDateSchema } from "./common";
import { acknowledgementSchema } from "./hours";
import { reasonSchema } from "./time-off";

export const MAX_CLOSED_PERIOD_DAY_COUNT = 366;
export const MAX_UPCOMING_CLOSED_DATE_COUNT = 1000;

export const closedDateRangeSchema = z.object({ firstDate: localDateSchema, lastDate: localDateSchema });

/** Consecutive closed dates with the same reason. Both ends are included. */
export const closedPeriodSchema = closedDateRangeSchema.extend({ reason: z.string().nullable() });

export const saveClosedPeriodSchema = closedDateRangeSchema
  .extend({ reason: reasonSchema.default(null), ...acknowledgementSchema.shape })
  .superRefine(({ firstDate, lastDate }, context) => {
    const dayCount = countDaysBetween(firstDate, lastDate) + 1;
    if (dayCount < 1) {
      context.addIssue({ code: "custom", path: ["lastDate"], message: "The last day can’t be before the first" });
    }
    if (dayCount > MAX_CLOSED_PERIOD_DAY_COUNT) {
      context.addIssue({ code: "custom", path: ["lastDate"], message: "Close for at most a year at a time" });
    }
  });

export type ClosedPeriod = z.infer<typeof closedPeriodSchema>;
export type SaveClosedPeriodInput = z.infer<typeof saveClosedPeriodSchema>;
