import { daysInWeek } from "date-fns/constants";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import type { LocalTime } from "@/shared/scheduling/local-time";
import { WEEKDAY_NAMES, type DayShift, type Shift, type TimeRange } from "@/shared/schemas/hours";
import { formatLocalTime, joinTimeRange, omitDayPeriod } from "./time";

/** The weekday numbers in the order of the phone's week. */
export const ORDERED_WEEKDAYS = WEEKDAY_NAMES.map((_, index) => (DEVICE_LOCALE.firstWeekday + index) % daysInWeek);

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? "";
}

export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

/** On a 12-hour clock, returns `9 AM` for 09:00 and `midnight` for 24:00. */
export function formatShortTime(time: LocalTime): string {
  if (time === "24:00" && !DEVICE_LOCALE.is24HourClock) return "midnight";
  return formatLocalTime(time).replace(":00 ", " ");
}

/** Returns `9 AM – 5 PM` or `2 – 8:30 PM`. */
export function formatShortTimeRange({ start, end }: TimeRange): string {
  return joinTimeRange(formatShortTime(start), formatShortTime(end));
}

/** Returns `9 AM – 12 PM, 2 – 8 PM`, or `Day off`. */
export function formatDayShifts(shifts: DayShift[]): string {
  return shifts.length === 0 ? "Day off" : shifts.map(formatShortTimeRange).join(", ");
}

/** Returns `break at 12:30` or `2 breaks`, or null if `shifts` have none. */
export function formatDayBreaks(shifts: DayShift[]): string | null {
  const breaks = shifts.flatMap((shift) => shift.breaks);
  const [firstBreak] = breaks;
  if (!firstBreak) return null;
  if (breaks.length > 1) return `${breaks.length} breaks`;
  return `break at ${omitDayPeriod(formatLocalTime(firstBreak.start))}`;
}

/** Returns the working weekdays in the order of the phone's week, grouped into runs of consecutive days. */
function listWeekdayRuns(shifts: Shift[]): number[][] {
  const runs: number[][] = [[]];
  for (const weekday of ORDERED_WEEKDAYS) {
    if (shifts.some((shift) => shift.weekday === weekday)) runs.at(-1)?.push(weekday);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** Returns `Mon, Tue` for two weekdays, `Mon–Wed` for more, and `Every day` for all. */
function formatWeekdayRun(weekdays: number[]): string {
  if (weekdays.length === daysInWeek) return "Every day";
  const names = weekdays.map(getShortWeekdayName);
  return names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(", ");
}

/** Returns `Mon–Fri, 9 AM – 5 PM`. The time is left out if the shifts differ. */
export function summarizeWeeklyHours(shifts: Shift[]): string {
  if (shifts.length === 0) return "No working days yet";

  const dayLabel = listWeekdayRuns(shifts).map(formatWeekdayRun).join(", ");
  const timeLabels = [...new Set(shifts.map(formatShortTimeRange))];
  return timeLabels.length === 1 ? `${dayLabel}, ${timeLabels[0]}` : dayLabel;
}
