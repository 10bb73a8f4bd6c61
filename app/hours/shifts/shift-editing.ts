import { minutesInDay, minutesInHour } from "date-fns/constants";
import { fromMinuteOfDay, toMinuteOfDay, type LocalTime } from "@/shared/scheduling/local-time";
import { MAX_BREAKS_PER_SHIFT, MAX_SHIFTS_PER_DAY } from "@/shared/scheduling/shift-validation";
import type { DayShift, Shift, TimeRange } from "@/shared/schemas/hours";

const NEW_BREAK_MIN = 30;
const NEW_SHIFT_MIN = 180;
const BREAK_GRID_MIN = 15;

export const WHOLE_DAY: TimeRange = { start: "00:00", end: "24:00" };
const DEFAULT_DAY_SHIFTS: DayShift[] = [{ start: "09:00", end: "17:00", breaks: [] }];

export function getDurationMin({ start, end }: TimeRange): number {
  return toMinuteOfDay(end) - toMinuteOfDay(start);
}

export function sortRanges<Range extends TimeRange>(ranges: Range[]): Range[] {
  return [...ranges].sort((first, second) => toMinuteOfDay(first.start) - toMinuteOfDay(second.start));
}

/** Returns the parts of `range` that no range in `exclusions` covers, in ascending order. */
function subtractRanges(range: TimeRange, exclusions: TimeRange[]): TimeRange[] {
  const remainder: TimeRange[] = [];
  let start = range.start;
  for (const exclusion of sortRanges(exclusions)) {
    remainder.push({ start, end: exclusion.start < range.end ? exclusion.start : range.end });
    if (exclusion.end > start) start = exclusion.end;
  }
  return [...remainder, { start, end: range.end }].filter((part) => getDurationMin(part) > 0);
}

/** Returns `shifts` without their breaks. */
export function listWorkingRanges(shifts: DayShift[]): TimeRange[] {
  return shifts.flatMap((shift) => subtractRanges(shift, shift.breaks));
}

export function sumWorkingMin(shifts: DayShift[]): number {
  return listWorkingRanges(shifts).reduce((totalMin, range) => totalMin + getDurationMin(range), 0);
}

export function getWeekdayShifts(weeklyShifts: Shift[], weekday: number): DayShift[] {
  return weeklyShifts
    .filter((shift) => shift.weekday === weekday)
    .map(({ start, end, breaks }) => ({ start, end, breaks }));
}

/** Returns `weeklyShifts` with `dayShifts` on each of `weekdays`, ordered by weekday. */
export function replaceWeekdayShifts(weeklyShifts: Shift[], weekdays: number[], dayShifts: DayShift[]): Shift[] {
  const otherShifts = weeklyShifts.filter(({ weekday }) => !weekdays.includes(weekday));
  const newShifts = weekdays.flatMap((weekday) => dayShifts.map((shift) => ({ ...shift, weekday })));
  return [...otherShifts, ...newShifts].sort((first, second) => first.weekday - second.weekday);
}

/** Returns the shifts for a day that is switched on: its own, else those of the first working day, else the default. */
export function suggestDayShifts(weeklyShifts: Shift[], weekday: number): DayShift[] {
  const template = weeklyShifts.find((shift) => shift.weekday === weekday) ?? weeklyShifts[0];
  return template ? getWeekdayShifts(weeklyShifts, template.weekday) : DEFAULT_DAY_SHIFTS;
}

/** Returns a range of `durationMin` from `startMin`, cut to fit `bounds`. */
function buildBoundedRange(startMin: number, durationMin: number, bounds: TimeRange): TimeRange {
  return {
    start: fromMinuteOfDay(Math.max(startMin, toMinuteOfDay(bounds.start))),
    end: fromMinuteOfDay(Math.min(startMin + durationMin, toMinuteOfDay(bounds.end))),
  };
}

/** Sets the start of a shift or break. One that would otherwise end before it starts keeps its duration. */
export function changeRangeStart(range: TimeRange, start: LocalTime): TimeRange {
  const durationMin = getDurationMin(range);
  const shouldMoveEnd = durationMin > 0 && start >= range.end;
  return shouldMoveEnd ? buildBoundedRange(toMinuteOfDay(start), durationMin, WHOLE_DAY) : { start, end: range.end };
}

/** Returns a shift in the last free part of the day, an hour apart from its neighbour, or null if none fits. */
export function suggestShift(shifts: DayShift[]): DayShift | null {
  const freeRange = subtractRanges(WHOLE_DAY, shifts)
    .filter((range) => getDurationMin(range) > minutesInHour)
    .at(-1);
  if (!freeRange || shifts.length >= MAX_SHIFTS_PER_DAY) return null;
  const startMin =
    toMinuteOfDay(freeRange.end) === minutesInDay
      ? toMinuteOfDay(freeRange.start) + minutesInHour
      : toMinuteOfDay(freeRange.end) - minutesInHour - NEW_SHIFT_MIN;
  return { ...buildBoundedRange(startMin, NEW_SHIFT_MIN, freeRange), breaks: [] };
}

/** Returns a break that ends near the middle of the longest working range of `shift`, or null if none fits. */
export function suggestBreak(shift: DayShift): TimeRange | null {
  const [longestRange] = listWorkingRanges([shift]).sort(
    (first, second) => getDurationMin(second) - getDurationMin(first),
  );
  if (!longestRange || getDurationMin(longestRange) <= NEW_BREAK_MIN) return null;
  if (shift.breaks.length >= MAX_BREAKS_PER_SHIFT) return null;
  const middleMin = toMinuteOfDay(longestRange.start) + getDurationMin(longestRange) / 2;
  const endMin = Math.ceil(middleMin / BREAK_GRID_MIN) * BREAK_GRID_MIN;
  return buildBoundedRange(endMin - NEW_BREAK_MIN, NEW_BREAK_MIN, longestRange);
}
