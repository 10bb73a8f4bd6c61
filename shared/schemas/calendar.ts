import { z } from "zod";
import { bookingSchema } from "./booking";
import { dayCountSchema, idSchema, instantRangeSchema, localDateSchema } from "./common";
import { publicStaffMemberSchema } from "./staff";

export const calendarQuerySchema = z.object({
  date: localDateSchema,
  dayCount: dayCountSchema,
  staffId: idSchema.optional(),
});

/** One staff member on one date. Time off and bookings appear, unclipped, on every date that they overlap. */
export const calendarColumnSchema = z.object({
  staffId: idSchema,
  date: localDateSchema,
  isClosed: z.boolean(),
  shifts: z.array(instantRangeSchema),
  breaks: z.array(instantRangeSchema.extend({ isAutomatic: z.boolean() })),
  timeOff: z.array(instantRangeSchema.extend({ id: idSchema, reason: z.string().nullable() })),
  /** Excludes cancelled bookings. */
  bookings: z.array(bookingSchema),
});

const calendarStaffMemberSchema = publicStaffMemberSchema.extend({
  bookable: z.boolean(),
  /** A removed staff member has a column only on the dates of their bookings. */
  isRemoved: z.boolean(),
});

export const calendarSchema = z.object({
  timeZone: z.string(),
  /** The staff members that `columns` belong to, so that a stored calendar can be drawn without another request. */
  staff: z.array(calendarStaffMemberSchema),
  columns: z.array(calendarColumnSchema),
});

export type CalendarQuery = z.infer<typeof calendarQuerySchema>;
export type CalendarColumn = z.infer<typeof calendarColumnSchema>;
export type CalendarStaffMember = z.infer<typeof calendarStaffMemberSchema>;
export type Calendar = z.infer<typeof calendarSchema>;
