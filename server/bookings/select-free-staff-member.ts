import type { Member } from "@/server/access/membership";
import { ConflictError } from "@/server/http/errors";
import { loadStaffSchedules } from "@/server/schedule/load-schedules";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { isSlotAvailable } from "@/shared/scheduling/availability";
import { findBookingConflict } from "@/shared/scheduling/booking-conflict";
import { getBookingWindow } from "@/shared/scheduling/booking-window";
import { buildDateRange } from "@/shared/scheduling/local-date";
import type { StaffSchedule } from "@/shared/scheduling/schedule";
import { selectLeastBooked } from "@/shared/scheduling/select-least-booked";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { getBookingLength, toOccupiedInterval, type BookingTimes } from "./booking-times";

interface SlotRequest {
  staffIds: string[];
  times: BookingTimes;
  /** Undefined for a client, who can take only an offered slot. */
  member: Member | undefined;
  allowOutsideHours?: boolean;
  /** The booking being moved. */
  excludeBookingId?: string;
}

function filterForClient(
  { business, now }: ScheduleTransaction,
  schedules: StaffSchedule[],
  times: BookingTimes,
): StaffSchedule[] {
  const options = {
    ...getBookingLength(times),
    slotStepMin: business.slotStepMin,
    bookingWindow: getBookingWindow(business, now),
  };
  return schedules.filter((schedule) => isSlotAvailable(schedule, times.startAt.getTime(), options));
}

function filterForTeam(schedules: StaffSchedule[], { times, allowOutsideHours }: SlotRequest): StaffSchedule[] {
  const occupied = toOccupiedInterval(times);
  const workingSchedules = schedules.filter((schedule) => findBookingConflict(schedule, occupied) === null);
  if (workingSchedules.length > 0) return workingSchedules;

  const unbookedSchedules = schedules.filter((schedule) => findBookingConflict(schedule, occupied) === "outside_hours");
  if (unbookedSchedules.length > 0 && !allowOutsideHours) {
    const message = `startAt ${times.startAt.toISOString()} is outside working hours and allowOutsideHours is not set`;
    throw new ConflictError("outside_hours", message);
  }
  return unbookedSchedules;
}

/** Returns the id of the least booked staff member who is free, or throws `slot_taken` or `outside_hours`. */
export async function selectFreeStaffMember(transaction: ScheduleTransaction, request: SlotRequest): Promise<string> {
  const { timeZone } = transaction.business;
  const { staffIds, times, member, excludeBookingId } = request;
  const date = toLocalDate(times.startAt.getTime(), timeZone);
  const dateRange = buildDateRange(date, 1);
  const schedules = await loadStaffSchedules(transaction.db, { staffIds, timeZone, dateRange, excludeBookingId });

  const freeSchedules = member ? filterForTeam(schedules, request) : filterForClient(transaction, schedules, times);
  const selected = selectLeastBooked(freeSchedules, date);
  if (!selected) throw new ConflictError("slot_taken", `startAt ${times.startAt.toISOString()} is not available`);
  return selected.staffId;
}
