import { inArray } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import { canManageStaffMember, type Member } from "@/server/access/membership";
import { listBookings } from "@/server/bookings/queries";
import type { Database } from "@/server/db/database";
import { loadWorkSchedules } from "@/server/schedule/load-schedules";
import { listStaffMemberRows } from "@/server/staff/queries";
import { addDaysToDate, listDates, type LocalDate } from "@/shared/scheduling/local-date";
import type { WorkSchedule } from "@/shared/scheduling/schedule";
import { getDayInterval, toLocalDate } from "@/shared/scheduling/time-zone";
import { getWorkDay, joinWorkDays } from "@/shared/scheduling/working-time";
import type { Booking } from "@/shared/schemas/booking";
import { MAX_BOOKING_BATCH_SIZE } from "@/shared/schemas/reassignment";

/** The longest booking window that a business can set. It bounds the working time that is computed. */
const MAX_CHECKED_DAY_COUNT = 730;

const LAST_STARTS_STATEMENT = {
  name: "last_confirmed_starts",
  text: `
    select staff.id as "staffId", latest.start_at as "startAt" from unnest($1::uuid[]) as staff(id), lateral (
      select start_at from bookings
      where staff_id = staff.id and status = 'confirmed' and start_at >= $2 and start_at < $3
      order by start_at desc limit 1
    ) latest`,
};

/**
 * The working time goes to the database, because few of the upcoming bookings are outside it. `width_bucket` finds the
 * last working interval that starts no later than a booking, by binary search. The booking must end within that one.
 * The bound on `end_at` keeps a plan that uses its index from reading the past bookings that nobody has marked.
 */
const OUTSIDE_HOURS_STATEMENT = {
  name: "outside_hours_bookings",
  text: `
    select outside.id
    from json_to_recordset($1) as staff(id uuid, starts bigint[], ends bigint[], until timestamptz), lateral (
      select id, start_at from bookings
      where staff_id = staff.id and status = 'confirmed' and start_at >= $2 and start_at < until and end_at > $2
        and (to_epoch_ms(occupied_until) <= ends[width_bucket(to_epoch_ms(start_at), starts)]) is not true
      order by start_at
    ) outside
    order by start_at`,
};

/** The bounds of one staff member's working intervals, in ascending epoch milliseconds. */
interface WorkingTime {
  id: string;
  starts: number[];
  ends: number[];
  /** The intervals cover every booking that starts before this. */
  until: Date;
}

interface CheckedPeriod {
  from: Date;
  until: Date;
  timeZone: string;
}

/** Returns, for each staff member who is booked in the period, the latest date on which a booking can end. */
async function loadLastDates(
  db: Database,
  staffIds: string[],
  { from, until, timeZone }: CheckedPeriod,
): Promise<Map<string, LocalDate>> {
  const { rows } = await db.$client.query<{ staffId: string; startAt: Date }>({
    ...LAST_STARTS_STATEMENT,
    values: [staffIds, from, until],
  });
  return new Map(
    rows.map(({ staffId, startAt }) => [staffId, addDaysToDate(toLocalDate(startAt.getTime(), timeZone), 1)]),
  );
}

function buildWorkingTime(schedule: WorkSchedule, dates: LocalDate[], lastDate: LocalDate): WorkingTime {
  const workDays = dates.filter((date) => date <= lastDate).map((date) => getWorkDay(schedule, date));
  const intervals = joinWorkDays(workDays, schedule.timeOff);
  return {
    id: schedule.staffId,
    starts: intervals.map(({ startMs }) => startMs),
    ends: intervals.map(({ endMs }) => endMs),
    until: new Date(getDayInterval(lastDate, schedule.timeZone).startMs),
  };
}

/** Returns each staff member's working time up to their own last booking, so one distant booking costs little. */
async function loadWorkingTimes(db: Database, staffIds: string[], period: CheckedPeriod): Promise<WorkingTime[]> {
  const { from, timeZone } = period;
  const lastDateByStaffId = await loadLastDates(db, staffIds, period);
  const lastDate = [...lastDateByStaffId.values()].sort().at(-1);
  if (!lastDate) return [];

  const dateRange = { firstDate: toLocalDate(from.getTime(), timeZone), lastDate };
  const schedules = await loadWorkSchedules(db, { staffIds: [...lastDateByStaffId.keys()], timeZone, dateRange });
  const dates = listDates(dateRange);
  return schedules.map((schedule) =>
    buildWorkingTime(schedule, dates, lastDateByStaffId.get(schedule.staffId) ?? lastDate),
  );
}

/** Returns the ids of the confirmed bookings outside hours that have not started, earliest first. */
export async function listOutsideHoursBookingIds(
  db: Database,
  staffIds: string[],
  timeZone: string,
  now: Date,
): Promise<string[]> {
  const lastCheckedDate = addDaysToDate(toLocalDate(now.getTime(), timeZone), MAX_CHECKED_DAY_COUNT);
  const until = new Date(getDayInterval(lastCheckedDate, timeZone).endMs);
  const workingTimes = await loadWorkingTimes(db, staffIds, { from: now, until, timeZone });
  const { rows } = await db.$client.query<{ id: string }>({
    ...OUTSIDE_HOURS_STATEMENT,
    values: [JSON.stringify(workingTimes), now],
  });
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
