import { minutesInDay, minutesInHour } from "date-fns/constants";
import { formatCount } from "./count";

/** Returns `45 min`, `1 h` or `1 h 30 min`. */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / minutesInHour);
  const minutes = durationMin % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** As `formatDuration`, but 0 is `None`. */
export function formatOptionalDuration(durationMin: number): string {
  return durationMin === 0 ? "None" : formatDuration(durationMin);
}

/** Returns `30 minutes`, `2 hours`, `24 hours` or `3 days`, for use in a sentence. */
export function formatLongDuration(durationMin: number): string {
  if (durationMin > minutesInDay && durationMin % minutesInDay === 0)
    return formatCount(durationMin / minutesInDay, "day");
  if (durationMin > 0 && durationMin % minutesInHour === 0) return formatCount(durationMin / minutesInHour, "hour");
  return formatCount(durationMin, "minute");
}
