import type { UserRow } from "@/drizzle/schema";
import { rejectUnconfirmedBooking } from "@/server/bookings/booking-guards";
import { cancelMatchingBookings } from "@/server/bookings/cancel-matching-bookings";
import { runBookingTransaction } from "@/server/bookings/run-booking-transaction";
import type { ServerContext } from "@/server/context";
import type { Booking } from "@/shared/schemas/booking";
import type { CancelBookingInput } from "@/shared/schemas/booking-input";
import { isVisibleFollowing, requireTeamAccess } from "./series-access";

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
    rejectUnconfirmedBooking(booking);

    await cancelMatchingBookings(transaction, isVisibleFollowing(booking, member), { actorId: user.id, notifyClient });
  });
}
