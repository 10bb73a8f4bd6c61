import { describe, expect, it } from "vitest";
import { buildCalendarBooking, buildColumn, buildGridMetrics, STAFF_MEMBER } from "@/dev/testing/build-calendar";
import { TEST_NOW } from "@/dev/testing/test-time";
import { getInitialScrollY } from "./get-initial-scroll-y";
import { listGridColumns } from "./grid-columns";

describe("getInitialScrollY", () => {
  it.each([
    ["90 minutes before the current time today", "2027-03-08", 530],
    ["15 minutes before the first shift on another date", "2027-03-09", 525],
  ])("opens %s", (_title, date, expectedY) => {
    const columns = listGridColumns([date], [STAFF_MEMBER], [buildColumn({ date })]);

    expect(getInitialScrollY(columns, Date.parse(TEST_NOW), buildGridMetrics())).toBe(expectedY);
  });

  it.each([
    ["opens above a booking whose name would be clipped", "08:45", 510],
    ["ignores a booking whose name is above the viewport", "08:30", 530],
  ])("%s", (_title, startTime, expectedY) => {
    const bookings = [buildCalendarBooking(`2027-03-08 ${startTime}`, 60)];
    const columns = listGridColumns(["2027-03-08"], [STAFF_MEMBER], [buildColumn({ date: "2027-03-08", bookings })]);

    expect(getInitialScrollY(columns, Date.parse(TEST_NOW), buildGridMetrics())).toBe(expectedY);
  });

  it("opens at the first shift today if work has not started", () => {
    const columns = listGridColumns(["2027-03-09"], [STAFF_MEMBER], [buildColumn()]);

    expect(getInitialScrollY(columns, Date.parse("2027-03-09T06:00+01:00"), buildGridMetrics())).toBe(525);
  });
});
