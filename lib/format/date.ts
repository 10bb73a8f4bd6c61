import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { countDaysBetween, type LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";

const DATE_PATTERNS = {
  day: "d",
  weekdayInitial: "EEEEE",
  shortWeekday: "EEE",
  weekday: "EEEE",
  shortMonth: "MMM",
  month: "MMMM",
  monthYear: "MMMM yyyy",
  /** `Jan 14` */
  monthDay: "MMM d",
  /** `Jan 14, 2027` */
  monthDayYear: "MMM d, yyyy",
  /** `Thu, Jan 14` */
  short: "EEE, MMM d",
  /** `Thursday, January 14` */
  long: "EEEE, MMMM d",
};

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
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
