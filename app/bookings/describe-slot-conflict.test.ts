import { describe, expect, it, vi } from "vitest";
import { buildColumn, buildInstantRange } from "@/dev/testing/build-calendar";
import { TEST_TIME_ZONE } from "@/dev/testing/test-time";
import { parseInterval } from "@/shared/scheduling/interval";
import { describeSlotConflict } from "./describe-slot-conflict";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { is24HourClock: true } }));

function getReason(range: string, columnOverrides = {}) {
  const column = buildColumn({ shifts: [buildInstantRange("09:00-17:00")], ...columnOverrides });
  return describeSlotConflict([column], parseInterval(buildInstantRange(range)), TEST_TIME_ZONE)?.reason;
}

describe("describeSlotConflict", () => {
  const booking = { ...buildInstantRange("11:00-11:30"), bufferMin: 10, status: "confirmed" };

  it.each([
    ["10:30-11:00", undefined],
    ["10:30-11:05", "Runs into the 11:00 booking"],
    ["11:35-12:00", "Overlaps the 11:00 booking"],
    ["11:40-12:00", undefined],
  ])("describes %s beside a booking that occupies 11:00-11:40 as %s", (range, expected) => {
    expect(getReason(range, { bookings: [booking] })).toBe(expected);
  });

  it("ignores a no-show", () => {
    expect(getReason("11:00-11:30", { bookings: [{ ...booking, status: "no_show" }] })).toBeUndefined();
  });

  it.each([
    ["08:45-09:15", "Outside working hours"],
    ["16:30-17:00", undefined],
    ["16:45-17:15", "The shift ends at 17:00"],
    ["17:00-17:30", "Outside working hours"],
  ])("describes %s with a shift of 09:00-17:00 as %s", (range, expected) => {
    expect(getReason(range)).toBe(expected);
  });

  it("joins shifts that touch", () => {
    expect(
      getReason("11:45-12:15", { shifts: [buildInstantRange("09:00-12:00"), buildInstantRange("12:00-17:00")] }),
    ).toBeUndefined();
  });

  it("names the start of a break", () => {
    expect(getReason("11:45-12:15", { breaks: [buildInstantRange("12:00-12:30")] })).toBe("Overlaps the 12:00 break");
  });

  it("reports time off", () => {
    expect(getReason("11:45-12:15", { timeOff: [buildInstantRange("12:00-17:00")] })).toBe("Overlaps time off");
  });

  it("reports a closed date", () => {
    expect(getReason("11:45-12:15", { isClosed: true, shifts: [] })).toBe("Closed on this day");
  });
});
