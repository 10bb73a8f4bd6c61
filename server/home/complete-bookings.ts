import type { UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import { isVisibleBooking } from "@/server/bookings/booking-access";
import { rejectUnstartedBooking } from "@/server/bookings/booking-guards";
import { loadConfirmedBookings } from "@/server/bookings/load-confirmed-bookings";
import { recordBookingChanges } from "@/server/bookings/record-booking-changes";
import { updateBookingStatuses } from "@/server/bookings/write-booking-row";
import type { ServerContext } from "@/server/context";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { BookingBatch } from "@/shared/schemas/reassignment";

/** Marks every booking of `batch` as completed, or none of them. */
export async function completeBookings(
  context: ServerContext,
  user: UserRow,
  businessId: string,
  batch: BookingBatch,
): Promise<void> {
  await requireMember(context.db, user, businessId);

  async function completeBatch(transaction: ScheduleTransaction): Promise<void> {
    // `user` can have been removed from the team while waiting for the lock.
    const member = await requireMember(transaction.db, user, businessId);
    const rows = await loadConfirmedBookings(transaction, batch, isVisibleBooking(member));
    for (const row of rows) rejectUnstartedBooking(row, transaction.now);
    const changes = await updateBookingStatuses(transaction, rows, "completed");
    await recordBookingChanges(transaction, { type: "changed", changes, actorId: user.id });
  }

  await runScheduleTransaction(context, businessId, completeBatch, "bookings");
}
