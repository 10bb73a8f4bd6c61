import { addDays } from "date-fns/addDays";
import { min } from "date-fns/min";
import { inArray } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import { canManageStaffMember, type Member } from "@/server/access/membership";
import { listBookings } from "@/server/bookings/queries";
import type { Database } from "@/server/db/database";
import { loadWorkSchedules } from "@/server/schedule/load-schedules";
import { listStaffMemberRows } from "@/server/staff/queries";
import type { Interval } from "@/shared/scheduling/interval";
import { addDaysToDate, type DateRange } from "@/shared/scheduling/local-date";
import { toInstantMs, toLocalDate } from "@/shared/scheduling/time-zone";
import { listWorkingIntervals } from "@/shared/scheduling/working-time";
import type { Booking } from "@/shared/schemas/booking";
import { MAX_BOOKING_BATCH_SIZE } from "@/shared/schemas/reassignment";

/** The longest booking window that a business can set. It bounds the working time that is computed. */
const MAX_CHECKED_DAY_COUNT = 730;

const LAST_START_STATEMENT = {
  name: "last_confirmed_start",
  text: `
    select max(latest.start_at) as "lastStartAt" from unnest($1::uuid[]) as staff(id), lateral (
      select start_at from bookings
      where staff_id = staff.id and status = 'confirmed' and start_at >= $2
      order by start_at desc limit 1
    ) latest`,
};

/** The working time goes to the database, because few of the upcoming bookings are outside it. */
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

/** Returns the dates from today to the day after the last confirmed booking starts, on which that booking can end. */
async function getCheckedDateRange(db: Database, staffIds: string[], timeZone: string, now: Date): Promise<DateRange> {
  const { rows } = await db.$client.query<{ lastStartAt: Date | null }>({
    ...LAST_START_STATEMENT,
    values: [staffIds, now],
  });
  const lastStartAt = min([rows[0]?.lastStartAt ?? now, addDays(now, MAX_CHECKED_DAY_COUNT)]);
  return {
    firstDate: toLocalDate(now.getTime(), timeZone),
    lastDate: addDaysToDate(toLocalDate(lastStartAt.getTime(), timeZone), 1),
  };
}

/** Returns the ids of the confirmed bookings outside hours that have not started, earliest first. */
export async function listOutsideHoursBookingIds(
  db: Database,
  staffIds: string[],
  timeZone: string,
  now: Date,
): Promise<string[]> {
  const dateRange = await getCheckedDateRange(db, staffIds, timeZone, now);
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
