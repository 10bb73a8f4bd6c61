import type { UserRow } from "@/drizzle/schema";
import { findMember, type Member } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { awaitPipelined } from "@/server/db/await-pipelined";
import { ForbiddenError, NotFoundError } from "@/server/http/errors";
import { insertSavedBusiness } from "@/server/saved-businesses/saved-businesses";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getServiceOffer } from "@/server/services/queries";
import type { Booking } from "@/shared/schemas/booking";
import type { CreateBookingInput } from "@/shared/schemas/booking-input";
import { rejectStaffOnlyFields } from "./booking-access";
import { buildBookingTimes } from "./booking-times";
import { createBookingOnce } from "./idempotency";
import { listCandidateStaffIds } from "./list-candidate-staff-ids";
import { loadBooking } from "./queries";
import { recordBookingChanges } from "./record-booking-changes";
import { resolveChosenClientId, resolveOwnClientId } from "./resolve-client";
import { selectFreeStaffMember } from "./select-free-staff-member";
import { omitStaffNote, toBooking } from "./serialize-booking";
import { insertBookingRow } from "./write-booking-row";

/** Returns the membership of `user` if they book as staff, or undefined if they book as a client. */
async function authorizeSource(
  { db, business }: ScheduleTransaction,
  user: UserRow,
  input: CreateBookingInput,
): Promise<Member | undefined> {
  if (input.source !== "staff") {
    rejectStaffOnlyFields(input);
    return undefined;
  }
  const member = await findMember(db, user, business.id);
  if (!member) throw new ForbiddenError(`source "staff" requires membership of business ${business.id}`);
  return member;
}

async function bookSlot(transaction: ScheduleTransaction, user: UserRow, input: CreateBookingInput): Promise<Booking> {
  const { db, business } = transaction;
  const { note, staffNote, priceMinor, allowOutsideHours, notifyClient } = input;
  const member = await authorizeSource(transaction, user, input);
  const { service } = await getServiceOffer(db, input.serviceId);
  if (service.archived) throw new NotFoundError("service", service.id);

  const durationMin = input.durationMin ?? service.durationMin;
  const times = buildBookingTimes(new Date(input.startAt), { durationMin, bufferMin: service.bufferMin });
  const staffIds = await listCandidateStaffIds(db, service, input.staffId, member);
  const [staffId, clientId] = await awaitPipelined([
    selectFreeStaffMember(transaction, { staffIds, times, member, allowOutsideHours }),
    member ? resolveChosenClientId(transaction, input) : resolveOwnClientId(transaction, user, input.contact),
  ]);

  const source = member ? "staff" : "client";
  const [booking] = await awaitPipelined([
    insertBookingRow(transaction, service, { ...times, staffId, clientId, source, note, staffNote, priceMinor }),
    member ? undefined : insertSavedBusiness(transaction, user),
  ]);
  const changes = [{ before: null, after: booking }];
  await recordBookingChanges(transaction, { type: "created", changes, actorId: user.id, notifyClient });
  if (member) return loadBooking(db, business, booking.id);
  // A client can book only inside working hours, so no schedule is needed to derive `isOutsideHours`.
  return omitStaffNote(toBooking(booking, { isInWorkingTime: true }));
}

export async function createBooking(
  context: ServerContext,
  user: UserRow,
  input: CreateBookingInput,
  idempotencyKey?: string,
): Promise<Booking> {
  const { service } = await getServiceOffer(context.db, input.serviceId);
  return runScheduleTransaction(
    context,
    service.businessId,
    (transaction) =>
      createBookingOnce(transaction.db, { user, idempotencyKey, input }, () => bookSlot(transaction, user, input)),
    "bookings",
  );
}
