import type { DateRange, LocalDate } from "@/shared/scheduling/local-date";
import { formatDate, getYear, isSameYear } from "./date";

/** Returns `Fri, Jan 15`, `Feb 8 – 12` or `Feb 26 – Mar 2`. A year other than that of `today` is named. */
export function formatDateRange({ firstDate, lastDate }: DateRange, today: LocalDate): string {
  if (!isSameYear(firstDate, lastDate)) {
    return `${formatDate(firstDate, "monthDayYear")} – ${formatDate(lastDate, "monthDayYear")}`;
  }
  const yearSuffix = isSameYear(firstDate, today) ? "" : `, ${getYear(firstDate)}`;
  if (firstDate === lastDate) return `${formatDate(firstDate, "short")}${yearSuffix}`;
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  return `${formatDate(firstDate, "monthDay")} – ${formatDate(lastDate, isSameMonth ? "day" : "monthDay")}${yearSuffix}`;
}
