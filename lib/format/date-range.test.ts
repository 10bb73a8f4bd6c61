import { expect, it, vi } from "vitest";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatDateRange } from "./date-range";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: {} }));

it.each([
  ["2027-03-12", "2027-03-12", "Fri, Mar 12"],
  ["2027-04-05", "2027-04-09", "Apr 5 – 9"],
  ["2027-03-29", "2027-04-02", "Mar 29 – Apr 2"],
  ["2028-04-03", "2028-04-07", "Apr 3 – 7, 2028"],
  ["2027-12-24", "2028-01-02", "Dec 24, 2027 – Jan 2, 2028"],
])("formats %s to %s month first as %j", (firstDate, lastDate, expectedLabel) => {
  DEVICE_LOCALE.isDayFirst = false;

  expect(formatDateRange({ firstDate, lastDate }, "2027-03-08")).toBe(expectedLabel);
});

it.each([
  ["2027-03-12", "2027-03-12", "Fri, 12 Mar"],
  ["2027-04-05", "2027-04-09", "5 – 9 Apr"],
  ["2027-03-29", "2027-04-02", "29 Mar – 2 Apr"],
  ["2028-04-03", "2028-04-07", "3 – 7 Apr 2028"],
  ["2027-12-24", "2028-01-02", "24 Dec 2027 – 2 Jan 2028"],
])("formats %s to %s day first as %j", (firstDate, lastDate, expectedLabel) => {
  DEVICE_LOCALE.isDayFirst = true;

  expect(formatDateRange({ firstDate, lastDate }, "2027-03-08")).toBe(expectedLabel);
});
