import { describe, expect, it } from "vitest";
import { buildCalendarBooking, buildColumn, buildGridMetrics } from "@/dev/testing/build-calendar";
import { computeBookingLayouts } from "./compute-booking-layouts";

function computeLayouts(bookings) {
  return computeBookingLayouts(buildColumn({ bookings }), buildGridMetrics());
}

describe("computeBookingLayouts", () => {
  it("draws the buffer after the booking", () => {
    const layouts = computeLayouts([buildCalendarBooking("2027-03-09 09:00", 30, { bufferMin: 10 })]);

    expect(layouts).toMatchObject([{ top: 540, height: 30, occupiedHeight: 40 }]);
  });

  it("gives consecutive bookings the full width", () => {
    const layouts = computeLayouts(["09:00", "09:15"].map((time) => buildCalendarBooking(`2027-03-09 ${time}`, 15)));

    expect(layouts.map(({ width }) => width)).toEqual([100, 100]);
  });

  it("gives a five-minute booking the minimum height", () => {
    expect(computeLayouts([buildCalendarBooking("2027-03-09 09:00", 5)])).toMatchObject([{ height: 15 }]);
  });

  it("alternates short bookings that would cover each other", () => {
    const times = ["09:00", "09:10", "09:20"];

    const layouts = computeLayouts(times.map((time) => buildCalendarBooking(`2027-03-09 ${time}`, 5)));

    expect(layouts.map(({ left }) => left)).toEqual([0, 50, 0]);
  });

  it("puts a new booking beside the no-show that it replaces", () => {
    const layouts = computeLayouts([
      buildCalendarBooking("2027-03-09 09:00", 60, { status: "no_show" }),
      buildCalendarBooking("2027-03-09 09:15", 30),
    ]);

    expect(layouts).toMatchObject([
      { left: 0, width: 50 },
      { left: 50, width: 50 },
    ]);
  });

  it("leaves room to tap beside a no-show", () => {
    const layouts = computeLayouts([buildCalendarBooking("2027-03-09 09:00", 60, { status: "no_show" })]);

    expect(layouts).toMatchObject([{ width: 76 }]);
  });

  it("clips bookings across midnight to the date", () => {
    const layouts = computeLayouts(["08", "09"].map((day) => buildCalendarBooking(`2027-03-${day} 23:40`, 60)));

    expect(layouts).toMatchObject([
      { top: 0, height: 40, startsOnEarlierDate: true },
      { top: 1420, height: 20, startsOnEarlierDate: false },
    ]);
  });

  it("draws only the buffer of a booking that ended at midnight", () => {
    const layouts = computeLayouts([buildCalendarBooking("2027-03-08 23:30", 30, { bufferMin: 10 })]);

    expect(layouts).toMatchObject([{ top: 0, height: 0, occupiedHeight: 10 }]);
  });
});
