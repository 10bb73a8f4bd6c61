import { and, eq, inArray, isNull, or, sql, type SQL } from "drizzle-orm";
import { bookings, clients, type UserRow } from "@/drizzle/schema";
import { cancelMatchingBookings } from "@/server/bookings/cancel-matching-bookings";
import { isUpcomingBooking } from "@/server/bookings/queries";
import { replacePendingReminders } from "@/server/reminders/replace-reminders";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { normalizeSearchText } from "@/shared/input/search-text";

/** Matches the client records that are linked to `user`, and unlinked ones with their verified email and their name. */
export function isClientRecordOf(user: UserRow): SQL | undefined {
  const hasSameIdentity = and(eq(clients.email, user.email), eq(clients.searchName, normalizeSearchText(user.name)));
  return or(eq(clients.userId, user.id), and(isNull(clients.userId), hasSameIdentity));
}

/** The bookings stay without a client or notes, so that the business's revenue is unchanged. */
async function deleteOwnRecords(transaction: ScheduleTransaction, user: UserRow): Promise<void> {
  const { db, business } = transaction;
  const isOwnRecord = and(eq(clients.businessId, business.id), isClientRecordOf(user));
  const isOwnBooking = inArray(bookings.clientId, db.select({ id: clients.id }).from(clients).where(isOwnRecord));

  await cancelMatchingBookings(transaction, and(isOwnBooking, isUpcomingBooking(transaction.now)), {
    actorId: user.id,
  });
  // The new version makes an open edit form stale, so that it cannot save an erased note again.
  await db
    .update(bookings)
    .set({ clientId: null, isClientErased: true, note: null, staffNote: null, version: sql`${bookings.version} + 1` })
    .where(isOwnBooking);
  await db.delete(clients).where(isOwnRecord);
}

/** Another person's record, such as a child's, stays, but loses the email of `user` and their phone if it has that too. */
async function clearSharedContactData(transaction: ScheduleTransaction, user: UserRow): Promise<void> {
  const { db, business } = transaction;
  const updatedClients = await db
    .update(clients)
    .set({ email: null, phone: sql`nullif(${clients.phone}, ${user.phone})` })
    .where(and(eq(clients.businessId, business.id), eq(clients.email, user.email)))
    .returning({ id: clients.id });
  for (const { id } of updatedClients) await replacePendingReminders(transaction, id);
}

/** Cancels the appointments of `user` at the business and erases them from its client list. */
export async function eraseClientData(transaction: ScheduleTransaction, user: UserRow): Promise<void> {
  await deleteOwnRecords(transaction, user);
  await clearSharedContactData(transaction, user);
}
