import { hasOverlap } from "@/shared/scheduling/interval";
import { parseOccupiedInterval } from "@/shared/scheduling/parse-occupied-interval";
import { getDayInterval } from "@/shared/scheduling/time-zone";
import type { Booking } from "@/shared/schemas/booking";
import type { Calendar, CalendarColumn } from "@/shared/schemas/calendar";

function applyBookingToColumn(column: CalendarColumn, booking: Booking, timeZone: string): CalendarColumn {
  const otherBookings = column.bookings.filter(({ id }) => id !== booking.id);
  const belongsToColumn =
    booking.status !== "cancelled" &&
    booking.staffId === column.staffId &&
    hasOverlap(parseOccupiedInterval(booking), getDayInterval(column.date, timeZone));
  if (!belongsToColumn) {
    return otherBookings.length === column.bookings.length ? column : { ...column, bookings: otherBookings };
  }
  const bookings = [...otherBookings, booking].sort(
    (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
  );
  return { ...column, bookings };
}

/** Returns `calendar` with `booking` added, moved or removed. Whatever is unaffected keeps its identity. */
export function applyBooking<Source extends Calendar>(calendar: Source, booking: Booking): Source {
  const columns = calendar.columns.map((column) => applyBookingToColumn(column, booking, calendar.timeZone));
  return columns.every((column, index) => column === calendar.columns[index]) ? calendar : { ...calendar, columns };
}
