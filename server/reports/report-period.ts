import { getMonthRange, getMonthStart } from "@/shared/scheduling/calendar-period";
import type { Interval } from "@/shared/scheduling/interval";
import { addDaysToDate, buildDateRange, countDaysBetween, type DateRange } from "@/shared/scheduling/local-date";
import { getDateRangeInterval, toInstantMs, toLocalDate, toLocalTime } from "@/shared/scheduling/time-zone";
import type { ReportQuery } from "@/shared/schemas/report";

export function getReportRange({ period, date }: ReportQuery): DateRange {
  return period === "week" ? buildDateRange(date, 7) : getMonthRange(date);
}

/**
 * Returns the time with which the period of `query` is compared: the previous period, which ends at the same day and
 * local time as `nowMs` if the period of `query` has not ended.
 */
export function getComparisonInterval(query: ReportQuery, nowMs: number, timeZone: string): Interval {
  const { period, date } = query;
  const previousDate = period === "week" ? addDaysToDate(date, -7) : getMonthStart(date, -1);
  const previous = getDateRangeInterval(getReportRange({ period, date: previousDate }), timeZone);
  const { firstDate, lastDate } = getReportRange(query);
  const today = toLocalDate(nowMs, timeZone);
  if (today > lastDate) return previous;

  const matchingDate = addDaysToDate(previousDate, countDaysBetween(firstDate, today));
  const matchingMs = toInstantMs(matchingDate, toLocalTime(nowMs, timeZone), timeZone);
  return { startMs: previous.startMs, endMs: Math.min(matchingMs, previous.endMs) };
}
