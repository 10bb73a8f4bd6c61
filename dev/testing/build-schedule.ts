import { listAvailability, type SlotOptions } from "@/shared/scheduling/availability";
import type { Interval } from "@/shared/scheduling/interval";
import { buildDateRange, type LocalDate } from "@/shared/scheduling/local-date";
import {
  getOccupiedInterval,
  type BookingLength,
  type ScheduledBooking,
  type StaffSchedule,
} from "@/shared/scheduling/schedule";
import { buildShift } from "./fixtures";
import { formatSlotTimes, parseBerlinTime, TEST_TIME_ZONE } from "./test-time";

/** A Tuesday. */
export const TEST_DATE = "2027-03-09";

export const CUT: BookingLength = { durationMin: 30, bufferMin: 10 };
export const TRIM: BookingLength = { durationMin: 30, bufferMin: 0 };
export const MASSAGE: BookingLength = { durationMin: 60, bufferMin: 0 };

/** Builds a Berlin schedule with the same shift, 09:00–12:00 by default, on every weekday. */
export function buildSchedule({
  shift = "09:00-12:00",
  breaks,
  ...overrides
}: Partial<StaffSchedule> & { shift?: string; breaks?: string[] } = {}): StaffSchedule {
  return {
    staffId: "ana",
    timeZone: TEST_TIME_ZONE,
    shifts: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ ...buildShift(shift, breaks), weekday })),
    shiftOverrides: [],
    closedDates: [],
    timeOff: [],
    autoBreakRule: null,
    bookings: [],
    ...overrides,
  };
}

/** Builds an interval from two Berlin times such as `2027-03-09 09:00`. */
export function buildInterval(start: string, end: string): Interval {
  return { startMs: Date.parse(parseBerlinTime(start)), endMs: Date.parse(parseBerlinTime(end)) };
}

/** Builds a booking at `time` on `TEST_DATE`. */
export function buildBooking(
  time: string,
  length: BookingLength,
  status: ScheduledBooking["status"] = "confirmed",
): ScheduledBooking {
  return { ...getOccupiedInterval(Date.parse(parseBerlinTime(`${TEST_DATE} ${time}`)), length), status };
}

/** Defaults to a step of 15 minutes and an unlimited booking window. */
export function buildSlotOptions(options: BookingLength & Partial<SlotOptions>): SlotOptions {
  return { slotStepMin: 15, bookingWindow: { earliestStartMs: 0, lastDate: "2099-12-31" }, ...options };
}

export function listSlotTimes(
  schedule: StaffSchedule,
  options: BookingLength & Partial<SlotOptions>,
  date: LocalDate = TEST_DATE,
): string[] {
  const days = listAvailability([schedule], buildDateRange(date, 1), buildSlotOptions(options));
  return formatSlotTimes(days.flatMap(({ slots }) => slots));
}
