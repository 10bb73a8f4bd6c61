import { inArray } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import { canManageStaffMember, type Member } from "@/server/access/membership";
import { listBookings } from "@/server/bookings/queries";
import type { Database } from "@/server/db/database";
import { loadWorkSchedules } from "@/server/schedule/load-schedules";
import { listStaffMemberRows } from "@/server/staff/queries";
import type { Interval } from "@/shared/scheduling/interval";
import { buildDateRange } from "@/shared/scheduling/local-date";
import { toInstantMs, toLocalDate } from "@/shared/scheduling/time-zone";
import { listWorkingIntervals } from "@/shared/scheduling/working-time";
import type { Booking } from "@/shared/schemas/booking";
import { OUTSIDE_HOURS_DAY_COUNT } from "@/shared/schemas/home";
import { MAX_BOOKING_BATCH_SIZE } from "@/shared/schemas/reassignment";

/** The working time goes to the database, because few of a month's bookings are outside it. */
const OUTSIDE_HOURS_STATEMENT = {
  name: "outside_hours_bookings",
  text: `
    select outside.id from unnest($1::uuid[], $2::int8multirange[]) as staff(id, working_time), lateral (
      select id, start_at from bookings
      where staff_id = staff.id and status = 'confirmed' and start_at >= $3 and start_at < $4
        and not int8range(to_epoch_ms(start_at), to_epoch_ms(occupied_until)) <@ working_time
      order by start_at
    ) outside
    order by start_at`,
};

function formatMultirange(intervals: Interval[]): string {
  return `{${intervals.map(({ startMs, endMs }) => `[${startMs},${endMs})`).join(",")}}`;
}

/** Returns the ids of the confirmed bookings outside hours that have not started, earliest first. */
export async function listOutsideHoursBookingIds(
  db: Database,
  staffIds: string[],
  timeZone: string,
  now: Date,
): Promise<string[]> {
  // A booking on the last checked date can end on the next one.
  const dateRange = buildDateRange(toLocalDate(now.getTime(), timeZone), OUTSIDE_HOURS_DAY_COUNT + 1);
  const until = new Date(toInstantMs(dateRange.lastDate, "00:00", timeZone));
  const schedules = await loadWorkSchedules(db, { staffIds, timeZone, dateRange });

  const workingTimes = schedules.map((schedule) => formatMultirange(listWorkingIntervals(schedule, dateRange)));
  const values = [schedules.map(({ staffId }) => staffId), workingTimes, now, until];
  const { rows } = await db.$client.query<{ id: string }>({ ...OUTSIDE_HOURS_STATEMENT, values });
  return rows.map(({ id }) => id);
}

/** Returns the first `MAX_BOOKING_BATCH_SIZE + 1` bookings outside hours that `member` may see. */
export async function listOutsideHoursBookings(db: Database, member: Member, now: Date): Promise<Booking[]> {
  const { business } = member;
  const staffRows = await listStaffMemberRows(db, business.id);
  const staffIds = staffRows.map(({ id }) => id).filter((id) => canManageStaffMember(member, id));
  const bookingIds = await listOutsideHoursBookingIds(db, staffIds, business.timeZone, now);
  return listBookings(db, business, inArray(bookings.id, bookingIds.slice(0, MAX_BOOKING_BATCH_SIZE + 1)));
}
