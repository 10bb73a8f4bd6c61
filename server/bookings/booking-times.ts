import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { BookingRow } from "@/drizzle/schema";
import type { Interval } from "@/shared/scheduling/interval";
import type { DateRange } from "@/shared/scheduling/local-date";
import type { BookingLength } from "@/shared/scheduling/schedule";
import { getIntervalDateRange } from "@/shared/scheduling/time-zone";

export type BookingTimes = Pick<BookingRow, "startAt" | "endAt" | "occupiedUntil" | "bufferMin">;

export function buildBookingTimes(startAt: Date, { durationMin, bufferMin }: BookingLength): BookingTimes {
  const endAt = addMinutes(startAt, durationMin);
  return { startAt, endAt, occupiedUntil: addMinutes(endAt, bufferMin), bufferMin };
}

export function getBookingLength({ startAt, endAt, bufferMin }: BookingTimes): BookingLength {
  return { durationMin: differenceInMinutes(endAt, startAt), bufferMin };
}

export function toOccupiedInterval({ startAt, occupiedUntil }: BookingTimes): Interval {
  return { startMs: startAt.getTime(), endMs: occupiedUntil.getTime() };
}

/** Returns the local dates from the first start to the last end of `bookings`, which must not be empty. */
export function getOccupiedDateRange(bookings: BookingTimes[], timeZone: string): DateRange {
  const span = bookings.map(toOccupiedInterval).reduce((first, second) => ({
    startMs: Math.min(first.startMs, second.startMs),
    endMs: Math.max(first.endMs, second.endMs),
  }));
  return getIntervalDateRange(span, timeZone);
}
