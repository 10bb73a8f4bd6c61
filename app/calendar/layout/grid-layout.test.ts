import { describe, expect, it } from "vitest";
import {
  buildCalendarBooking,
  buildColumn,
  buildGridMetrics,
  buildInstantRange,
  STAFF_MEMBER,
} from "@/dev/testing/build-calendar";
import { TEST_NOW, TEST_TIME_ZONE } from "@/dev/testing/test-time";
import { getInitialScrollY } from "./get-initial-scroll-y";
import { listGridColumns, listShownStaff, summarizeColumn } from "./grid-columns";
import { computeGridMetrics } from "./grid-metrics";

describe("computeGridMetrics", () => {
  it.each([
    { mode: "day", screenWidth: 390, columnCount: 3, expectedCount: 3 },
    { mode: "day", screenWidth: 390, columnCount: 20, expectedCount: 3.15 },
    { mode: "day", screenWidth: 1024, columnCount: 20, expectedCount: 7.15 },
    { mode: "week", screenWidth: 320, columnCount: 7, expectedCount: 7 },
  ] as const)("shows $expectedCount of $columnCount $mode columns at width $screenWidth", (options) => {
    const metrics = computeGridMetrics({ ...options, timeZone: TEST_TIME_ZONE, slotStepMin: 15, systemFontScale: 1 });

    expect(metrics.viewportWidth / metrics.columnWidth).toBeCloseTo(options.expectedCount);
  });
});

describe("listShownStaff", () => {
  const receptionist = { ...STAFF_MEMBER, id: "receptionist", bookable: false };

  it("omits a person who takes no bookings", () => {
    expect(listShownStaff([STAFF_MEMBER, receptionist], [])).toEqual([STAFF_MEMBER]);
  });

  it("keeps that person while they have a booking", () => {
    const column = buildColumn({ staffId: receptionist.id, bookings: [buildCalendarBooking("2027-03-09 09:00", 30)] });

    expect(listShownStaff([STAFF_MEMBER, receptionist], [column])).toEqual([STAFF_MEMBER, receptionist]);
  });

  it("keeps that person if nobody else is shown", () => {
    expect(listShownStaff([receptionist], [])).toEqual([receptionist]);
  });
});

describe("summarizeColumn", () => {
  it.each([
    ["Free", {}],
    ["Day off", { shifts: [] }],
    ["Closed", { shifts: [], isClosed: true }],
    ["Time off", { timeOff: [{ ...buildInstantRange("00:00-24:00"), id: "1", reason: null }] }],
    ["1 booked", { bookings: [buildCalendarBooking("2027-03-09 09:00", 30)] }],
  ])("returns %s", (expectedSummary, overrides) => {
    expect(summarizeColumn(buildColumn(overrides))).toBe(expectedSummary);
  });
});

describe("getInitialScrollY", () => {
  it.each([
    ["90 minutes before the current time today", "2027-03-08", 530],
    ["15 minutes before the first shift on another date", "2027-03-09", 525],
  ])("opens %s", (_title, date, expectedY) => {
    const columns = listGridColumns([date], [STAFF_MEMBER], [buildColumn({ date })]);

    expect(getInitialScrollY(columns, Date.parse(TEST_NOW), buildGridMetrics())).toBe(expectedY);
  });

  it("opens at the first shift today if work has not started", () => {
    const columns = listGridColumns(["2027-03-09"], [STAFF_MEMBER], [buildColumn()]);

    expect(getInitialScrollY(columns, Date.parse("2027-03-09T06:00+01:00"), buildGridMetrics())).toBe(525);
  });
});
