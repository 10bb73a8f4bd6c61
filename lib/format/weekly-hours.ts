import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { WEEKDAY_NAMES, type Shift } from "@/shared/schemas/hours";
import { formatLocalTime, joinTimeRange } from "./time";

/** The weekday numbers in the order of the phone's week. */
export const ORDERED_WEEKDAYS = WEEKDAY_NAMES.map((_, index) => (DEVICE_LOCALE.firstWeekday + index) % 7);

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? "";
}

/** Returns `Mon–Fri, 9:00 AM – 5:00 PM`. The time is left out if the shifts differ. */
export function summarizeWeeklyHours(shifts: Shift[]): string {
  const weekdays = ORDERED_WEEKDAYS.filter((weekday) => shifts.some((shift) => shift.weekday === weekday));
  if (weekdays.length === 0) return "No working days yet";

  const names = weekdays.map((weekday) => getWeekdayName(weekday).slice(0, 3));
  const isRange = weekdays.length > 2 && ORDERED_WEEKDAYS.join().includes(weekdays.join());
  const dayLabel = isRange ? `${names[0]}–${names.at(-1)}` : names.join(", ");
  const timeLabels = [
    ...new Set(shifts.map(({ start, end }) => joinTimeRange(formatLocalTime(start), formatLocalTime(end)))),
  ];
  return timeLabels.length === 1 ? `${dayLabel}, ${timeLabels[0]}` : dayLabel;
}
