import { parseInterval } from "@/shared/scheduling/interval";
import { parseOccupiedInterval } from "@/shared/scheduling/parse-occupied-interval";
import { getDayInterval } from "@/shared/scheduling/time-zone";
import type { Booking } from "@/shared/schemas/booking";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import type { GridMetrics } from "./grid-metrics";
import { getOffsetY, getVerticalBounds, type VerticalBounds } from "./timeline";

/** A no-show frees its time, so it leaves a strip of the column in which a tap starts a new booking. */
const NO_SHOW_WIDTH_FRACTION = 0.76;

export interface BookingLayout extends VerticalBounds {
  booking: Booking;
  left: number;
  width: number;
  /** The distance from `top` to the end of the buffer. */
  occupiedHeight: number;
  startsOnEarlierDate: boolean;
}

function computeFullWidthLayout(booking: Booking, { date }: CalendarColumn, metrics: GridMetrics): BookingLayout {
  const dayStartMs = getDayInterval(date, metrics.timeZone).startMs;
  const interval = parseInterval(booking);
  const { top, height } = getVerticalBounds(interval, date, metrics);
  const isBufferOnly = interval.endMs <= dayStartMs;
  return {
    booking,
    top,
    height: isBufferOnly ? 0 : Math.max(height, metrics.minBlockHeight),
    left: 0,
    width: metrics.columnWidth * (booking.status === "no_show" ? NO_SHOW_WIDTH_FRACTION : 1),
    occupiedHeight: getOffsetY(parseOccupiedInterval(booking).endMs, date, metrics) - top,
    startsOnEarlierDate: interval.startMs < dayStartMs,
  };
}

/** Splits `layouts`, which are ordered by `top`, into groups that no block of another group overlaps. */
function groupOverlapping(layouts: BookingLayout[]): BookingLayout[][] {
  const groups: BookingLayout[][] = [];
  let groupBottom = -Infinity;
  for (const layout of layouts) {
    if (layout.top >= groupBottom) groups.push([]);
    groups.at(-1)?.push(layout);
    groupBottom = Math.max(groupBottom, layout.top + layout.height);
  }
  return groups;
}

function arrangeSideBySide(group: BookingLayout[], columnWidth: number): BookingLayout[] {
  const subcolumnBottoms: number[] = [];
  const assignments = group.map((layout) => {
    const freeIndex = subcolumnBottoms.findIndex((bottom) => bottom <= layout.top);
    const subcolumnIndex = freeIndex === -1 ? subcolumnBottoms.length : freeIndex;
    subcolumnBottoms[subcolumnIndex] = layout.top + layout.height;
    return { layout, subcolumnIndex };
  });
  const subcolumnWidth = columnWidth / subcolumnBottoms.length;
  return assignments.map(({ layout, subcolumnIndex }) => ({
    ...layout,
    left: subcolumnIndex * subcolumnWidth,
    width: Math.min(layout.width, subcolumnWidth),
  }));
}

/** Positions the bookings of `column`. Each gets a minimum height, and blocks that would overlap share the width. */
export function computeBookingLayouts(column: CalendarColumn, metrics: GridMetrics): BookingLayout[] {
  const layouts = column.bookings
    .map((booking) => computeFullWidthLayout(booking, column, metrics))
    .sort((first, second) => first.top - second.top);
  return groupOverlapping(layouts).flatMap((group) => arrangeSideBySide(group, metrics.columnWidth));
}
