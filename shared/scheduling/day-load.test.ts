import { describe, expect, it } from "vitest";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { findEarlyFinishMs, getDayLoad } from "./day-load";

function buildRange(range: string) {
  return {
    startAt: parseBerlinTime(`2027-03-09 ${range.slice(0, 5)}`),
    endAt: parseBerlinTime(`2027-03-09 ${range.slice(6)}`),
  };
}

function buildBooking(range: string, bufferMin = 0) {
  return { ...buildRange(range), bufferMin };
}

function buildColumn(overrides: object = {}) {
  return { shifts: [buildRange("09:00-17:00")], breaks: [], timeOff: [], bookings: [], ...overrides };
}

describe("getDayLoad", () => {
  it("counts buffers as booked time", () => {
    const column = buildColumn({ bookings: [buildBooking("09:00-09:30", 10), buildBooking("11:00-12:00")] });

    expect(getDayLoad(column)).toEqual({ bookingCount: 2, bookedMin: 100, workingMin: 480 });
  });

  it("subtracts an overlapping break and time off once", () => {
    const column = buildColumn({
      breaks: [{ ...buildRange("12:00-13:00"), isAutomatic: false }],
      timeOff: [buildRange("12:30-24:00")],
    });

    expect(getDayLoad(column).workingMin).toBe(180);
  });

  it("does not subtract auto-breaks", () => {
    const column = buildColumn({ breaks: [{ ...buildRange("12:00-12:15"), isAutomatic: true }] });

    expect(getDayLoad(column).workingMin).toBe(480);
  });

  it("counts only the part of a booking that is inside working time", () => {
    const column = buildColumn({ bookings: [buildBooking("16:30-18:00")] });

    expect(getDayLoad(column).bookedMin).toBe(30);
  });

  it("counts the time of overlapping bookings once", () => {
    const column = buildColumn({ bookings: [buildBooking("09:00-10:00"), buildBooking("09:15-10:15")] });

    expect(getDayLoad(column).bookedMin).toBe(75);
  });
});

describe("findEarlyFinishMs", () => {
  it("returns the start of time off that lasts until the end of the shift", () => {
    const column = buildColumn({ timeOff: [buildRange("12:15-17:00")] });

    expect(findEarlyFinishMs(column)).toBe(Date.parse("2027-03-09T11:15:00Z"));
  });

  it.each(["12:15-16:00", "00:00-24:00", "18:00-20:00"])("returns undefined for time off %s", (range) => {
    expect(findEarlyFinishMs(buildColumn({ timeOff: [buildRange(range)] }))).toBeUndefined();
  });
});
