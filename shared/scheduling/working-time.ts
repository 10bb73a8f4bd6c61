import type { DayShift, TimeRange } from "@/shared/schemas/hours";
import { isWithinAny, mergeIntervals, subtractIntervals, type Interval } from "./interval";
import { getWeekday, listDates, type DateRange, type LocalDate } from "./local-date";
import type { WorkSchedule } from "./schedule";
import { getIntervalDateRange, toInstantMs } from "./time-zone";

/** The shifts and breaks of one date as elapsed time. */
export interface WorkDay {
  date: LocalDate;
  shifts: Interval[];
  breaks: Interval[];
}

/** Returns the shifts in force on `date`: none on a closed date, else the override, else the weekly shifts. */
function listDayShifts(schedule: WorkSchedule, date: LocalDate): DayShift[] {
  if (schedule.closedDates.includes(date)) return [];
  const override = schedule.shiftOverrides.find((candidate) => candidate.date === date);
  const weekday = getWeekday(date);
  return override?.shifts ?? schedule.shifts.filter((shift) => shift.weekday === weekday);
}

/** Omits a range that a clock change reduces to nothing. */
function toIntervals(ranges: TimeRange[], date: LocalDate, timeZone: string): Interval[] {
  return ranges
    .map(({ start, end }) => ({ startMs: toInstantMs(date, start, timeZone), endMs: toInstantMs(date, end, timeZone) }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}

export function getWorkDay(schedule: WorkSchedule, date: LocalDate): WorkDay {
  const shifts = listDayShifts(schedule, date);
  const breaks = shifts.flatMap((shift) => shift.breaks);
  return {
    date,
    shifts: toIntervals(shifts, date, schedule.timeZone),
    breaks: toIntervals(breaks, date, schedule.timeZone),
  };
}

/** Returns the shifts of `workDays` without breaks and `timeOff`. Shifts that touch form one interval. */
export function joinWorkDays(workDays: WorkDay[], timeOff: Interval[]): Interval[] {
  const shifts = mergeIntervals(workDays.flatMap((workDay) => workDay.shifts));
  return subtractIntervals(shifts, [...workDays.flatMap((workDay) => workDay.breaks), ...timeOff]);
}

export function listWorkingIntervals(schedule: WorkSchedule, dateRange: DateRange): Interval[] {
  const workDays = listDates(dateRange).map((date) => getWorkDay(schedule, date));
  return joinWorkDays(workDays, schedule.timeOff);
}

/** Returns true if any part of `interval` is outside the shifts, or in a break, time off or a closed date. */
export function isOutsideHours(schedule: WorkSchedule, interval: Interval): boolean {
  const workingIntervals = listWorkingIntervals(schedule, getIntervalDateRange(interval, schedule.timeZone));
  return !isWithinAny(interval, workingIntervals);
}
