import { and, eq, gte } from "drizzle-orm";
import { bookings, type UserRow } from "@/drizzle/schema";
import { recordBookingChanges } from "@/server/bookings/record-booking-changes";
import { runBookingTransaction } from "@/server/bookings/run-booking-transaction";
import { updateBookingStatuses } from "@/server/bookings/write-booking-row";
import type { ServerContext } from "@/server/context";
import { ConflictError } from "@/server/http/errors";
import type { Booking } from "@/shared/schemas/booking";
import type { CancelBookingInput } from "@/shared/schemas/booking-input";
import { isVisibleInSeries, requireTeamAccess } from "./series-access";

/** Cancels `bookingId` and the later confirmed bookings of its series that `user` manages. Returns the first. */
export function cancelFollowingBookings(
  context: ServerContext,
  user: UserRow,
  bookingId: string,
  { version, notifyClient }: CancelBookingInput,
): Promise<Booking> {
  return runBookingTransaction(context, user, { bookingId, version }, async (transaction, access) => {
    const { booking } = access;
    const member = requireTeamAccess(access);
    if (booking.status !== "confirmed") {
      throw new ConflictError(
        "invalid_status",
        `booking ${bookingId} has status ${booking.status}, expected confirmed`,
      );
    }

    const rows = await transaction.db
      .select()
      .from(bookings)
      .where(
        and(
          isVisibleInSeries(booking, member),
          eq(bookings.status, "confirmed"),
          gte(bookings.startAt, booking.startAt),
        ),
      )
      .orderBy(bookings.startAt);
    const changes = await updateBookingStatuses(transaction, rows, "cancelled");
    await recordBookingChanges(transaction, { type: "cancelled", changes, actorId: user.id, notifyClient });
  });
}
