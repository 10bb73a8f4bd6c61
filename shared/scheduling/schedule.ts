import { millisecondsInMinute } from "date-fns/constants";
import type { BookingStatus } from "@/shared/schemas/booking";
import type { AutoBreakRule, Shift, ShiftOverride } from "@/shared/schemas/hours";
import type { Interval } from "./interval";
import type { LocalDate } from "./local-date";

/** Everything that determines when one staff member works. */
export interface WorkSchedule {
  staffId: string;
  timeZone: string;
  shifts: Shift[];
  shiftOverrides: ShiftOverride[];
  timeOff: Interval[];
  closedDates: LocalDate[];
}

/** The time that a booking occupies: `endMs` includes its buffer. */
export interface ScheduledBooking extends Interval {
  status: Exclude<BookingStatus, "cancelled">;
}

/** One staff member's working time and the bookings in it. */
export interface StaffSchedule extends WorkSchedule {
  autoBreakRule: AutoBreakRule | null;
  bookings: ScheduledBooking[];
}

export interface BookingLength {
  durationMin: number;
  bufferMin: number;
}

export function getOccupiedInterval(startMs: number, { durationMin, bufferMin }: BookingLength): Interval {
  return { startMs, endMs: startMs + (durationMin + bufferMin) * millisecondsInMinute };
}
