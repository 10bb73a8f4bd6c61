import { hasOverlap, parseInterval, subtractIntervals } from "@/shared/scheduling/interval";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import type { InstantRange } from "@/shared/schemas/common";

/**
 * Compares a user's own appointment with their calendar as a staff member. Returns `booked` if a client is booked with
 * them during `appointment`, and `bookable` if a client could still book them.
 */
export function findWorkConflict(appointment: InstantRange, columns: CalendarColumn[]): "booked" | "bookable" | null {
  const interval = parseInterval(appointment);
  const bookings = columns.flatMap((column) => column.bookings).filter(({ status }) => status === "confirmed");
  if (bookings.some((booking) => hasOverlap(parseInterval(booking), interval))) return "booked";

  const bookableIntervals = columns
    .filter(({ isClosed }) => !isClosed)
    .flatMap(({ shifts, breaks, timeOff }) =>
      subtractIntervals(shifts.map(parseInterval), [...breaks, ...timeOff].map(parseInterval)),
    );
  return bookableIntervals.some((bookable) => hasOverlap(bookable, interval)) ? "bookable" : null;
}
