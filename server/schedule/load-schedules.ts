import { addMinutes } from "date-fns/addMinutes";
import { daysInWeek, millisecondsInDay } from "date-fns/constants";
import { sql } from "drizzle-orm";
import { autoBreakRules, staffMembers } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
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
import type { AutoBreakRule, Shift, ShiftOverride } from "@/shared/schemas/hours";
import { MAX_BUFFER_MIN, MAX_DURATION_MIN } from "@/shared/schemas/service";

/** Bookings that cross midnight and auto-break sequences make a date depend on the time around it. */
const MARGIN_MS = millisecondsInDay;

export interface ScheduleQuery {
  staffIds: string[];
  timeZone: string;
  dateRange: DateRange;
}

const workScheduleColumns = {
  staffId: staffMembers.id,
  shifts: sql<Shift[]>`array_to_json(array(
    select shift from (
      select weekday, start_time as start, end_time as end, array(
        select json_build_object('start', breaks.start_time, 'end', breaks.end_time)
        from breaks where shift_id = shifts.id
      ) as breaks
      from shifts where staff_id = staff_members.id and array[weekday] <@ (select ${sql.placeholder("weekdays")}::int[])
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
  timeOff: sql<Interval[]>`array_to_json(array(
    select json_build_object('startMs', to_epoch_ms(start_at), 'endMs', to_epoch_ms(end_at)) from time_off
    where staff_id = staff_members.id and end_at > ${sql.placeholder("from")} and start_at < ${sql.placeholder("until")}
  ))`,
};

// Only the auto-break rule needs the other bookings of the margin.
const canOverlapSlot = sql`occupied_until > ${sql.placeholder("rangeStart")} and start_at < ${sql.placeholder("lastSlotEnd")}`;
const hasAutoBreakRule = sql`staff_members.id in (select staff_id from auto_break_rules where ${matchesAnyId(autoBreakRules.staffId, "staffIds")})`;

const staffScheduleColumns = {
  ...workScheduleColumns,
  autoBreakRule: sql<AutoBreakRule | null>`(
    select json_build_object('afterMin', after_min, 'breakMin', break_min) from auto_break_rules
    where staff_id = staff_members.id
  )`,
  bookings: sql<ScheduledBooking[]>`array_to_json(array(
    select booking from (
      select to_epoch_ms(start_at) as "startMs", to_epoch_ms(occupied_until) as "endMs", status from bookings
      where staff_id = staff_members.id and status <> 'cancelled'
        and start_at >= ${sql.placeholder("from")} and start_at < ${sql.placeholder("until")}
        and (${canOverlapSlot} or ${hasAutoBreakRule})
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
    lastSlotEnd: addMinutes(endMs, MAX_DURATION_MIN + MAX_BUFFER_MIN),
    from: new Date(startMs - MARGIN_MS),
    until: new Date(endMs + MARGIN_MS),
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
): Promise<StaffSchedule[]> {
  const excludeBookingId = query.excludeBookingId ?? null;
  const rows = await getStaffSchedulesQuery(db).execute({ ...buildQueryParameters(query), excludeBookingId });
  return rows.map((row) => ({ ...row, timeZone: query.timeZone }));
}
