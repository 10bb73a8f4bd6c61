import { and, eq, ne } from "drizzle-orm";
import { bookings, type BookingRow, type UserRow } from "@/drizzle/schema";
import type { Member } from "@/server/access/membership";
import { recordBookingChanges } from "@/server/bookings/record-booking-changes";
import { runBookingTransaction } from "@/server/bookings/run-booking-transaction";
import { applyBookingUpdate } from "@/server/bookings/update-booking";
import { updateBookingRow } from "@/server/bookings/write-booking-row";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import type { Booking } from "@/shared/schemas/booking";
import type { RepriceFollowingInput } from "@/shared/schemas/series";
import { isVisibleFollowing, requireTeamAccess } from "./series-access";

/** Returns the confirmed visits after `booking` that have its service and that `member` may see, earliest first. */
function listLaterVisits(db: Database, booking: BookingRow, member: Member): Promise<BookingRow[]> {
  return db
    .select()
    .from(bookings)
    .where(
      and(
        isVisibleFollowing(booking, member),
        ne(bookings.id, booking.id),
        eq(bookings.status, "confirmed"),
        eq(bookings.serviceId, booking.serviceId),
      ),
    )
    .orderBy(bookings.startAt);
}

/** Applies `input` to `bookingId`, and its `priceMinor` to the later visits that `user` manages. Returns the first. */
export function repriceFollowingBookings(
  context: ServerContext,
  user: UserRow,
  bookingId: string,
  input: RepriceFollowingInput,
): Promise<Booking> {
  const { version, priceMinor, notifyClient } = input;
  return runBookingTransaction(context, user, { bookingId, version }, async (transaction, access) => {
    const member = requireTeamAccess(access);
    const laterVisits = await listLaterVisits(transaction.db, access.booking, member);

    const changes = [await applyBookingUpdate(transaction, access, input)];
    for (const before of laterVisits.filter((visit) => visit.priceMinor !== priceMinor)) {
      changes.push({ before, after: await updateBookingRow(transaction, before, { priceMinor }) });
    }
    await recordBookingChanges(transaction, { type: "changed", changes, actorId: user.id, notifyClient });
  });
}
