import { millisecondsInMinute } from "date-fns/constants";
import type { Booking } from "@/shared/schemas/booking";
import type { Interval } from "./interval";

/** Returns the time that a booking from the API occupies, including its buffer. */
export function parseOccupiedInterval(booking: Pick<Booking, "startAt" | "endAt" | "bufferMin">): Interval {
  return {
    startMs: Date.parse(booking.startAt),
    endMs: Date.parse(booking.endAt) + booking.bufferMin * millisecondsInMinute,
  };
}
