import { expect, it, vi } from "vitest";
import { buildBerlinRange } from "@/dev/testing/hours-fixtures";
import { describeTimeOff } from "./describe-time-off";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { firstWeekday: 1, is24HourClock: false } }));

it.each([
  ["2027-03-09 00:00", "2027-03-09 24:00", "All day"],
  ["2027-03-09 00:00", "2027-03-11 24:00", "3 days"],
  ["2027-03-09 09:00", "2027-03-09 11:00", "9 – 11 AM"],
  ["2027-03-09 10:30", "2027-03-11 10:00", "From 10:30 AM until 10 AM on the last day"],
])("describes %s to %s as %j", (start, end, expectedSubtitle) => {
  const timeOff = { ...buildBerlinRange(start, end), id: "time-off-1", staffId: "ana", reason: null };

  expect(describeTimeOff(timeOff, "Europe/Berlin", "2027-03-08").subtitle).toBe(expectedSubtitle);
});
