import { millisecondsInMinute, minutesInDay, minutesInHour } from "date-fns/constants";
import type { Interval } from "@/shared/scheduling/interval";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { fromMinuteOfDay, toMinuteOfDay, type LocalTime } from "@/shared/scheduling/local-time";
import { getDayInterval, toInstantMs, toLocalTime } from "@/shared/scheduling/time-zone";
import type { GridMetrics } from "./grid-metrics";

// The day view's axis is elapsed time, so it has 23 or 25 hours when the clocks change. The seven dates of the week
// view share one axis, so that one is wall-clock time.

export interface VerticalBounds {
  top: number;
  height: number;
}

function toAxisMinute(instantMs: number, date: LocalDate, { mode, timeZone }: GridMetrics): number {
  const { startMs, endMs } = getDayInterval(date, timeZone);
  const clampedMs = Math.min(Math.max(instantMs, startMs), endMs);
  if (mode === "day") return (clampedMs - startMs) / millisecondsInMinute;
  return clampedMs === endMs ? minutesInDay : toMinuteOfDay(toLocalTime(clampedMs, timeZone));
}

/** Returns the distance of `instantMs` from the top of the column of `date`, clamped to that column. */
export function getOffsetY(instantMs: number, date: LocalDate, metrics: GridMetrics): number {
  return Math.round(toAxisMinute(instantMs, date, metrics) * metrics.minuteHeight);
}

/** The inverse of `getOffsetY`, rounded to the minute. */
export function getInstantMs(offsetY: number, date: LocalDate, { mode, timeZone, minuteHeight }: GridMetrics): number {
  const axisMinute = Math.round(offsetY / minuteHeight);
  if (mode === "week") return toInstantMs(date, fromMinuteOfDay(axisMinute), timeZone);
  return getDayInterval(date, timeZone).startMs + axisMinute * millisecondsInMinute;
}

export function getVerticalBounds({ startMs, endMs }: Interval, date: LocalDate, metrics: GridMetrics): VerticalBounds {
  const top = getOffsetY(startMs, date, metrics);
  return { top, height: Math.max(0, getOffsetY(endMs, date, metrics) - top) };
}

export function getColumnHeight(date: LocalDate, metrics: GridMetrics): number {
  return getOffsetY(Infinity, date, metrics);
}

/** Returns the full hours between the start and the end of `date`. */
export function listHourMarks(date: LocalDate, metrics: GridMetrics): { top: number; time: LocalTime }[] {
  const marks = [];
  const axisLengthMin = toAxisMinute(Infinity, date, metrics);
  // Some zones change their clocks by half an hour.
  for (let minute = minutesInHour; minute < axisLengthMin; minute += minutesInHour / 2) {
    const top = Math.round(minute * metrics.minuteHeight);
    const time =
      metrics.mode === "week"
        ? fromMinuteOfDay(minute)
        : toLocalTime(getInstantMs(top, date, metrics), metrics.timeZone);
    if (time.endsWith(":00")) marks.push({ top, time });
  }
  return marks;
}

/** Returns the start of the slot at `offsetY`, but no earlier than `earliestMs`. */
export function getSlotStartMs(offsetY: number, earliestMs: number, date: LocalDate, metrics: GridMetrics): number {
  const slotHeight = metrics.slotStepMin * metrics.minuteHeight;
  return Math.max(earliestMs, getInstantMs(Math.floor(offsetY / slotHeight) * slotHeight, date, metrics));
}
