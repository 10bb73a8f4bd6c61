import { and, eq } from "drizzle-orm";
import { bookings, type BookingRow, type UserRow } from "@/drizzle/schema";
import type { Member } from "@/server/access/membership";
import type { BookingAccess } from "@/server/bookings/booking-access";
import { rejectUnconfirmedBooking } from "@/server/bookings/booking-guards";
import { loadBooking } from "@/server/bookings/queries";
import { recordBookingChanges, type BookingChange } from "@/server/bookings/record-booking-changes";
import { resolveMove } from "@/server/bookings/resolve-move";
import { runBookingTransaction } from "@/server/bookings/run-booking-transaction";
import { updateBookingRow } from "@/server/bookings/write-booking-row";
import type { ServerContext } from "@/server/context";
import { ConflictError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getMovedStartMs, isOnSameWeekday } from "@/shared/scheduling/following-visits";
import type { Booking } from "@/shared/schemas/booking";
import type { MoveFollowingInput } from "@/shared/schemas/series";
import { isVisibleFollowing, requireTeamAccess } from "./series-access";
import { validateLastStart } from "./validate-last-start";

/** Returns `booking` and the later confirmed visits on its weekday that `member` may see, earliest first. */
async function listVisitsToMove(
  { db, business }: ScheduleTransaction,
  booking: BookingRow,
  member: Member,
): Promise<BookingRow[]> {
  const rows = await db
    .select()
    .from(bookings)
    .where(and(isVisibleFollowing(booking, member), eq(bookings.status, "confirmed")))
    .orderBy(bookings.startAt);
  return rows.filter(({ startAt }) => isOnSameWeekday(startAt.getTime(), booking.startAt.getTime(), business.timeZone));
}

/** Returns the columns of `visit` to change. A `slot_taken` error names `visit` in `details.bookings`. */
async function resolveVisitMove(
  transaction: ScheduleTransaction,
  access: BookingAccess,
  visit: BookingRow,
  input: MoveFollowingInput,
): Promise<Partial<BookingRow>> {
  const { db, business } = transaction;
  const seriesMove = { fromMs: access.booking.startAt.getTime(), toMs: Date.parse(input.startAt) };
  const startMs = getMovedStartMs(visit.startAt.getTime(), seriesMove, business.timeZone);
  validateLastStart(startMs, "startAt");
  const startAt = new Date(startMs).toISOString();
  try {
    return await resolveMove(transaction, { ...access, booking: visit }, { ...input, startAt });
  } catch (error) {
    if (!(error instanceof ConflictError) || error.code !== "slot_taken") throw error;
    throw new ConflictError("slot_taken", error.message, [await loadBooking(db, business, visit.id)]);
  }
}

/** Moves `bookingId` and the later visits on its weekday that `user` manages, or none. Returns the first. */
export function moveFollowingBookings(
  context: ServerContext,
  user: UserRow,
  bookingId: string,
  input: MoveFollowingInput,
): Promise<Booking> {
  const { version, notifyClient } = input;
  return runBookingTransaction(context, user, { bookingId, version }, async (transaction, access) => {
    const member = requireTeamAccess(access);
    rejectUnconfirmedBooking(access.booking);
    const visits = await listVisitsToMove(transaction, access.booking, member);

    // A move to a later time starts with the last visit, so that each visit frees its time for the previous one.
    const isLater = Date.parse(input.startAt) > access.booking.startAt.getTime();
    const changes: BookingChange[] = [];
    for (const before of isLater ? [...visits].reverse() : visits) {
      const move = await resolveVisitMove(transaction, access, before, input);
      if (move.startAt) changes.push({ before, after: await updateBookingRow(transaction, before, move) });
    }
    if (changes.length === 0) return;
    changes.sort((first, second) => first.after.startAt.getTime() - second.after.startAt.getTime());
    await recordBookingChanges(transaction, { type: "changed", changes, actorId: user.id, notifyClient });
  });
}
