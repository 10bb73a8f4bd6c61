import { z } from "zod";
import { findShiftError, MAX_BREAKS_PER_SHIFT, MAX_SHIFTS_PER_DAY } from "@/shared/scheduling/shift-validation";
import { idParamsSchema, idSchema, localDateSchema, localTimeSchema } from "./common";

export const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"] as const;

const timeRangeSchema = z.object({ start: localTimeSchema, end: localTimeSchema });
const dayShiftSchema = timeRangeSchema.extend({ breaks: z.array(timeRangeSchema).max(MAX_BREAKS_PER_SHIFT) });
const shiftSchema = dayShiftSchema.extend({ weekday: z.int().min(0).max(6) });

/** Replaces one staff member's weekly shifts on `date`. No shifts means a day off. */
export const shiftOverrideSchema = z.object({
  date: localDateSchema,
  shifts: z
    .array(dayShiftSchema)
    .max(MAX_SHIFTS_PER_DAY)
    .superRefine((shifts, context) => {
      const shiftError = findShiftError(shifts);
      if (shiftError) context.addIssue({ code: "custom", message: `On this date, ${shiftError}` });
    }),
});

const autoBreakRuleSchema = z.object({
  afterMin: z.int().min(15, "Choose at least 15 minutes").max(720, "Choose 12 hours or less"),
  breakMin: z.int().min(5, "Choose at least 5 minutes").max(120, "Choose 2 hours or less"),
});

/** The future bookings that the caller agrees to leave outside working hours. */
export const acknowledgementSchema = z.object({ acknowledgedBookingIds: z.array(idSchema).max(5000).optional() });

export const hoursSchema = z.object({
  shifts: z
    .array(shiftSchema)
    .max(WEEKDAY_NAMES.length * MAX_SHIFTS_PER_DAY)
    .superRefine((shifts, context) => {
      WEEKDAY_NAMES.forEach((weekdayName, weekday) => {
        const shiftError = findShiftError(shifts.filter((shift) => shift.weekday === weekday));
        if (shiftError) context.addIssue({ code: "custom", message: `${weekdayName}: ${shiftError}` });
      });
    }),
  autoBreakRule: autoBreakRuleSchema.nullable(),
});

export const updateHoursSchema = hoursSchema.extend(acknowledgementSchema.shape);
export const shiftOverrideParamsSchema = idParamsSchema.extend({ date: localDateSchema });
export const saveShiftOverrideSchema = shiftOverrideSchema.pick({ shifts: true }).extend(acknowledgementSchema.shape);

export type TimeRange = z.infer<typeof timeRangeSchema>;
export type DayShift = z.infer<typeof dayShiftSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type ShiftOverride = z.infer<typeof shiftOverrideSchema>;
export type AutoBreakRule = z.infer<typeof autoBreakRuleSchema>;
export type Hours = z.infer<typeof hoursSchema>;
export type UpdateHoursInput = z.infer<typeof updateHoursSchema>;
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
