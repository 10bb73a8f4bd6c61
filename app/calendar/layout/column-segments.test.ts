import { describe, expect, it } from "vitest";
import { buildCalendarBooking, buildColumn, buildInstantRange } from "@/dev/testing/build-calendar";
import { formatSlotTimes, TEST_TIME_ZONE } from "@/dev/testing/test-time";
import { getDrawnTimeOff, listColumnSegments, listVisibleTimeOff } from "./column-segments";

function formatInterval({ startMs, endMs }) {
  return formatSlotTimes([startMs, endMs]).join("-");
}

function listSegmentTimes(column, segmentType) {
  return listColumnSegments(column, TEST_TIME_ZONE)
    .filter(({ type }) => type === segmentType)
    .map(formatInterval);
}

describe("listColumnSegments", () => {
  it("leaves breaks, time off, bookings and buffers out of the free time", () => {
    const column = buildColumn({
      bookings: [buildCalendarBooking("2027-03-09 09:00", 30, { bufferMin: 10 })],
      breaks: [{ ...buildInstantRange("10:00-10:30"), isAutomatic: false }],
      timeOff: [{ ...buildInstantRange("11:00-13:00"), id: "1", reason: null }],
    });

    expect(listSegmentTimes(column, "free")).toEqual(["09:40-10:00", "10:30-11:00"]);
  });

  it("counts the time of a no-show as free", () => {
    const column = buildColumn({ bookings: [buildCalendarBooking("2027-03-09 10:00", 30, { status: "no_show" })] });

    expect(listSegmentTimes(column, "free")).toEqual(["09:00-12:00"]);
  });

  it("marks the time around and between shifts as non-working", () => {
    const column = buildColumn({ shifts: [buildInstantRange("09:00-12:00"), buildInstantRange("14:00-18:00")] });

    expect(listSegmentTimes(column, "nonWorking")).toEqual(["00:00-09:00", "12:00-14:00", "18:00-00:00"]);
  });

  it("ends an auto-break with the shift", () => {
    const column = buildColumn({ breaks: [{ ...buildInstantRange("11:50-12:20"), isAutomatic: true }] });

    expect(listSegmentTimes(column, "autoBreak")).toEqual(["11:50-12:00"]);
  });
});

describe("listVisibleTimeOff", () => {
  const wholeDay = { id: "whole day", reason: null, ...buildInstantRange("00:00-24:00") };
  const afternoon = { id: "afternoon", reason: null, ...buildInstantRange("13:00-17:00") };

  it("omits only whole-day time off on a date without shifts", () => {
    const column = buildColumn({ shifts: [], timeOff: [wholeDay, afternoon] });

    expect(listVisibleTimeOff(column, TEST_TIME_ZONE)).toEqual([afternoon]);
  });

  it("includes whole-day time off on a date with shifts", () => {
    const column = buildColumn({ timeOff: [wholeDay] });

    expect(listVisibleTimeOff(column, TEST_TIME_ZONE)).toEqual([wholeDay]);
  });
});

describe("getDrawnTimeOff", () => {
  it.each([
    ["00:00-24:00", "09:00-12:00"],
    ["10:00-24:00", "10:00-12:00"],
    ["07:00-08:00", "07:00-08:00"],
  ])("draws time off %s as %s", (times, expectedTimes) => {
    const interval = getDrawnTimeOff(buildInstantRange(times), buildColumn(), TEST_TIME_ZONE);

    expect(formatInterval(interval)).toBe(expectedTimes);
  });
});
