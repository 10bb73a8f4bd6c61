import type { UserRow } from "@/drizzle/schema";
import { recordBookingChanges } from "@/server/bookings/record-booking-changes";
import { updateBookingStatuses } from "@/server/bookings/write-booking-row";
import type { ServerContext } from "@/server/context";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { BookingBatch } from "@/shared/schemas/reassignment";
import { loadBookingBatch } from "./load-booking-batch";
import { requireEmployer } from "./require-employer";

export async function cancelBookings(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  batch: BookingBatch,
): Promise<void> {
  const { business } = await requireEmployer(context.db, user, staffId);
  await runScheduleTransaction(context, business.id, async (transaction) => {
    const rows = await loadBookingBatch(transaction, staffId, batch);
    const changes = await updateBookingStatuses(transaction, rows, "cancelled");
    await recordBookingChanges(transaction, { type: "cancelled", changes, actorId: user.id });
  });
}
