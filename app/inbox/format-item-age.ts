import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import { formatTime } from "@/lib/format/time";
import { toLocalDate } from "@/shared/scheduling/time-zone";

/** Returns `Now`, `4 min` or `1 h` for an item of today, and the time of day for an older one. */
export function formatItemAge(createdAt: string, nowMs: number, timeZone: string): string {
  const createdAtMs = Date.parse(createdAt);
  if (toLocalDate(createdAtMs, timeZone) < toLocalDate(nowMs, timeZone)) return formatTime(createdAtMs, timeZone);
  const ageMin = Math.floor((nowMs - createdAtMs) / millisecondsInMinute);
  if (ageMin < 1) return "Now";
  return ageMin < minutesInHour ? `${ageMin} min` : `${Math.floor(ageMin / minutesInHour)} h`;
}
