import { daysInWeek } from "date-fns/constants";
import type { Recurrence } from "@/shared/schemas/series";
import { addDaysToDate, buildDateRange, getWeekday, listDates } from "./local-date";
import { toInstantMs, toLocalDate, toLocalTime } from "./time-zone";

/**
 * Returns the start of each visit, ascending, at the wall-clock time of `startMs`. Weeks are counted from the date of
 * `startMs`, so the result does not depend on which weekday begins the user's week.
 */
export function listRecurringStarts(startMs: number, recurrence: Recurrence, timeZone: string): number[] {
  const { intervalWeeks, weekdays, visitCount } = recurrence;
  const startDate = toLocalDate(startMs, timeZone);
  const time = toLocalTime(startMs, timeZone);
  const firstWeekDates = listDates(buildDateRange(startDate, daysInWeek)).filter((date) =>
    weekdays.includes(getWeekday(date)),
  );

  const weekCount = Math.ceil(visitCount / firstWeekDates.length);
  const dayOffsets = Array.from({ length: weekCount }, (_, index) => index * intervalWeeks * daysInWeek);
  const dates = dayOffsets.flatMap((dayOffset) => firstWeekDates.map((date) => addDaysToDate(date, dayOffset)));
  // `startMs` can be the second occurrence of an ambiguous time, which `toInstantMs` never returns.
  return dates.slice(0, visitCount).map((date) => (date === startDate ? startMs : toInstantMs(date, time, timeZone)));
}
