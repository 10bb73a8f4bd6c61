import type { LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { formatDate } from "./date";
import { formatTime } from "./time";

/** Returns `Last updated 10:12 AM.`, with the date if that is not `today`. */
export function formatFetchTime(fetchedAtMs: number, today: LocalDate, timeZone: string): string {
  const fetchDate = toLocalDate(fetchedAtMs, timeZone);
  const datePrefix = fetchDate === today ? "" : `${formatDate(fetchDate, "monthDay")}, `;
  return `Last updated ${datePrefix}${formatTime(fetchedAtMs, timeZone)}.`;
}
