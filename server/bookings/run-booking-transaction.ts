import type { UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { ConflictError } from "@/server/http/errors";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { Booking } from "@/shared/schemas/booking";
import { loadVisibleBooking, requireBookingAccess, type BookingAccess } from "./booking-access";
import { rejectStaleVersion } from "./booking-guards";

/**
 * Runs `changeBooking` under the business's lock, once `user` has access to the booking, `version` is current and the
 * booking is not cancelled. Returns the changed booking.
 */
export async function runBookingTransaction(
  context: ServerContext,
  user: UserRow,
  { bookingId, version }: { bookingId: string; version: number },
  changeBooking: (transaction: ScheduleTransaction, access: BookingAccess) => Promise<void>,
): Promise<Booking> {
  const { business } = await requireBookingAccess(context.db, user, bookingId);
  return runScheduleTransaction(
    context,
    business.id,
    async (transaction) => {
      const access = await requireBookingAccess(transaction.db, user, bookingId);
      const { booking } = access;
      rejectStaleVersion(booking, version);
      if (booking.status === "cancelled")
        throw new ConflictError("invalid_status", `booking ${bookingId} is cancelled`);

      await changeBooking(transaction, access);
      return loadVisibleBooking(transaction.db, access);
    },
    "bookings",
  );
}
