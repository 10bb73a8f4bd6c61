import {
  hasOverlap,
  mergeIntervals,
  parseInterval,
  sortIntervals,
  subtractIntervals,
  type Interval,
} from "@/shared/scheduling/interval";
import { parseOccupiedInterval } from "@/shared/scheduling/parse-occupied-interval";
import { getDayInterval } from "@/shared/scheduling/time-zone";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import type { InstantRange } from "@/shared/schemas/common";

/** A part of a column in which a tap starts a new booking. */
export interface ColumnSegment extends Interval {
  type: "free" | "break" | "autoBreak" | "nonWorking";
}

/** Returns the shifts of `column` without its fixed breaks and time off. */
export function listColumnWorkingIntervals({ shifts, breaks, timeOff }: CalendarColumn): Interval[] {
  const exclusions = [...breaks.filter(({ isAutomatic }) => !isAutomatic), ...timeOff];
  return subtractIntervals(mergeIntervals(shifts.map(parseInterval)), exclusions.map(parseInterval));
}

/** Returns the segments of `column` in chronological order. None of them overlap. */
export function listColumnSegments(column: CalendarColumn, timeZone: string): ColumnSegment[] {
  const day = getDayInterval(column.date, timeZone);
  const workingIntervals = listColumnWorkingIntervals(column);
  const fixedBreaks = column.breaks.filter(({ isAutomatic }) => !isAutomatic).map(parseInterval);
  const autoBreaks = column.breaks.filter(({ isAutomatic }) => isAutomatic).map(parseInterval);
  const occupiedIntervals = column.bookings.filter(({ status }) => status !== "no_show").map(parseOccupiedInterval);

  const buildSegments = (type: ColumnSegment["type"], intervals: Interval[], exclusions: Interval[]): ColumnSegment[] =>
    subtractIntervals(intervals, exclusions).map((interval) => ({ ...interval, type }));
  return sortIntervals([
    ...buildSegments("nonWorking", [day], column.shifts.map(parseInterval)),
    ...buildSegments("break", fixedBreaks, column.timeOff.map(parseInterval)),
    ...buildSegments("autoBreak", workingIntervals, subtractIntervals(workingIntervals, autoBreaks)),
    ...buildSegments("free", workingIntervals, [...occupiedIntervals, ...autoBreaks]),
  ]);
}

/** Omits time off that fills a date without shifts, such as the Sunday of a holiday: the date is already shown as off. */
export function listVisibleTimeOff(column: CalendarColumn, timeZone: string): CalendarColumn["timeOff"] {
  if (column.shifts.length > 0) return column.timeOff;
  const day = getDayInterval(column.date, timeZone);
  return column.timeOff.filter((timeOff) => subtractIntervals([day], [parseInterval(timeOff)]).length > 0);
}

/** Time off that reaches midnight is drawn only as far as the shifts, so that its label is in view. */
export function getDrawnTimeOff(timeOff: InstantRange, column: CalendarColumn, timeZone: string): Interval {
  const day = getDayInterval(column.date, timeZone);
  const interval = parseInterval(timeOff);
  const shifts = column.shifts.map(parseInterval).filter((shift) => hasOverlap(shift, interval));
  return {
    startMs: interval.startMs <= day.startMs ? (shifts[0] ?? day).startMs : interval.startMs,
    endMs: interval.endMs >= day.endMs ? (shifts.at(-1) ?? day).endMs : interval.endMs,
  };
}

/** Returns the first time in `interval` that no booking covers, or its start if bookings cover all of it. */
export function getFirstUncoveredMs(interval: Interval, { bookings }: CalendarColumn): number {
  return (subtractIntervals([interval], bookings.map(parseOccupiedInterval))[0] ?? interval).startMs;
}
