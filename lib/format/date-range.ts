import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import type { DateRange, LocalDate } from "@/shared/scheduling/local-date";
import { formatDate, getYear, isSameYear } from "./date";

function formatRangeWithinYear({ firstDate, lastDate }: DateRange): string {
  if (firstDate === lastDate) return formatDate(firstDate, "short");
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  if (!isSameMonth) return `${formatDate(firstDate, "monthDay")} – ${formatDate(lastDate, "monthDay")}`;
  return DEVICE_LOCALE.isDayFirst
    ? `${formatDate(firstDate, "day")} – ${formatDate(lastDate, "monthDay")}`
    : `${formatDate(firstDate, "monthDay")} – ${formatDate(lastDate, "day")}`;
}

/** Returns `Fri, Jan 15`, `Feb 8 – 12` or `Feb 26 – Mar 2`. A year other than that of `today` is named. */
export function formatDateRange(range: DateRange, today: LocalDate): string {
  const { firstDate, lastDate } = range;
  if (!isSameYear(firstDate, lastDate)) {
    return `${formatDate(firstDate, "monthDayYear")} – ${formatDate(lastDate, "monthDayYear")}`;
  }
  if (isSameYear(firstDate, today)) return formatRangeWithinYear(range);
  const yearSeparator = DEVICE_LOCALE.isDayFirst ? " " : ", ";
  return `${formatRangeWithinYear(range)}${yearSeparator}${getYear(firstDate)}`;
}
