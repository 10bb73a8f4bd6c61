import { formatDate } from "@/lib/format/date";
import { formatTime } from "@/lib/format/time";
import { toLocalDate } from "@/shared/scheduling/time-zone";

/** Returns `Tue, Mar 9 at 9:00 AM`. */
export function formatStart(startAt: string, timeZone: string): string {
  return `${formatDate(toLocalDate(Date.parse(startAt), timeZone), "short")} at ${formatTime(startAt, timeZone)}`;
}
