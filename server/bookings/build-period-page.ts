import { and, asc, desc, gt, lt, not, sql, type SQL } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import type { AppointmentQuery } from "@/shared/schemas/booking";
import { isUpcomingBooking } from "./queries";

/** Builds the clauses for one page of bookings: upcoming ones earliest first, or all others latest first. */
export function buildPeriodPage(
  { period, cursor }: Pick<AppointmentQuery, "period" | "cursor">,
  now: Date,
): { condition: SQL | undefined; orderBy: SQL[] } {
  const isUpcoming = isUpcomingBooking(now);
  const sortKey = sql`(${bookings.startAt}, ${bookings.id})`;
  const cursorKey = cursor ? sql`(select start_at, id from bookings where id = ${cursor})` : undefined;
  if (period === "upcoming") {
    return {
      condition: and(isUpcoming, cursorKey && gt(sortKey, cursorKey)),
      orderBy: [asc(bookings.startAt), asc(bookings.id)],
    };
  }
  return {
    condition: and(not(isUpcoming), cursorKey && lt(sortKey, cursorKey)),
    orderBy: [desc(bookings.startAt), desc(bookings.id)],
  };
}
