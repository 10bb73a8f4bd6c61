import type { CalendarColumn } from "@/shared/schemas/calendar";
import { mergeIntervals, parseInterval, subtractIntervals, sumMinutes } from "./interval";
import { parseOccupiedInterval } from "./parse-occupied-interval";

/** How busy one staff member is on one date. */
export interface DayLoad {
  bookingCount: number;
  /** The part of `workingMin` that bookings and their buffers occupy. */
  bookedMin: number;
  /** The shifts without planned breaks and time off. Auto-breaks depend on the bookings, so they do not reduce it. */
  workingMin: number;
}

export function getDayLoad({ shifts, breaks, timeOff, bookings }: CalendarColumn): DayLoad {
  const absences = [...breaks.filter(({ isAutomatic }) => !isAutomatic), ...timeOff].map(parseInterval);
  const workingIntervals = subtractIntervals(mergeIntervals(shifts.map(parseInterval)), absences);
  const workingMin = sumMinutes(workingIntervals);
  const freeMin = sumMinutes(subtractIntervals(workingIntervals, bookings.map(parseOccupiedInterval)));
  return { bookingCount: bookings.length, bookedMin: workingMin - freeMin, workingMin };
}

/** Returns the instant at which work ends if time off covers the rest of the day's shifts, but not all of them. */
export function findEarlyFinishMs({ shifts, timeOff }: CalendarColumn): number | undefined {
  const shiftIntervals = mergeIntervals(shifts.map(parseInterval));
  const finishMs = subtractIntervals(shiftIntervals, timeOff.map(parseInterval)).at(-1)?.endMs;
  return finishMs === shiftIntervals.at(-1)?.endMs ? undefined : finishMs;
}
