import { expect, it } from "vitest";
import { describeBookedTime } from "./describe-booked-time";

it.each([
  [{ bookedMin: 150, workingMin: 480, isRemoved: false }, "31% booked · 2 h 30 min of 8 h"],
  [{ bookedMin: 6755, workingMin: 9600, isRemoved: false }, "70% booked · 113 h of 160 h"],
  [{ bookedMin: 40, workingMin: 0, isRemoved: false }, "40 min · no working hours"],
  [{ bookedMin: 40, workingMin: 0, isRemoved: true }, "40 min · no longer on the team"],
])("describes %j as %s", (staffMember, expected) => {
  expect(describeBookedTime(staffMember)).toBe(expected);
});
