import type { BookingRow } from "@/drizzle/schema";
import { loadConfirmedBookings } from "@/server/bookings/load-confirmed-bookings";
import { ConflictError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { BookingBatch } from "@/shared/schemas/reassignment";

/** Returns the bookings of `batch`, earliest first. Each must be current, confirmed and assigned to `staffId`. */
export async function loadBookingBatch(
  transaction: ScheduleTransaction,
  staffId: string,
  batch: BookingBatch,
): Promise<BookingRow[]> {
  const rows = await loadConfirmedBookings(transaction, batch);
  const otherRow = rows.find((row) => row.staffId !== staffId);
  if (otherRow) {
    throw new ConflictError("invalid_status", `booking ${otherRow.id} is not assigned to staff member ${staffId}`);
  }
  return rows;
}
