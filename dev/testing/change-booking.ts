import type { Booking } from "@/shared/schemas/booking";
import type { UpdateBookingInput } from "@/shared/schemas/booking-input";
import { readBody, type TestUser } from "./fixtures";
import { parseBerlinTime } from "./test-time";

export function updateBooking(user: TestUser, booking: Booking, input: Partial<UpdateBookingInput>): Promise<Booking> {
  return readBody(user.api.patch(`/bookings/${booking.id}`).send({ version: booking.version, ...input }));
}

export function moveBooking(user: TestUser, booking: Booking, berlinTime: string): Promise<Booking> {
  return updateBooking(user, booking, { startAt: parseBerlinTime(berlinTime) });
}

export function cancelBooking(user: TestUser, booking: Booking): Promise<Booking> {
  return readBody(user.api.post(`/bookings/${booking.id}/cancel`).send({ version: booking.version }));
}
