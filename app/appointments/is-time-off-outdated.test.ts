import { expect, it } from "vitest";
import { buildInstantRange } from "@/dev/testing/build-calendar";
import { isTimeOffOutdated } from "./is-time-off-outdated";

it.each([
  { title: "that matches the appointment", timeOff: "10:00-10:30", status: "confirmed", expected: false },
  { title: "that extends beyond the appointment", timeOff: "09:30-11:00", status: "confirmed", expected: false },
  { title: "at the appointment's previous time", timeOff: "14:00-14:30", status: "confirmed", expected: true },
  { title: "that covers a part of the appointment", timeOff: "09:45-10:15", status: "confirmed", expected: true },
  { title: "for a cancelled appointment", timeOff: "10:00-10:30", status: "cancelled", expected: true },
] as const)("returns $expected for time off $title", ({ timeOff, status, expected }) => {
  const appointment = { ...buildInstantRange("10:00-10:30"), status };

  expect(isTimeOffOutdated(buildInstantRange(timeOff), appointment)).toBe(expected);
});
