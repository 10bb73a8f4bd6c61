import type { Booking } from "@/shared/schemas/booking";
import type { BookingBatch } from "@/shared/schemas/reassignment";

export function toBookingBatch(bookings: Booking[]): BookingBatch {
  return { bookings: bookings.map(({ id, version }) => ({ id, version })) };
}
