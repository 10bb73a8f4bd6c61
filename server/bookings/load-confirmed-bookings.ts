import { and, eq, inArray, type SQL } from "drizzle-orm";
import { bookings, type BookingRow } from "@/drizzle/schema";
import { NotFoundError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { BookingBatch } from "@/shared/schemas/reassignment";
import { rejectStaleVersion, rejectUnconfirmedBooking } from "./booking-guards";

/**
 * Returns the bookings of `batch`, earliest first. Each must be confirmed and have the given version.
 * A booking that does not match `isVisible` counts as not found.
 */
export async function loadConfirmedBookings(
  { db, business }: ScheduleTransaction,
  batch: BookingBatch,
  isVisible?: SQL,
): Promise<BookingRow[]> {
  const bookingIds = batch.bookings.map(({ id }) => id);
  const rows = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.businessId, business.id), inArray(bookings.id, bookingIds), isVisible))
    .orderBy(bookings.startAt);

  for (const { id, version } of batch.bookings) {
    const row = rows.find((candidate) => candidate.id === id);
    if (!row) throw new NotFoundError("booking", id);
    rejectStaleVersion(row, version);
    rejectUnconfirmedBooking(row);
  }
  return rows;
}
