import { and, eq, type SQL } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { recordBookingChanges, type BookingChangeSet } from "./record-booking-changes";
import { updateBookingStatuses } from "./write-booking-row";

/** Cancels the business's confirmed bookings that match `condition`, regardless of the cutoff. */
export async function cancelMatchingBookings(
  transaction: ScheduleTransaction,
  condition: SQL | undefined,
  { actorId, notifyClient }: Pick<BookingChangeSet, "actorId" | "notifyClient">,
): Promise<void> {
  const { db, business } = transaction;
  const rows = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.businessId, business.id), eq(bookings.status, "confirmed"), condition))
    .orderBy(bookings.startAt);
  if (rows.length === 0) return;
  const changes = await updateBookingStatuses(transaction, rows, "cancelled");
  await recordBookingChanges(transaction, { type: "cancelled", changes, actorId, notifyClient });
}
