import { and, type SQL } from "drizzle-orm";
import { ConflictError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { isUpcomingBooking, listBookings } from "./queries";

/** Throws `has_future_bookings`, with the bookings, if an upcoming one matches `condition`. */
export async function rejectUpcomingBookings(
  { db, business, now }: ScheduleTransaction,
  condition: SQL,
  resourceDescription: string,
): Promise<void> {
  const upcomingBookings = await listBookings(db, business, and(condition, isUpcomingBooking(now)));
  if (upcomingBookings.length === 0) return;
  const message = `${resourceDescription} has ${upcomingBookings.length} upcoming bookings`;
  throw new ConflictError("has_future_bookings", message, upcomingBookings);
}
