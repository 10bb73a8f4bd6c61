import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { BookingRow } from "@/drizzle/schema";
import type { Interval } from "@/shared/scheduling/interval";
import type { BookingLength } from "@/shared/scheduling/schedule";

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
