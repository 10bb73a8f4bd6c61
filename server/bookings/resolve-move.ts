import type { BookingRow } from "@/drizzle/schema";
import { ConflictError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getServiceOffer } from "@/server/services/queries";
import type { BookingLength } from "@/shared/scheduling/schedule";
import type { UpdateBookingInput } from "@/shared/schemas/booking-input";
import type { BookingAccess } from "./booking-access";
import { enforceCancelCutoff } from "./booking-guards";
import { buildBookingTimes, getBookingLength } from "./booking-times";
import { listCandidateStaffIds } from "./list-candidate-staff-ids";
import { rejectBlockedClient } from "./resolve-client";
import { selectFreeStaffMember } from "./select-free-staff-member";

/** Checks the time, length and staff member that `input` asks for, and returns the columns to change. */
export async function resolveMove(
  transaction: ScheduleTransaction,
  access: BookingAccess,
  input: Omit<UpdateBookingInput, "version"> & Partial<BookingLength>,
): Promise<Partial<BookingRow>> {
  const { booking, member } = access;
  const { durationMin, bufferMin } = getBookingLength(booking);
  const times = buildBookingTimes(new Date(input.startAt ?? booking.startAt), {
    durationMin: input.durationMin ?? durationMin,
    bufferMin: input.bufferMin ?? bufferMin,
  });
  const staffSelection = input.staffId ?? booking.staffId;
  const isUnchanged =
    staffSelection === booking.staffId &&
    times.startAt.getTime() === booking.startAt.getTime() &&
    times.endAt.getTime() === booking.endAt.getTime() &&
    times.bufferMin === bufferMin;
  if (isUnchanged) return {};

  const status = input.status ?? booking.status;
  if (status !== "confirmed") throw new ConflictError("invalid_status", `cannot move a booking with status ${status}`);
  enforceCancelCutoff(access, transaction.now);
  if (!member) rejectBlockedClient(access.client);

  const { service } = await getServiceOffer(transaction.db, input.serviceId ?? booking.serviceId);
  const staffId = await selectFreeStaffMember(transaction, {
    staffIds: await listCandidateStaffIds(transaction.db, service, staffSelection, member),
    times,
    member,
    allowOutsideHours: input.allowOutsideHours,
    excludeBookingId: booking.id,
  });
  return { ...times, staffId };
}
