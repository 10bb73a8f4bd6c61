import { and, eq, inArray } from "drizzle-orm";
import { bookings, clients, type BookingRow, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { ConflictError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { listStaffMemberRows } from "@/server/staff/queries";
import type { Booking } from "@/shared/schemas/booking";
import type { UpdateBookingInput } from "@/shared/schemas/booking-input";
import { rejectStaffOnlyFields, type BookingAccess } from "./booking-access";
import { rejectUnstartedBooking } from "./booking-guards";
import { recordBookingChanges, type BookingChange } from "./record-booking-changes";
import { resolveChosenClientId } from "./resolve-client";
import { resolveMove } from "./resolve-move";
import { resolveServiceChange } from "./resolve-service-change";
import { runBookingTransaction } from "./run-booking-transaction";
import { selectFreeStaffMember } from "./select-free-staff-member";
import { updateBookingRow } from "./write-booking-row";

/** A removed staff member must not have an upcoming booking, which would have prevented their removal. */
async function rejectRemovedStaffMember({ db, business }: ScheduleTransaction, booking: BookingRow): Promise<void> {
  const team = await listStaffMemberRows(db, business.id);
  if (!team.some(({ id }) => id === booking.staffId)) {
    throw new ConflictError("invalid_status", `staff member ${booking.staffId} of booking ${booking.id} is removed`);
  }
}

async function validateStatusChange(
  transaction: ScheduleTransaction,
  { booking, member }: BookingAccess,
  { status }: UpdateBookingInput,
): Promise<void> {
  if (status === undefined || status === booking.status) return;
  if (status === "confirmed") {
    if (transaction.now < booking.endAt) await rejectRemovedStaffMember(transaction, booking);
    // Another booking can have taken the time while this one was completed or a no-show.
    const request = { staffIds: [booking.staffId], times: booking, member, excludeBookingId: booking.id };
    await selectFreeStaffMember(transaction, { ...request, allowOutsideHours: true });
  } else {
    rejectUnstartedBooking(booking, transaction.now);
  }
}

/** The note belongs to the client who wrote it, so it does not pass to another client with the booking. */
async function resolveClientChange(
  transaction: ScheduleTransaction,
  booking: BookingRow,
  input: UpdateBookingInput,
): Promise<Partial<BookingRow>> {
  if (input.clientId === undefined && !input.client) return {};
  const clientId = await resolveChosenClientId(transaction, input);
  const replacesClient = booking.clientId !== null && clientId !== booking.clientId;
  return replacesClient ? { clientId, note: input.note ?? null } : { clientId };
}

async function recountNoShows(db: Database, changedRows: BookingRow[]): Promise<void> {
  const clientIds = changedRows.flatMap(({ status, clientId }) => (status === "no_show" && clientId ? [clientId] : []));
  if (clientIds.length === 0) return;
  const noShowCount = db.$count(bookings, and(eq(bookings.clientId, clients.id), eq(bookings.status, "no_show")));
  await db.update(clients).set({ noShowCount }).where(inArray(clients.id, clientIds));
}

/** Writes `input` to the booking of `access`. The caller passes the result to `recordBookingChanges`. */
export async function applyBookingUpdate(
  transaction: ScheduleTransaction,
  access: BookingAccess,
  input: UpdateBookingInput,
): Promise<BookingChange> {
  const { status, note, staffNote, priceMinor } = input;
  const before = access.booking;
  if (!access.member) rejectStaffOnlyFields(input);
  const serviceChange = await resolveServiceChange(transaction, access, input);
  const move = await resolveMove(transaction, access, { ...input, ...serviceChange?.length });
  await validateStatusChange(transaction, { ...access, booking: { ...before, ...move } }, input);
  const clientChange = await resolveClientChange(transaction, before, input);

  const after = await updateBookingRow(transaction, before, {
    ...move,
    status,
    note,
    staffNote,
    priceMinor,
    ...serviceChange?.columns,
    ...clientChange,
  });
  await recountNoShows(transaction.db, [before, after]);
  return { before, after };
}

export function updateBooking(
  context: ServerContext,
  user: UserRow,
  bookingId: string,
  input: UpdateBookingInput,
): Promise<Booking> {
  const { version, notifyClient } = input;
  return runBookingTransaction(context, user, { bookingId, version }, async (transaction, access) => {
    const changes = [await applyBookingUpdate(transaction, access, input)];
    await recordBookingChanges(transaction, { type: "changed", changes, actorId: user.id, notifyClient });
  });
}
