import { and, eq, or } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import { canManageStaffMember, type Member } from "@/server/access/membership";
import { listBookings } from "@/server/bookings/queries";
import type { Database } from "@/server/db/database";
import { loadStaffSchedules } from "@/server/schedule/load-schedules";
import { listStaffMemberRows } from "@/server/staff/queries";
import { isWithinAny, sortIntervals, type Interval } from "@/shared/scheduling/interval";
import { buildDateRange } from "@/shared/scheduling/local-date";
import { toInstantMs, toLocalDate } from "@/shared/scheduling/time-zone";
import { listWorkingIntervals } from "@/shared/scheduling/working-time";
import type { Booking } from "@/shared/schemas/booking";
import { OUTSIDE_HOURS_DAY_COUNT } from "@/shared/schemas/home";
import { MAX_BOOKING_BATCH_SIZE } from "@/shared/schemas/reassignment";

/**
 * Returns the staff member and time of each confirmed booking outside hours that has not started, earliest first.
 * Checking booking times is about ten times faster than loading whole bookings for their `isOutsideHours`.
 */
export async function listOutsideHoursSlots(
  db: Database,
  staffIds: string[],
  timeZone: string,
  now: Date,
): Promise<(Interval & { staffId: string })[]> {
  const nowMs = now.getTime();
  // A booking on the last checked date can end on the next one.
  const dateRange = buildDateRange(toLocalDate(nowMs, timeZone), OUTSIDE_HOURS_DAY_COUNT + 1);
  const untilMs = toInstantMs(dateRange.lastDate, "00:00", timeZone);
  const schedules = await loadStaffSchedules(db, { staffIds, timeZone, dateRange });

  const slots = schedules.flatMap((schedule) => {
    const workingIntervals = listWorkingIntervals(schedule, dateRange);
    return schedule.bookings
      .filter(({ status, startMs }) => status === "confirmed" && startMs >= nowMs && startMs < untilMs)
      .filter((booking) => !isWithinAny(booking, workingIntervals))
      .map(({ startMs, endMs }) => ({ staffId: schedule.staffId, startMs, endMs }));
  });
  return sortIntervals(slots);
}

/** Returns the bookings of the first `MAX_BOOKING_BATCH_SIZE + 1` slots that `member` may see. */
export async function listOutsideHoursBookings(db: Database, member: Member, now: Date): Promise<Booking[]> {
  const { business } = member;
  const staffRows = await listStaffMemberRows(db, business.id);
  const staffIds = staffRows.map(({ id }) => id).filter((id) => canManageStaffMember(member, id));
  const slots = await listOutsideHoursSlots(db, staffIds, business.timeZone, now);
  if (slots.length === 0) return [];

  const slotConditions = slots
    .slice(0, MAX_BOOKING_BATCH_SIZE + 1)
    .map(({ staffId, startMs }) => and(eq(bookings.staffId, staffId), eq(bookings.startAt, new Date(startMs))));
  return listBookings(db, business, and(eq(bookings.status, "confirmed"), or(...slotConditions)));
}
