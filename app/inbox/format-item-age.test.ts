import { expect, it, vi } from "vitest";
import { parseBerlinTime, TEST_NOW } from "@/dev/testing/test-time";
import { formatItemAge } from "./format-item-age";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { languageTag: "en-US", is24HourClock: false } }));

it.each([
  ["2027-03-08 10:20", "Now"],
  ["2027-03-08 10:16", "4 min"],
  ["2027-03-08 08:30", "1 h"],
  ["2027-03-07 18:42", "6:42 PM"],
])("shows %s as %s on March 8 at 10:20", (berlinTime, expected) => {
  expect(formatItemAge(parseBerlinTime(berlinTime), Date.parse(TEST_NOW), "Europe/Berlin")).toBe(expected);
});
