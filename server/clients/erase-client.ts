import { and, eq, sql } from "drizzle-orm";
import { bookings, clients, type UserRow } from "@/drizzle/schema";
import { cancelMatchingBookings } from "@/server/bookings/cancel-matching-bookings";
import { isUpcomingBooking } from "@/server/bookings/queries";
import { rejectUpcomingBookings } from "@/server/bookings/reject-upcoming-bookings";
import type { ServerContext } from "@/server/context";
import type { EraseClientQuery } from "@/shared/schemas/client";
import { requireOwnerAccess, runClientTransaction } from "./client-access";

/**
 * Deletes the client's record and the notes on their bookings. The bookings stay as walk-ins, so revenue is unchanged.
 * Upcoming bookings cause `has_future_bookings` unless `cancelUpcomingBookings` is set.
 */
export function eraseClient(
  context: ServerContext,
  user: UserRow,
  clientId: string,
  { cancelUpcomingBookings }: EraseClientQuery,
): Promise<void> {
  return runClientTransaction(context, user, clientId, async (transaction, access) => {
    const { db, now } = transaction;
    requireOwnerAccess(access);

    const isOwnBooking = eq(bookings.clientId, clientId);
    if (cancelUpcomingBookings) {
      // The client's address is erased before a job could send to it.
      const options = { actorId: user.id, notifyClient: false };
      await cancelMatchingBookings(transaction, and(isOwnBooking, isUpcomingBooking(now)), options);
    } else {
      await rejectUpcomingBookings(transaction, isOwnBooking, `client ${clientId}`);
    }

    // The new version makes an open edit form stale, so that it cannot save an erased note again.
    await db
      .update(bookings)
      .set({ clientId: null, note: null, staffNote: null, version: sql`${bookings.version} + 1` })
      .where(isOwnBooking);
    await db.delete(clients).where(eq(clients.id, clientId));
  });
}
