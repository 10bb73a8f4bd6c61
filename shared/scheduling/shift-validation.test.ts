import { describe, expect, it } from "vitest";
import { buildShift } from "@/dev/testing/fixtures";
import { findShiftError } from "./shift-validation";

const NINE_RANGES = Array.from({ length: 9 }, (_, index) => `1${index}:00-1${index}:30`);

describe("findShiftError", () => {
  it.each([
    ["a day without shifts", []],
    ["a shift from 00:00 to 24:00", [buildShift("00:00-24:00")]],
    ["shifts that touch", [buildShift("12:00-15:00"), buildShift("09:00-12:00")]],
    ["breaks at both ends of their shift", [buildShift("09:00-12:00", ["09:00-09:15", "11:45-12:00"])]],
    ["breaks that touch", [buildShift("09:00-12:00", ["10:00-10:15", "10:15-10:30"])]],
  ])("accepts %s", (_description, shifts) => {
    expect(findShiftError(shifts)).toBeNull();
  });

  it.each([
    ["a shift that ends before it starts", [buildShift("22:00-02:00")], "a shift must end after it starts"],
    ["a shift of zero length", [buildShift("09:00-09:00")], "a shift must end after it starts"],
    ["overlapping shifts", [buildShift("11:00-14:00"), buildShift("09:00-12:00")], "two shifts overlap"],
    ["a shift inside another", [buildShift("09:00-17:00"), buildShift("10:00-11:00")], "two shifts overlap"],
    ["a break of zero length", [buildShift("09:00-12:00", ["10:00-10:00"])], "a break must end after it starts"],
    ["a break that starts too early", [buildShift("09:00-12:00", ["08:45-09:15"])], "a break is outside its shift"],
    ["a break that ends too late", [buildShift("09:00-12:00", ["11:45-12:15"])], "a break is outside its shift"],
    ["overlapping breaks", [buildShift("09:00-12:00", ["10:00-10:30", "10:15-10:45"])], "two breaks overlap"],
    ["nine shifts", NINE_RANGES.map((range) => buildShift(range)), "there can be at most 8 shifts"],
    ["nine breaks", [buildShift("09:00-20:00", NINE_RANGES)], "a shift can have at most 8 breaks"],
  ])("refuses %s", (_description, shifts, expectedError) => {
    expect(findShiftError(shifts)).toBe(expectedError);
  });
});
