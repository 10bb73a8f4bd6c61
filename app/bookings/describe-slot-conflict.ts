import { formatTime } from "@/lib/format/time";
import type { BookingConflict } from "@/shared/scheduling/booking-conflict";
import { hasOverlap, mergeIntervals, parseInterval, sortIntervals, type Interval } from "@/shared/scheduling/interval";
import { parseOccupiedInterval } from "@/shared/scheduling/parse-occupied-interval";
import type { CalendarColumn } from "@/shared/schemas/calendar";

/** The number of dates to load for a check, since a booking can run past midnight. */
export const CONFLICT_DAY_COUNT = 2;

export interface SlotConflict {
  code: BookingConflict;
  /** The text that the user sees. */
  reason: string;
}

function findOverlappingBooking(columns: CalendarColumn[], occupied: Interval): Interval | undefined {
  const intervals = columns
    .flatMap((column) => column.bookings)
    .filter(({ status }) => status === "confirmed")
    .map(parseOccupiedInterval);
  return sortIntervals(intervals).find((interval) => hasOverlap(interval, occupied));
}

function describeOutsideHours(columns: CalendarColumn[], occupied: Interval, timeZone: string): string | null {
  const isOverlapping = (interval: Interval): boolean => hasOverlap(interval, occupied);
  if (columns[0]?.isClosed) return "Closed on this day";
  if (columns.flatMap((column) => column.timeOff.map(parseInterval)).some(isOverlapping)) return "Overlaps time off";

  const breakInterval = columns.flatMap((column) => column.breaks.map(parseInterval)).find(isOverlapping);
  if (breakInterval) return `Overlaps the ${formatTime(breakInterval.startMs, timeZone)} break`;

  const shift = mergeIntervals(columns.flatMap((column) => column.shifts.map(parseInterval))).find(isOverlapping);
  if (!shift || occupied.startMs < shift.startMs) return "Outside working hours";
  return occupied.endMs > shift.endMs ? `The shift ends at ${formatTime(shift.endMs, timeZone)}` : null;
}

/**
 * Explains why `occupied` is not free, or returns null. `columns` are one staff member's, from the date on which
 * `occupied` starts. The server makes the binding check.
 */
export function describeSlotConflict(
  columns: CalendarColumn[],
  occupied: Interval,
  timeZone: string,
): SlotConflict | null {
  const booking = findOverlappingBooking(columns, occupied);
  if (booking) {
    const verb = booking.startMs > occupied.startMs ? "Runs into" : "Overlaps";
    return { code: "slot_taken", reason: `${verb} the ${formatTime(booking.startMs, timeZone)} booking` };
  }
  const reason = describeOutsideHours(columns, occupied, timeZone);
  return reason ? { code: "outside_hours", reason } : null;
}
