import { describe, expect, it } from "vitest";
import { buildGridMetrics } from "@/dev/testing/build-calendar";
import { formatSlotTimes, parseBerlinTime } from "@/dev/testing/test-time";
import { getColumnHeight, getInstantMs, getOffsetY, getSlotStartMs, listHourMarks } from "./timeline";

const dayMetrics = buildGridMetrics();
const weekMetrics = buildGridMetrics({ mode: "week" });

describe("the day view", () => {
  it.each([
    ["2027-03-09", 1440],
    ["2027-03-28", 1380],
    ["2027-10-31", 1500],
  ])("makes %s %i minutes high", (date, expectedHeight) => {
    expect(getColumnHeight(date, dayMetrics)).toBe(expectedHeight);
  });

  it.each([
    ["2027-03-28", ["01:00", "03:00", "04:00", "05:00"]],
    ["2027-10-31", ["01:00", "02:00", "02:00", "03:00"]],
  ])("labels the first hours of %s as %j", (date, expectedTimes) => {
    const marks = listHourMarks(date, dayMetrics).slice(0, 4);

    expect(marks.map(({ time }) => time)).toEqual(expectedTimes);
  });

  it("keeps the marks on full hours after a clock change of 30 minutes", () => {
    const marks = listHourMarks("2027-10-03", buildGridMetrics({ timeZone: "Australia/Lord_Howe" }));

    expect(marks[1]).toEqual({ top: 150, time: "03:00" });
  });

  it("tells the two occurrences of a repeated hour apart", () => {
    const instants = [150, 210].map((y) => new Date(getInstantMs(y, "2027-10-31", dayMetrics)).toISOString());

    expect(instants).toEqual(["2027-10-31T00:30:00.000Z", "2027-10-31T01:30:00.000Z"]);
  });
});

describe.each(["2027-03-27", "2027-03-28", "2027-10-31"])("the week view on %s", (date) => {
  const nineOClockMs = Date.parse(parseBerlinTime(`${date} 09:00`));

  it("draws 09:00 at the offset that all days share", () => {
    expect(getOffsetY(nineOClockMs, date, weekMetrics)).toBe(540);
  });

  it("reads that offset as 09:00", () => {
    expect(getInstantMs(540, date, weekMetrics)).toBe(nineOClockMs);
  });
});

describe("getSlotStartMs", () => {
  const earliestMs = Date.parse(parseBerlinTime("2027-03-09 09:40"));

  it("rounds down to the step", () => {
    expect(formatSlotTimes([getSlotStartMs(628, earliestMs, "2027-03-09", dayMetrics)])).toEqual(["10:15"]);
  });

  it("never starts before the free time", () => {
    expect(formatSlotTimes([getSlotStartMs(582, earliestMs, "2027-03-09", dayMetrics)])).toEqual(["09:40"]);
  });
});
