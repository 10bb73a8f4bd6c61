import { and, eq } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import { isUpcomingBooking, listBookings } from "@/server/bookings/queries";
import { ConflictError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { Booking } from "@/shared/schemas/booking";

interface WorkingTimeChange {
  /** Omitted if the change applies to the whole business. */
  staffId?: string;
  acknowledgedBookingIds?: string[];
}

async function listOutsideHoursBookings(
  { db, business, now }: ScheduleTransaction,
  staffId?: string,
): Promise<Booking[]> {
  const scope = staffId ? eq(bookings.staffId, staffId) : eq(bookings.businessId, business.id);
  const upcomingBookings = await listBookings(db, business, and(scope, isUpcomingBooking(now)));
  return upcomingBookings.filter(({ isOutsideHours }) => isOutsideHours);
}

/**
 * Runs `applyChange`, then throws `bookings_affected`, which rolls the change back, unless the caller has acknowledged
 * every upcoming booking that it newly puts outside hours.
 */
export async function changeWorkingTime<Result>(
  transaction: ScheduleTransaction,
  { staffId, acknowledgedBookingIds }: WorkingTimeChange,
  applyChange: () => Promise<Result>,
): Promise<Result> {
  const previousIds = new Set((await listOutsideHoursBookings(transaction, staffId)).map(({ id }) => id));
  const result = await applyChange();
  const affectedBookings = (await listOutsideHoursBookings(transaction, staffId)).filter(
    ({ id }) => !previousIds.has(id),
  );

  const acknowledgedIds = new Set(acknowledgedBookingIds);
  if (affectedBookings.some(({ id }) => !acknowledgedIds.has(id))) {
    const message = `acknowledgedBookingIds must list the ${affectedBookings.length} bookings left outside hours`;
    throw new ConflictError("bookings_affected", message, affectedBookings);
  }
  return result;
}
