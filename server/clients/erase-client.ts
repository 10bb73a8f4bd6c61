import { and, eq, sql } from "drizzle-orm";
import { bookings, clients, type UserRow } from "@/drizzle/schema";
import { cancelMatchingBookings } from "@/server/bookings/cancel-matching-bookings";
import { isUpcomingBooking, listBookings } from "@/server/bookings/queries";
import type { ServerContext } from "@/server/context";
import { ConflictError } from "@/server/http/errors";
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
    const { db, business } = transaction;
    requireOwnerAccess(access);

    const isUpcoming = and(eq(bookings.clientId, clientId), isUpcomingBooking(transaction.now));
    const upcomingBookings = await listBookings(db, business, isUpcoming);
    if (upcomingBookings.length > 0) {
      if (!cancelUpcomingBookings) {
        throw new ConflictError("has_future_bookings", `client ${clientId} has upcoming bookings`, upcomingBookings);
      }
      // The client's address is erased before a job could send to it.
      await cancelMatchingBookings(transaction, isUpcoming, { actorId: user.id, notifyClient: false });
    }

    // The new version makes an open edit form stale, so that it cannot save an erased note again.
    await db
      .update(bookings)
      .set({ clientId: null, note: null, staffNote: null, version: sql`${bookings.version} + 1` })
      .where(eq(bookings.clientId, clientId));
    await db.delete(clients).where(eq(clients.id, clientId));
  });
}
