import { and, eq, type SQL } from "drizzle-orm";
import { bookings, type UserRow } from "@/drizzle/schema";
import { isUpcomingBooking } from "@/server/bookings/queries";
import { recordBookingChanges } from "@/server/bookings/record-booking-changes";
import { updateBookingStatuses } from "@/server/bookings/write-booking-row";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";

/** Cancels the business's upcoming bookings, or those that match `condition`, regardless of the cutoff. */
export async function cancelUpcomingBookings(
  transaction: ScheduleTransaction,
  actor: UserRow,
  condition?: SQL,
): Promise<void> {
  const { db, business, now } = transaction;
  const rows = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.businessId, business.id), isUpcomingBooking(now), condition))
    .orderBy(bookings.startAt);
  if (rows.length === 0) return;

  const changes = await updateBookingStatuses(transaction, rows, "cancelled");
  await recordBookingChanges(transaction, { type: "cancelled", changes, actorId: actor.id });
}
