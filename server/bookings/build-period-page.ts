import { and, asc, desc, not, sql, type SQL } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import type { AppointmentQuery } from "@/shared/schemas/booking";
import { isUpcomingBooking } from "./queries";

/** Builds the clauses for one page of bookings: upcoming ones earliest first, or all others latest first. */
export function buildPeriodPage(
  { period, cursor }: Pick<AppointmentQuery, "period" | "cursor">,
  now: Date,
): { condition: SQL | undefined; orderBy: SQL[] } {
  const isUpcoming = isUpcomingBooking(now);
  const { isInPeriod, sortColumn, cursorOperator } =
    period === "upcoming"
      ? { isInPeriod: isUpcoming, sortColumn: asc, cursorOperator: sql`>` }
      : { isInPeriod: not(isUpcoming), sortColumn: desc, cursorOperator: sql`<` };
  const isAfterCursor = sql`(${bookings.startAt}, ${bookings.id}) ${cursorOperator} (select start_at, id from bookings where id = ${cursor})`;
  return {
    condition: and(isInPeriod, cursor ? isAfterCursor : undefined),
    orderBy: [sortColumn(bookings.startAt), sortColumn(bookings.id)],
  };
}
