import { describe, expect, it } from "vitest";
import {
  buildCalendarBooking,
  buildColumn,
  buildGridMetrics,
  buildInstantRange,
  STAFF_MEMBER,
} from "@/dev/testing/build-calendar";
import { toMinuteOfDay } from "@/shared/scheduling/local-time";
import { getEdgeScrollSpeed, snapToGrid } from "./drag-geometry";
import { resolveDropTarget } from "./resolve-drop-target";

const metrics = buildGridMetrics();

describe("snapToGrid", () => {
  it.each([
    ["snaps to the nearest step", 28, 50, { columnIndex: 0, top: 615 }],
    ["keeps a time that is off the grid when only the column changes", 5, 150, { columnIndex: 1, top: 580 }],
    ["stops at the first slot and column", -900, -40, { columnIndex: 0, top: 0 }],
    ["stops at the last slot and column", 2000, 900, { columnIndex: 2, top: 1425 }],
  ])("%s", (_title, deltaY, pointerX, expectedPosition) => {
    expect(snapToGrid({ originTop: 580, deltaY, pointerX }, 1440, metrics)).toEqual(expectedPosition);
  });
});

describe("getEdgeScrollSpeed", () => {
  it.each([
    ["is zero in the middle", 300, 100, 0],
    ["rises towards the end", 570, 100, 0.275],
    ["is capped beyond the start", -50, -100, -0.55],
    ["is zero for a booking that was only picked up near an edge", 590, 3, 0],
  ])("%s", (_title, position, translation, expectedSpeed) => {
    expect(getEdgeScrollSpeed(position, translation, 600)).toBeCloseTo(expectedSpeed);
  });
});

describe("resolveDropTarget", () => {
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
