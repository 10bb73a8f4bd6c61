import { describe, expect, it, vi } from "vitest";
import { parseBerlinTime, TEST_TIME_ZONE } from "@/dev/testing/test-time";
import { formatVisitDate, formatVisitLine } from "./client-labels";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { languageTag: "en-US", is24HourClock: false } }));

const TODAY = "2027-03-08";

it.each([
  ["2027-03-07", "yesterday"],
  ["2027-03-02", "Tuesday"],
  ["2027-03-01", "Mar 1"],
  ["2026-11-20", "Nov 20, 2026"],
  ["2027-03-12", "Fri"],
  ["2027-03-15", "Mar 15"],
])("formatVisitDate formats %s as %s", (date, expected) => {
  expect(formatVisitDate(date, TODAY)).toBe(expected);
});

describe("formatVisitLine", () => {
  const visits = { lastVisitAt: parseBerlinTime("2027-03-05 10:00"), nextVisitAt: parseBerlinTime("2027-03-09 16:00") };

  it("prefers the next visit in a list sorted by name", () => {
    expect(formatVisitLine(visits, "name", TODAY, TEST_TIME_ZONE)).toBe("Next: tomorrow, 4:00 PM");
  });

  it("prefers the last visit in a list sorted by it", () => {
    expect(formatVisitLine(visits, "recent", TODAY, TEST_TIME_ZONE)).toBe("Last visit Friday");
  });

  it("falls back to the last visit if there is no next one", () => {
    expect(formatVisitLine({ ...visits, nextVisitAt: null }, "name", TODAY, TEST_TIME_ZONE)).toBe("Last visit Friday");
  });
});
