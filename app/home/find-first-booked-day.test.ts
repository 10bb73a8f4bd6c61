import { expect, it } from "vitest";
import { buildCalendarBooking, buildColumn } from "@/dev/testing/build-calendar";
import { TEST_NOW } from "@/dev/testing/test-time";
import { findFirstBookedDay } from "./find-first-booked-day";

const NOW_MS = Date.parse(TEST_NOW);
const WEDNESDAY_BOOKING = buildCalendarBooking("2027-03-10 09:00", 30);
const THURSDAY_BOOKING = buildCalendarBooking("2027-03-11 09:00", 30);

it("returns only the first date that has bookings", () => {
  const columns = [
    buildColumn({ date: "2027-03-09" }),
    buildColumn({ date: "2027-03-10", bookings: [WEDNESDAY_BOOKING] }),
    buildColumn({ date: "2027-03-11", bookings: [THURSDAY_BOOKING] }),
  ];

  expect(findFirstBookedDay(columns, NOW_MS)).toEqual({ date: "2027-03-10", bookings: [WEDNESDAY_BOOKING] });
});

it("returns undefined if no date has bookings", () => {
  expect(findFirstBookedDay([buildColumn({ date: "2027-03-09" })], NOW_MS)).toBeUndefined();
});
