import { describe, expect, it } from "vitest";
import {
  buildCalendarBooking,
  buildColumn,
  buildGridMetrics,
  buildInstantRange,
  STAFF_MEMBER,
} from "@/dev/testing/build-calendar";
import { toMinuteOfDay } from "@/shared/scheduling/local-time";
import { resolveDropTarget } from "./resolve-drop-target";

describe("resolveDropTarget", () => {
  const metrics = buildGridMetrics();
  const booking = buildCalendarBooking("2027-03-09 09:00", 30, { bufferMin: 10 });
  const data = buildColumn({
    shifts: [buildInstantRange("09:00-24:00")],
    breaks: [{ ...buildInstantRange("13:00-14:00"), isAutomatic: false }],
    bookings: [
      booking,
      buildCalendarBooking("2027-03-09 11:00", 30, { bufferMin: 10 }),
      buildCalendarBooking("2027-03-09 15:00", 30, { status: "no_show" }),
    ],
  });
  const column = { key: "column", date: data.date, staffMember: STAFF_MEMBER, data };

  it("keeps the booking's length", () => {
    expect(resolveDropTarget(booking, column, 600, metrics)).toMatchObject(buildInstantRange("10:00-10:30"));
  });

  it.each([
    ["overlaps only itself", "09:15", null],
    ["runs into another booking with its buffer", "10:30", "slot_taken"],
    ["starts in another booking's buffer", "11:30", "slot_taken"],
    ["covers a no-show", "15:00", null],
    ["starts before the shift", "08:45", "outside_hours"],
    ["runs into a break", "12:30", "outside_hours"],
    ["continues into a date that is not loaded", "23:45", null],
  ])("finds, for a booking that %s at %s, the conflict %s", (_title, time, expectedConflict) => {
    expect(resolveDropTarget(booking, column, toMinuteOfDay(time), metrics).conflict).toBe(expectedConflict);
  });
});
