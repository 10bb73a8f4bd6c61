import { expect, it } from "vitest";
import { buildCalendarBooking, buildColumn } from "@/dev/testing/build-calendar";
import { parseBerlinTime, TEST_TIME_ZONE } from "@/dev/testing/test-time";
import type { Booking } from "@/shared/schemas/booking";
import { summarizeDay } from "./summarize-day";

function summarizeDayAt(time: string, ...bookingsPerColumn: Booking[][]) {
  const columns = bookingsPerColumn.map((bookings) => buildColumn({ bookings }));
  return summarizeDay(columns, Date.parse(parseBerlinTime(`2027-03-09 ${time}`)), TEST_TIME_ZONE);
}

const BOOKING_AT_9 = buildCalendarBooking("2027-03-09 09:00", 60);
const BOOKING_AT_10 = buildCalendarBooking("2027-03-09 10:00", 60);
const BOOKING_AT_11 = buildCalendarBooking("2027-03-09 11:00", 60);

it("lists the bookings that have not ended in order of time across staff members", () => {
  expect(summarizeDayAt("10:00", [BOOKING_AT_9, BOOKING_AT_11], [BOOKING_AT_10]).remainingBookings).toEqual([
    BOOKING_AT_10,
    BOOKING_AT_11,
  ]);
});

it("prefers the next booking to one in progress", () => {
  expect(summarizeDayAt("10:20", [BOOKING_AT_10, BOOKING_AT_11]).nextBooking).toBe(BOOKING_AT_11);
});

it("keeps the last booking as the next one until it ends", () => {
  expect(summarizeDayAt("11:59", [BOOKING_AT_10, BOOKING_AT_11]).nextBooking).toBe(BOOKING_AT_11);
});

it("omits a booking in progress that is already completed", () => {
  expect(summarizeDayAt("10:20", [{ ...BOOKING_AT_10, status: "completed" }]).remainingBookings).toEqual([]);
});

it("expects no revenue from a no-show", () => {
  expect(summarizeDayAt("10:20", [{ ...BOOKING_AT_9, status: "no_show" }, BOOKING_AT_10]).expectedMinor).toBe(2500);
});

it("lists but does not count a booking that started the day before", () => {
  const overnightBooking = buildCalendarBooking("2027-03-08 23:30", 60);

  expect(summarizeDayAt("00:10", [overnightBooking])).toMatchObject({
    bookingCount: 0,
    remainingBookings: [overnightBooking],
  });
});
