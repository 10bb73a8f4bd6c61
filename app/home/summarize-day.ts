import { getDayLoad } from "@/shared/scheduling/day-load";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Booking } from "@/shared/schemas/booking";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import { sumField } from "@/shared/sum-field";

export interface DaySummary {
  /** Counts the bookings that start on the date, as reports do. */
  bookingCount: number;
  /** The price of those bookings, without no-shows. */
  expectedMinor: number;
  bookedMin: number;
  workingMin: number;
  isClosed: boolean;
  remainingBookings: Booking[];
  /** The next booking to start or, if there is none, one that is in progress. */
  nextBooking: Booking | undefined;
}

/** Returns the confirmed bookings that have not ended at `nowMs`, earliest first. */
export function listRemainingBookings(columns: CalendarColumn[], nowMs: number): Booking[] {
  return columns
    .flatMap(({ bookings }) => bookings)
    .filter(({ status, endAt }) => status === "confirmed" && Date.parse(endAt) > nowMs)
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

/** `columns` belong to one date. */
export function summarizeDay(columns: CalendarColumn[], nowMs: number, timeZone: string): DaySummary {
  const loads = columns.map(getDayLoad);
  const startingBookings = columns.flatMap(({ bookings, date }) =>
    bookings.filter(({ startAt }) => toLocalDate(Date.parse(startAt), timeZone) === date),
  );
  const billableBookings = startingBookings.filter(({ status }) => status !== "no_show");
  const remainingBookings = listRemainingBookings(columns, nowMs);

  return {
    bookingCount: startingBookings.length,
    expectedMinor: sumField(billableBookings, "priceMinor"),
    bookedMin: sumField(loads, "bookedMin"),
    workingMin: sumField(loads, "workingMin"),
    isClosed: columns.some(({ isClosed }) => isClosed),
    remainingBookings,
    nextBooking: remainingBookings.find(({ startAt }) => Date.parse(startAt) >= nowMs) ?? remainingBookings[0],
  };
}
