import { addMinutes } from "date-fns/addMinutes";
import { daysInWeek, minutesInDay } from "date-fns/constants";
import { subMinutes } from "date-fns/subMinutes";
import { eq, sql } from "drizzle-orm";
import { autoBreakRules, staffMembers, type TimeOffRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { hideParameter } from "@/server/db/hide-parameter";
import { matchesAnyId } from "@/server/db/matches-any-id";
import type { Interval } from "@/shared/scheduling/interval";
import {
  addDaysToDate,
  buildDateRange,
  countDaysBetween,
  getWeekday,
  listDates,
  type DateRange,
  type LocalDate,
} from "@/shared/scheduling/local-date";
import type { ScheduledBooking, StaffSchedule, WorkSchedule } from "@/shared/scheduling/schedule";
import { getDateRangeInterval } from "@/shared/scheduling/time-zone";
import type { Shift, ShiftOverride } from "@/shared/schemas/hours";
import { MAX_OCCUPIED_MIN } from "@/shared/schemas/service";

/** Bookings that cross midnight and auto-break sequences make a date depend on the time around it. */
const MARGIN_MIN = minutesInDay;

interface ScheduleQuery {
  staffIds: string[];
  timeZone: string;
  dateRange: DateRange;
}

/** The calendar shows the `id` and `reason` of time off. The scheduling rules do not need them. */
export interface StoredStaffSchedule extends StaffSchedule {
  timeOff: (Interval & Pick<TimeOffRow, "id" | "reason">)[];
}

const workScheduleColumns = {
  staffId: staffMembers.id,
  shifts: sql<Shift[]>`array_to_json(array(
    select shift from (
      select weekday, start_time as start, end_time as end, array(
        select json_build_object('start', breaks.start_time, 'end', breaks.end_time)
        from breaks where shift_id = shifts.id
      ) as breaks
      from shifts where staff_id = staff_members.id and weekday = any(${hideParameter("weekdays", "int[]")})
    ) shift
  ))`,
  shiftOverrides: sql<ShiftOverride[]>`array_to_json(array(
    select json_build_object('date', date, 'shifts', shifts) from shift_overrides
    where staff_id = staff_members.id and date between ${sql.placeholder("firstDate")} and ${sql.placeholder("lastDate")}
  ))`,
  closedDates: sql<LocalDate[]>`array_to_json(array(
    select date from closed_dates
    where business_id = staff_members.business_id
      and date between ${sql.placeholder("firstDate")} and ${sql.placeholder("lastDate")}
  ))`,
  timeOff: sql<StoredStaffSchedule["timeOff"]>`array_to_json(array(
    select json_build_object('id', id, 'reason', reason, 'startMs', to_epoch_ms(start_at), 'endMs', to_epoch_ms(end_at))
    from time_off
    where staff_id = staff_members.id and end_at > ${sql.placeholder("from")} and start_at < ${sql.placeholder("until")}
  ))`,
};

const rangeStart = sql`${sql.placeholder("rangeStart")}::timestamptz`;
const rangeEnd = sql`${sql.placeholder("rangeEnd")}::timestamptz`;
const hasAutoBreakRule = sql`auto_break_rules.staff_id is not null`;

/** Without an auto-break rule, only the bookings that can overlap a slot matter. */
const bookingMargin = sql`make_interval(mins => case
  when ${hasAutoBreakRule} then ${sql.raw(String(MARGIN_MIN))} else ${sql.raw(String(MAX_OCCUPIED_MIN))}
end)`;

const staffScheduleColumns = {
  ...workScheduleColumns,
  autoBreakRule: { afterMin: autoBreakRules.afterMin, breakMin: autoBreakRules.breakMin },
  bookings: sql<ScheduledBooking[]>`array_to_json(array(
    select booking from (
      select to_epoch_ms(start_at) as "startMs", to_epoch_ms(occupied_until) as "endMs", status from bookings
      where staff_id = staff_members.id and status <> 'cancelled'
        and start_at >= ${rangeStart} - ${bookingMargin} and start_at < ${rangeEnd} + ${bookingMargin}
        and (occupied_until > ${rangeStart} or ${hasAutoBreakRule})
        and id is distinct from ${sql.placeholder("excludeBookingId")}
    ) booking
  ))`,
};

const hasRequestedId = matchesAnyId(staffMembers.id, "staffIds");

const getWorkSchedulesQuery = definePreparedQuery((db) =>
  db
    .select(workScheduleColumns)
    .from(staffMembers)
    .where(hasRequestedId)
    .orderBy(staffMembers.sequenceNumber)
    .prepare("work_schedules"),
);

const getStaffSchedulesQuery = definePreparedQuery((db) =>
  db
    .select(staffScheduleColumns)
    .from(staffMembers)
    .leftJoin(autoBreakRules, eq(autoBreakRules.staffId, staffMembers.id))
    .where(hasRequestedId)
    .orderBy(staffMembers.sequenceNumber)
    .prepare("staff_schedules"),
);

function buildQueryParameters({ staffIds, timeZone, dateRange }: ScheduleQuery): Record<string, unknown> {
  const { startMs, endMs } = getDateRangeInterval(dateRange, timeZone);
  const firstDate = addDaysToDate(dateRange.firstDate, -1);
  const lastDate = addDaysToDate(dateRange.lastDate, 1);
  const weekdayCount = Math.min(countDaysBetween(firstDate, lastDate) + 1, daysInWeek);
  return {
    staffIds,
    firstDate,
    lastDate,
    weekdays: listDates(buildDateRange(firstDate, weekdayCount)).map(getWeekday),
    rangeStart: new Date(startMs),
    rangeEnd: new Date(endMs),
    from: subMinutes(startMs, MARGIN_MIN),
    until: addMinutes(endMs, MARGIN_MIN),
  };
}

/** Loads working time without bookings, in the order in which the staff members were added. */
export async function loadWorkSchedules(db: Database, query: ScheduleQuery): Promise<WorkSchedule[]> {
  const rows = await getWorkSchedulesQuery(db).execute(buildQueryParameters(query));
  return rows.map((row) => ({ ...row, timeZone: query.timeZone }));
}

/** Loads working time and bookings with one query, in the order in which the staff members were added. */
export async function loadStaffSchedules(
  db: Database,
  query: ScheduleQuery & { excludeBookingId?: string },
): Promise<StoredStaffSchedule[]> {
  const excludeBookingId = query.excludeBookingId ?? null;
  const rows = await getStaffSchedulesQuery(db).execute({ ...buildQueryParameters(query), excludeBookingId });
  return rows.map((row) => ({ ...row, timeZone: query.timeZone }));
}
