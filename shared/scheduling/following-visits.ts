import { addDaysToDate, countDaysBetween, getWeekday } from "./local-date";
import { toInstantMs, toLocalDate, toLocalTime } from "./time-zone";

/** The old and the new start of the first visit that moves. */
export interface SeriesMove {
  fromMs: number;
  toMs: number;
}

/** A move takes along only the visits on the same weekday, so a twice-weekly series keeps its other day. */
export function isOnSameWeekday(firstMs: number, secondMs: number, timeZone: string): boolean {
  return getWeekday(toLocalDate(firstMs, timeZone)) === getWeekday(toLocalDate(secondMs, timeZone));
}

/**
 * Returns the new start of the visit at `visitStartMs` when the series moves from `fromMs` to `toMs`: as many days
 * away, at the wall-clock time of `toMs`.
 */
export function getMovedStartMs(visitStartMs: number, { fromMs, toMs }: SeriesMove, timeZone: string): number {
  // `toMs` can be the second occurrence of an ambiguous time, which `toInstantMs` never returns.
  if (visitStartMs === fromMs) return toMs;
  const dayOffset = countDaysBetween(toLocalDate(fromMs, timeZone), toLocalDate(toMs, timeZone));
  const date = addDaysToDate(toLocalDate(visitStartMs, timeZone), dayOffset);
  return toInstantMs(date, toLocalTime(toMs, timeZone), timeZone);
}
