import { millisecondsInMinute } from "date-fns/constants";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { toInstantMs, toLocalDate } from "@/shared/scheduling/time-zone";
import type { GridColumn } from "./grid-columns";
import type { GridMetrics } from "./grid-metrics";
import { getOffsetY } from "./timeline";

const MARGIN_BEFORE_NOW_MS = 90 * millisecondsInMinute;
const MARGIN_BEFORE_FIRST_START_MS = 15 * millisecondsInMinute;
/** The part of a booking's block that holds the client's name. */
const NAME_LINE_DURATION_MS = 15 * millisecondsInMinute;
const DEFAULT_START_TIME = "09:00";

function getWorkStartScrollY(columns: GridColumn[], today: LocalDate, metrics: GridMetrics): number {
  const getScrollY = (startMs: number, date: LocalDate): number =>
    getOffsetY(startMs - MARGIN_BEFORE_FIRST_START_MS, date, metrics);
  const offsets = columns.flatMap(({ date, data }) =>
    data ? [...data.shifts, ...data.bookings].map(({ startAt }) => getScrollY(Date.parse(startAt), date)) : [],
  );
  if (offsets.length > 0) return Math.min(...offsets);
  return getScrollY(toInstantMs(today, DEFAULT_START_TIME, metrics.timeZone), today);
}

/** Returns `topMs`, or an earlier instant if a viewport that starts at `topMs` would clip a booking's name. */
function getUnclippedTopMs(columns: GridColumn[], topMs: number): number {
  const clippedStartsMs = columns
    .flatMap(({ data }) => data?.bookings ?? [])
    .map(({ startAt }) => Date.parse(startAt))
    .filter((startMs) => startMs < topMs && topMs - startMs < NAME_LINE_DURATION_MS);
  return clippedStartsMs.length > 0 ? Math.min(...clippedStartsMs) - MARGIN_BEFORE_FIRST_START_MS : topMs;
}

/** Returns the scroll offset that shows the start of work or, on today's day view, the current time if that is later. */
export function getInitialScrollY(columns: GridColumn[], nowMs: number, metrics: GridMetrics): number {
  const today = toLocalDate(nowMs, metrics.timeZone);
  const workStartY = getWorkStartScrollY(columns, today, metrics);
  if (columns.some(({ date }) => date !== today)) return workStartY;
  const topMs = getUnclippedTopMs(columns, nowMs - MARGIN_BEFORE_NOW_MS);
  return Math.max(workStartY, getOffsetY(topMs, today, metrics));
}
