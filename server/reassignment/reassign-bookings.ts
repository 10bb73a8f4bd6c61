import type { BookingRow, UserRow } from "@/drizzle/schema";
import { toOccupiedInterval } from "@/server/bookings/booking-times";
import { recordBookingChanges, type BookingChange } from "@/server/bookings/record-booking-changes";
import { updateBookingRow } from "@/server/bookings/write-booking-row";
import type { ServerContext } from "@/server/context";
import { ValidationError } from "@/server/http/errors";
import { loadStaffSchedules } from "@/server/schedule/load-schedules";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { listStaffMemberRows } from "@/server/staff/queries";
import { findBookingConflict } from "@/shared/scheduling/booking-conflict";
import { buildDateRange } from "@/shared/scheduling/local-date";
import { selectLeastBooked } from "@/shared/scheduling/select-least-booked";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { ReassignBookingsInput, ReassignmentResult } from "@/shared/schemas/reassignment";
import { loadBookingBatch } from "./load-booking-batch";
import { loadStaffIdsByService } from "./load-staff-ids-by-service";
import { requireEmployer } from "./require-employer";

async function validateTarget(
  { db, business }: ScheduleTransaction,
  staffId: string,
  targetStaffId: string,
): Promise<void> {
  const team = await listStaffMemberRows(db, business.id);
  if (targetStaffId === staffId || !team.some(({ id }) => id === targetStaffId)) {
    throw new ValidationError({ targetStaffId: "Choose someone else on your team" });
  }
}

/** Returns the least booked of `staffIds` who works and is not booked during `booking`. */
async function findFreeStaffId(
  { db, business: { timeZone } }: ScheduleTransaction,
  booking: BookingRow,
  staffIds: string[],
): Promise<string | undefined> {
  const occupied = toOccupiedInterval(booking);
  const date = toLocalDate(occupied.startMs, timeZone);
  const schedules = await loadStaffSchedules(db, { staffIds, timeZone, dateRange: buildDateRange(date, 1) });
  const freeSchedules = schedules.filter((schedule) => findBookingConflict(schedule, occupied) === null);
  return selectLeastBooked(freeSchedules, date)?.staffId;
}

/** Gives each booking to the target, or with `any` to a colleague who offers its service, if that person is free. */
export async function reassignBookings(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  { targetStaffId, ...batch }: ReassignBookingsInput,
): Promise<ReassignmentResult> {
  const { business } = await requireEmployer(context.db, user, staffId);
  return runScheduleTransaction(context, business.id, async (transaction) => {
    if (targetStaffId !== "any") await validateTarget(transaction, staffId, targetStaffId);
    const rows = await loadBookingBatch(transaction, staffId, batch);
    const staffIdsByService = await loadStaffIdsByService(transaction.db, rows);

    const changes: BookingChange[] = [];
    for (const before of rows) {
      const candidateIds = targetStaffId === "any" ? (staffIdsByService.get(before.serviceId) ?? []) : [targetStaffId];
      const freeStaffId = await findFreeStaffId(transaction, before, candidateIds);
      if (!freeStaffId) continue;
      changes.push({ before, after: await updateBookingRow(transaction, before, { staffId: freeStaffId }) });
    }

    if (changes.length > 0) await recordBookingChanges(transaction, { type: "changed", changes, actorId: user.id });
    return { reassignedCount: changes.length, skippedCount: rows.length - changes.length };
  });
}
