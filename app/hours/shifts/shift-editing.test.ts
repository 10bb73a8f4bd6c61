import { describe, expect, it } from "vitest";
import { buildShift } from "@/dev/testing/fixtures";
import {
  changeRangeStart,
  replaceWeekdayShifts,
  suggestBreak,
  suggestDayShifts,
  suggestShift,
  sumWorkingMin,
} from "./shift-editing";

const MONDAY_SHIFT = { ...buildShift("08:00-12:00"), weekday: 1 };
const FRIDAY_SHIFT = { ...buildShift("14:00-20:00"), weekday: 5 };

describe("sumWorkingMin", () => {
  it("subtracts breaks", () => {
    expect(sumWorkingMin([buildShift("09:00-12:00", ["10:00-10:30"]), buildShift("23:00-24:00")])).toBe(210);
  });

  it("ignores the invalid parts of a draft", () => {
    expect(sumWorkingMin([buildShift("09:00-10:00", ["13:00-14:00"]), buildShift("17:00-15:00")])).toBe(60);
  });
});

describe("replaceWeekdayShifts", () => {
  it("replaces the shifts of the given weekdays and keeps the others", () => {
    const shifts = replaceWeekdayShifts([MONDAY_SHIFT, FRIDAY_SHIFT], [2, 1], [buildShift("10:00-11:00")]);

    expect(shifts).toEqual([
      { weekday: 1, start: "10:00", end: "11:00", breaks: [] },
      { weekday: 2, start: "10:00", end: "11:00", breaks: [] },
      FRIDAY_SHIFT,
    ]);
  });
});

describe("suggestDayShifts", () => {
  it("returns the weekday's own shifts", () => {
    expect(suggestDayShifts([MONDAY_SHIFT, FRIDAY_SHIFT], 5)).toEqual([buildShift("14:00-20:00")]);
  });

  it("falls back to the first working day", () => {
    expect(suggestDayShifts([MONDAY_SHIFT, FRIDAY_SHIFT], 6)).toEqual([buildShift("08:00-12:00")]);
  });

  it("falls back to 09:00-17:00 in an empty week", () => {
    expect(suggestDayShifts([], 6)).toEqual([buildShift("09:00-17:00")]);
  });
});

describe("changeRangeStart", () => {
  const lunch = { start: "12:30", end: "13:15" };

  it("keeps the end while it is after the start", () => {
    expect(changeRangeStart(lunch, "12:00")).toEqual({ start: "12:00", end: "13:15" });
  });

  it("keeps the duration when the start passes the end", () => {
    expect(changeRangeStart(lunch, "14:00")).toEqual({ start: "14:00", end: "14:45" });
  });

  it("ends at 24:00 at the latest", () => {
    expect(changeRangeStart(lunch, "23:30")).toEqual({ start: "23:30", end: "24:00" });
  });
});

describe("suggestShift", () => {
  it.each([
    ["09:00-17:00", "18:00-21:00"],
    ["12:00-22:00", "23:00-24:00"],
    ["18:00-24:00", "14:00-17:00"],
    ["02:00-23:30", "00:00-01:00"],
  ])("beside %s suggests %s", (range, expectedRange) => {
    expect(suggestShift([buildShift(range)])).toEqual(buildShift(expectedRange));
  });

  it("returns null for a full day", () => {
    expect(suggestShift([buildShift("00:00-24:00")])).toBeNull();
  });
});

describe("suggestBreak", () => {
  it("suggests 30 minutes in the middle of the shift", () => {
    expect(suggestBreak(buildShift("09:00-17:00"))).toEqual({ start: "12:30", end: "13:00" });
  });

  it("puts a second break in the longest working range", () => {
    expect(suggestBreak(buildShift("09:00-17:00", ["12:30-13:00"]))).toEqual({ start: "14:30", end: "15:00" });
  });

  it("returns null when the break would fill the shift", () => {
    expect(suggestBreak(buildShift("09:00-09:30"))).toBeNull();
  });
});
