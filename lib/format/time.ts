import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatDuration } from "@/shared/format/duration";
import type { LocalTime } from "@/shared/scheduling/local-time";
import { getUtcOffsetMin, toInstantMs, toLocalDate, toLocalTime } from "@/shared/scheduling/time-zone";
import type { InstantRange } from "@/shared/schemas/common";
import { formatInstantDate } from "./date";

/** An ISO 8601 instant or epoch milliseconds. */
type Instant = string | number;

/** Returns `2:30 PM` or `14:30`, following the phone's clock setting. */
export function formatLocalTime(time: LocalTime): string {
  if (DEVICE_LOCALE.is24HourClock) return time;
  const hour = Number(time.slice(0, 2)) % 24;
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? "AM" : "PM"}`;
}

/** Formats the time of `instant` in `timeZone`. A time that repeats after the clocks go back ends in `(2nd)`. */
export function formatTime(instant: Instant, timeZone: string): string {
  const instantMs = new Date(instant).setUTCSeconds(0, 0);
  const time = toLocalTime(instantMs, timeZone);
  const isRepeated = toInstantMs(toLocalDate(instantMs, timeZone), time, timeZone) < instantMs;
  return isRepeated ? `${formatLocalTime(time)} (2nd)` : formatLocalTime(time);
}

/** Joins two formatted times, stating a shared `AM` or `PM` once: `10:00 – 11:00 AM`. */
export function joinTimeRange(startLabel: string, endLabel: string): string {
  const dayPeriod = / [AP]M$/.exec(endLabel)?.[0];
  const start = dayPeriod && startLabel.endsWith(dayPeriod) ? startLabel.slice(0, -dayPeriod.length) : startLabel;
  return `${start} – ${endLabel}`;
}

export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  return joinTimeRange(formatTime(start, timeZone), formatTime(end, timeZone));
}

/** Returns the city of a zone name: `Los Angeles` for `America/Los_Angeles`. */
export function formatTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** Returns a label such as `Berlin time` if the phone's clock differs from `timeZone` at `instant`, else null. */
export function getTimeZoneLabel(instant: Instant, timeZone: string): string | null {
  const instantMs = new Date(instant).getTime();
  const hasSameOffset = getUtcOffsetMin(instantMs, timeZone) === getUtcOffsetMin(instantMs, DEVICE_LOCALE.timeZone);
  return hasSameOffset ? null : `${formatTimeZoneCity(timeZone)} time`;
}

/** Returns `9:00 AM`, or `9:00 AM Auckland time` if the phone's clock differs from `timeZone`. */
export function formatZonedTime(instant: Instant, timeZone: string): string {
  return [formatTime(instant, timeZone), getTimeZoneLabel(instant, timeZone)].filter(Boolean).join(" ");
}

/** Returns `Tue, Mar 9 at 9:00 AM`. */
export function formatDateTime(instant: string, timeZone: string): string {
  return `${formatInstantDate(instant, timeZone, "short")} at ${formatTime(instant, timeZone)}`;
}

export function formatRangeDuration({ startAt, endAt }: InstantRange): string {
  return formatDuration(differenceInMinutes(endAt, startAt));
}

/** Removes `AM` and `PM` from a formatted time or time range. */
export function omitDayPeriod(timeLabel: string): string {
  return timeLabel.replace(/ [AP]M/g, "");
}
