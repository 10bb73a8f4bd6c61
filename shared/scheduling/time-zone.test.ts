import { afterEach, expect, it, vi } from "vitest";
import { getDayInterval, toInstantMs, toLocalDate } from "./time-zone";

afterEach(() => vi.unstubAllEnvs());

it.each([
  ["before the clocks go forward", "2027-03-27", "09:00", "Europe/Berlin", "2027-03-27T08:00:00.000Z"],
  ["after the clocks go forward", "2027-03-28", "09:00", "Europe/Berlin", "2027-03-28T07:00:00.000Z"],
  ["that does not exist", "2027-03-28", "02:30", "Europe/Berlin", "2027-03-28T01:30:00.000Z"],
  ["that occurs twice", "2027-10-31", "02:30", "Europe/Berlin", "2027-10-31T00:30:00.000Z"],
  ["that occurs twice west of UTC", "2027-11-07", "01:30", "America/Los_Angeles", "2027-11-07T08:30:00.000Z"],
  ["at a midnight that does not exist", "2027-03-14", "00:00", "America/Havana", "2027-03-14T05:00:00.000Z"],
  ["in a 30-minute gap", "2027-10-03", "02:15", "Australia/Lord_Howe", "2027-10-02T15:45:00.000Z"],
  ["at the end of the day", "2027-03-09", "24:00", "Asia/Kolkata", "2027-03-09T18:30:00.000Z"],
])("converts a local time %s", (_description, date, time, timeZone, expectedInstant) => {
  expect(new Date(toInstantMs(date, time, timeZone)).toISOString()).toBe(expectedInstant);
});

it.each(["UTC", "America/Los_Angeles", "Pacific/Auckland"])(
  "resolves an ambiguous time alike with TZ=%s",
  (processTimeZone) => {
    vi.stubEnv("TZ", processTimeZone);

    expect(new Date(toInstantMs("2027-10-31", "02:30", "Europe/Berlin")).toISOString()).toBe(
      "2027-10-31T00:30:00.000Z",
    );
  },
);

it.each([
  ["2027-03-27", 24],
  ["2027-03-28", 23],
  ["2027-10-31", 25],
])("gives %s in Berlin %i hours", (date, expectedHourCount) => {
  const { startMs, endMs } = getDayInterval(date, "Europe/Berlin");

  expect((endMs - startMs) / 3_600_000).toBe(expectedHourCount);
});

it("returns the local date where it differs from the UTC date", () => {
  expect(toLocalDate(Date.parse("2027-03-08T20:00:00Z"), "Pacific/Auckland")).toBe("2027-03-09");
});
