import { parseInterval, serializeInterval } from "@/shared/scheduling/interval";
import { addDaysToDate, countDaysBetween, type DateRange, type LocalDate } from "@/shared/scheduling/local-date";
import { fromMinuteOfDay, toMinuteOfDay, type LocalTime } from "@/shared/scheduling/local-time";
import {
  getDateRangeInterval,
  getIntervalDateRange,
  toInstantMs,
  toLocalDate,
  toLocalTime,
} from "@/shared/scheduling/time-zone";
import type { InstantRange } from "@/shared/schemas/common";
import type { TimeRange } from "@/shared/schemas/hours";
import { WHOLE_DAY } from "./shifts/shift-editing";

const MORNING: TimeRange = { start: "09:00", end: "12:00" };
const START_GRID_MIN = 15;

/** The wall-clock time from `start` on `firstDate` to `end` on `lastDate`. */
export type LocalPeriod = DateRange & TimeRange;

/** The bounds of a local day become 00:00 and 24:00, also where a clock change skips midnight. */
export function toLocalPeriod(range: InstantRange, timeZone: string): LocalPeriod {
  const { startMs, endMs } = parseInterval(range);
  const dateRange = getIntervalDateRange({ startMs, endMs }, timeZone);
  const wholeDays = getDateRangeInterval(dateRange, timeZone);
  return {
    ...dateRange,
    start: startMs === wholeDays.startMs ? WHOLE_DAY.start : toLocalTime(startMs, timeZone),
    end: endMs === wholeDays.endMs ? WHOLE_DAY.end : toLocalTime(endMs, timeZone),
  };
}

export function toInstantRange({ firstDate, lastDate, start, end }: LocalPeriod, timeZone: string): InstantRange {
  return serializeInterval({
    startMs: toInstantMs(firstDate, start, timeZone),
    endMs: toInstantMs(lastDate, end, timeZone),
  });
}

export function coversWholeDays({ start, end }: LocalPeriod): boolean {
  return start === WHOLE_DAY.start && end === WHOLE_DAY.end;
}

export function countDays({ firstDate, lastDate }: DateRange): number {
  return countDaysBetween(firstDate, lastDate) + 1;
}

/** Returns the times that part-day time off on `date` starts with: the morning, or the rest of the day if it is today. */
export function suggestPartialTimes(date: LocalDate, nowMs: number, timeZone: string): TimeRange {
  if (date !== toLocalDate(nowMs, timeZone)) return MORNING;
  const nowMin = toMinuteOfDay(toLocalTime(nowMs, timeZone));
  return { start: fromMinuteOfDay(nowMin - (nowMin % START_GRID_MIN)), end: WHOLE_DAY.end };
}

/** Sets the first date. A single day, or a range that would otherwise end before it starts, moves as a whole. */
export function changeFirstDate(range: DateRange, firstDate: LocalDate): DateRange {
  const dayCount = Math.max(1, countDays(range));
  const keepsLastDate = dayCount > 1 && firstDate <= range.lastDate;
  return { firstDate, lastDate: keepsLastDate ? range.lastDate : addDaysToDate(firstDate, dayCount - 1) };
}

/** Sets the local start time. A range that would otherwise end before it starts keeps its duration. */
export function changeStartTime(range: InstantRange, start: LocalTime, timeZone: string): InstantRange {
  const previous = parseInterval(range);
  const startMs = toInstantMs(toLocalPeriod(range, timeZone).firstDate, start, timeZone);
  const durationMs = previous.endMs - previous.startMs;
  const shouldMoveEnd = durationMs > 0 && startMs >= previous.endMs;
  return serializeInterval({ startMs, endMs: shouldMoveEnd ? startMs + durationMs : previous.endMs });
}
