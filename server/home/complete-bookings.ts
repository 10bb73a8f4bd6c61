import type { UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import { loadConfirmedBookings } from "@/server/bookings/load-confirmed-bookings";
import { recordBookingChanges } from "@/server/bookings/record-booking-changes";
import { updateBookingStatuses } from "@/server/bookings/write-booking-row";
import { isVisibleBooking } from "@/server/clients/client-figures";
import type { ServerContext } from "@/server/context";
import { ConflictError } from "@/server/http/errors";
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
    const futureRow = rows.find(({ startAt }) => startAt > transaction.now);
    if (futureRow) {
      throw new ConflictError("invalid_status", `cannot set status completed before booking ${futureRow.id} starts`);
    }
    const changes = await updateBookingStatuses(transaction, rows, "completed");
    await recordBookingChanges(transaction, { type: "changed", changes, actorId: user.id });
  }

  await runScheduleTransaction(context, businessId, completeBatch, "bookings");
}
