import { formatDateRange } from "@/lib/format/date-range";
import { formatShortTime, formatShortTimeRange } from "@/lib/format/weekly-hours";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { TimeOff } from "@/shared/schemas/time-off";
import { countDays, coversWholeDays, toLocalPeriod, type LocalPeriod } from "../local-period";

function formatPeriodDuration(period: LocalPeriod): string {
  const dayCount = countDays(period);
  if (coversWholeDays(period)) return dayCount === 1 ? "All day" : `${dayCount} days`;
  if (dayCount === 1) return formatShortTimeRange(period);
  return `From ${formatShortTime(period.start)} until ${formatShortTime(period.end)} on the last day`;
}

/** Returns the two lines of a list row, such as `Feb 8 – 12` and `5 days · Holiday`. */
export function describeTimeOff(
  timeOff: TimeOff,
  timeZone: string,
  today: LocalDate,
): { title: string; subtitle: string } {
  const period = toLocalPeriod(timeOff, timeZone);
  return {
    title: formatDateRange(period, today),
    subtitle: [formatPeriodDuration(period), timeOff.reason].filter(Boolean).join(" · "),
  };
}
