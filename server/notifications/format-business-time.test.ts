import { expect, it } from "vitest";
import { formatDateTime, formatTimeZone } from "./format-business-time";

it.each([
  { timeZone: "Europe/Berlin", country: "DE", expected: "Mon, 8 Mar at 21:00" },
  { timeZone: "America/Los_Angeles", country: "US", expected: "Mon, Mar 8 at 12:00 PM" },
  { timeZone: "Pacific/Auckland", country: "NZ", expected: "Tue, 9 Mar at 9:00 AM" },
  { timeZone: "Asia/Tokyo", country: "JP", expected: "Tue, Mar 9 at 05:00" },
])("formats an instant with the zone $timeZone and the conventions of $country", ({ expected, ...region }) => {
  expect(formatDateTime("2027-03-08T20:00:00.000Z", region)).toBe(expected);
});

it("names a time zone after its city", () => {
  expect(formatTimeZone({ timeZone: "America/Argentina/Buenos_Aires", country: "AR" })).toBe("Buenos Aires time");
});
