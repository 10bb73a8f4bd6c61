import { tzOffset } from "@date-fns/tz";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { Interval } from "./interval";
import type { DateRange, LocalDate } from "./local-date";
import { toMinuteOfDay, type LocalTime } from "./local-time";

const MAX_CACHED_DAY_COUNT = 2000;

/** `tzOffset` formats a date through `Intl`, which costs more than all other slot arithmetic together. */
const offsetCachesByZone = new Map<string, Map<number, number>>();

function getOffsetAtUtcMidnight(timeZone: string, epochDay: number): number {
  const offsetCache = offsetCachesByZone.get(timeZone) ?? new Map<number, number>();
  let offsetMin = offsetCache.get(epochDay);
  if (offsetMin === undefined) {
    if (offsetCache.size >= MAX_CACHED_DAY_COUNT) offsetCache.clear();
    offsetMin = tzOffset(timeZone, new Date(epochDay * millisecondsInDay));
    offsetCachesByZone.set(timeZone, offsetCache.set(epochDay, offsetMin));
  }
  return offsetMin;
}

/** Returns how many minutes `timeZone` is ahead of UTC at `instantMs`. */
export function getUtcOffsetMin(instantMs: number, timeZone: string): number {
  const epochDay = Math.floor(instantMs / millisecondsInDay);
  const offsetMin = getOffsetAtUtcMidnight(timeZone, epochDay);
  const hasTransition = offsetMin !== getOffsetAtUtcMidnight(timeZone, epochDay + 1);
  return hasTransition ? tzOffset(timeZone, new Date(instantMs)) : offsetMin;
}

/**
 * Converts a wall-clock time in `timeZone` to epoch milliseconds.
 * A nonexistent time moves forward by the gap. An ambiguous time resolves to its first occurrence.
 */
export function toInstantMs(date: LocalDate, time: LocalTime, timeZone: string): number {
  const wallClockMs = Date.parse(date) + toMinuteOfDay(time) * millisecondsInMinute;
  const offsetBeforeMin = getUtcOffsetMin(wallClockMs - millisecondsInDay, timeZone);
  const offsetAfterMin = getUtcOffsetMin(wallClockMs + millisecondsInDay, timeZone);
  if (offsetBeforeMin === offsetAfterMin) return wallClockMs - offsetBeforeMin * millisecondsInMinute;

  const validOffsetMin = [offsetBeforeMin, offsetAfterMin].find(
    (offsetMin) => getUtcOffsetMin(wallClockMs - offsetMin * millisecondsInMinute, timeZone) === offsetMin,
  );
  return wallClockMs - (validOffsetMin ?? offsetBeforeMin) * millisecondsInMinute;
}

function formatWallClock(instantMs: number, timeZone: string): string {
  return new Date(instantMs + getUtcOffsetMin(instantMs, timeZone) * millisecondsInMinute).toISOString();
}

export function toLocalDate(instantMs: number, timeZone: string): LocalDate {
  return formatWallClock(instantMs, timeZone).slice(0, 10);
}

export function toLocalTime(instantMs: number, timeZone: string): LocalTime {
  return formatWallClock(instantMs, timeZone).slice(11, 16);
}

/** Returns the elapsed time from the local start of `firstDate` to the local end of `lastDate`. */
export function getDateRangeInterval({ firstDate, lastDate }: DateRange, timeZone: string): Interval {
  return { startMs: toInstantMs(firstDate, "00:00", timeZone), endMs: toInstantMs(lastDate, "24:00", timeZone) };
}

/** Returns the elapsed time of one local date: 23 or 25 hours when the clocks change. */
export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  return getDateRangeInterval({ firstDate: date, lastDate: date }, timeZone);
}

/** Returns the local dates that `interval` covers. */
export function getIntervalDateRange({ startMs, endMs }: Interval, timeZone: string): DateRange {
  return { firstDate: toLocalDate(startMs, timeZone), lastDate: toLocalDate(endMs - 1, timeZone) };
}
