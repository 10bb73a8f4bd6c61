import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { getDatePatterns, type DatePatterns } from "@/shared/format/date-patterns";
import { countDaysBetween, type LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";

const PART_PATTERNS = {
  day: "d",
  weekdayInitial: "EEEEE",
  shortWeekday: "EEE",
  weekday: "EEEE",
  shortMonth: "MMM",
  month: "MMMM",
  monthYear: "MMMM yyyy",
};

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

type DateStyle = keyof typeof PART_PATTERNS | keyof DatePatterns;

/** The order of the day and the month follows the phone's region. */
export function formatDate(date: LocalDate, style: DateStyle): string {
  const patterns = { ...PART_PATTERNS, ...getDatePatterns(DEVICE_LOCALE.isDayFirst) };
  return format(parseISO(date), patterns[style]);
}

/** Returns `Yesterday`, `Today` or `Tomorrow`, or else the date in `style`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate, style: DateStyle = "short"): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, style);
}

/** Formats the date of `instant` in `timeZone`. */
export function formatInstantDate(instant: string, timeZone: string, style: DateStyle): string {
  return formatDate(toLocalDate(Date.parse(instant), timeZone), style);
}

export function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

export function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return getYear(firstDate) === getYear(secondDate);
}
