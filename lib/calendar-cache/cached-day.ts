import { z } from "zod";
import { addDaysToDate, buildDateRange, type DateRange, type LocalDate } from "@/shared/scheduling/local-date";
import { bookingSchema } from "@/shared/schemas/booking";
import { calendarColumnSchema, calendarSchema } from "@/shared/schemas/calendar";
import { idSchema, localDateSchema } from "@/shared/schemas/common";

const OFFLINE_DAY_COUNT = 16;

/** A field that an earlier app version did not store needs a default, or an update would empty the offline calendar. */
const cachedBookingSchema = bookingSchema.extend({ clientPhone: bookingSchema.shape.clientPhone.default(null) });

/** The calendar of one business on one date, with every column that the user can see. */
export const cachedDaySchema = calendarSchema.extend({
  columns: z.array(calendarColumnSchema.extend({ bookings: z.array(cachedBookingSchema) })),
  businessId: idSchema,
  date: localDateSchema,
  /** By the server's clock. */
  fetchedAtMs: z.number(),
});

export type CachedDay = z.infer<typeof cachedDaySchema>;

export function getDayKey(businessId: string, date: LocalDate): string {
  return `${date}.${businessId}`;
}

/** Returns the dates that are kept for offline use: yesterday through the next 14 days. */
export function getOfflineDateRange(today: LocalDate): DateRange {
  return buildDateRange(addDaysToDate(today, -1), OFFLINE_DAY_COUNT);
}
