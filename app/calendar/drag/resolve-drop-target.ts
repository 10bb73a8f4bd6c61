import { listColumnWorkingIntervals } from "@/app/calendar/layout/column-segments";
import type { GridColumn } from "@/app/calendar/layout/grid-columns";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { getInstantMs } from "@/app/calendar/layout/timeline";
import type { BookingConflict } from "@/shared/scheduling/booking-conflict";
import { isWithinAny, hasOverlap, serializeInterval, type Interval } from "@/shared/scheduling/interval";
import { parseOccupiedInterval } from "@/shared/scheduling/parse-occupied-interval";
import { getDayInterval } from "@/shared/scheduling/time-zone";
import type { Booking } from "@/shared/schemas/booking";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import type { InstantRange } from "@/shared/schemas/common";

export interface DropTarget extends InstantRange, Pick<GridColumn, "date" | "staffMember"> {
  /** What the loaded column shows. The server also checks the auto-break rule and the time after midnight. */
  conflict: BookingConflict | null;
}

function findConflict(
  bookingId: string,
  occupied: Interval,
  column: CalendarColumn,
  timeZone: string,
): BookingConflict | null {
  const isTaken = column.bookings.some(
    (other) =>
      other.id !== bookingId && other.status === "confirmed" && hasOverlap(parseOccupiedInterval(other), occupied),
  );
  if (isTaken) return "slot_taken";
  const untilMidnight = { ...occupied, endMs: Math.min(occupied.endMs, getDayInterval(column.date, timeZone).endMs) };
  const isWorking = isWithinAny(untilMidnight, listColumnWorkingIntervals(column));
  return isWorking ? null : "outside_hours";
}

/** Returns what dropping `booking` at the offset `top` of `column` would mean. */
export function resolveDropTarget(booking: Booking, column: GridColumn, top: number, metrics: GridMetrics): DropTarget {
  const { date, staffMember, data } = column;
  const startMs = getInstantMs(top, date, metrics);
  const range = serializeInterval({
    startMs,
    endMs: startMs + Date.parse(booking.endAt) - Date.parse(booking.startAt),
  });
  const occupied = parseOccupiedInterval({ ...range, bufferMin: booking.bufferMin });
  const conflict = data ? findConflict(booking.id, occupied, data, metrics.timeZone) : null;
  return { ...range, date, staffMember, conflict };
}
