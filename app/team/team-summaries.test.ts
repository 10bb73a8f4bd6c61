import { expect, it, vi } from "vitest";
import { buildBerlinRange } from "@/dev/testing/hours-fixtures";
import {
  summarizeAbsence,
  summarizeLoad,
  summarizeNames,
  summarizeNextTimeOff,
  summarizeUpcomingBookings,
} from "./team-summaries";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { isDayFirst: false } }));

const TODAY = "2027-03-08";

it.each([
  [["Cut"], "Cut"],
  [["Cut", "Trim"], "Cut, Trim"],
  [["Cut", "Trim", "Perm", "Colour"], "Cut, Trim and 2 more"],
])("summarizes the names %j as %j", (names, expectedSummary) => {
  expect(summarizeNames(names)).toBe(expectedSummary);
});

it.each([
  [{ bookingCount: 5, bookedMin: 330, workingMin: 420 }, ["5 bookings", "5 h 30 min of 7 h"]],
  [{ bookingCount: 0, bookedMin: 0, workingMin: 480 }, ["No bookings", "8 h free"]],
  [{ bookingCount: 1, bookedMin: 0, workingMin: 0 }, ["1 booking outside hours"]],
])("summarizes the load %j as %j", (load, expectedSummary) => {
  expect(summarizeLoad(load)).toEqual(expectedSummary);
});

it("replaces the minutes of a load with its early finish", () => {
  const load = { bookingCount: 2, bookedMin: 90, workingMin: 195 };

  expect(summarizeLoad(load, "12:15 PM")).toEqual(["2 bookings", "Off from 12:15 PM"]);
});

it.each([
  [0, 0, "No upcoming bookings"],
  [3, 0, "3 upcoming bookings"],
  [3, 2, "2 bookings outside hours"],
])(
  "summarizes %i upcoming bookings, %i of them outside hours, as %j",
  (totalCount, outsideHoursCount, expectedSummary) => {
    expect(summarizeUpcomingBookings(totalCount, outsideHoursCount)).toBe(expectedSummary);
  },
);

it("names the next time off, not the one that has started", () => {
  const timeOff = [
    buildBerlinRange("2027-03-08 12:00", "2027-03-09 24:00"),
    buildBerlinRange("2027-04-19 00:00", "2027-04-23 24:00"),
  ];

  expect(summarizeNextTimeOff(timeOff, "Europe/Berlin", TODAY)).toBe("Time off: Apr 19 – 23");
});

it.each([
  ["2027-03-09", "Back tomorrow"],
  ["2027-03-14", "Back on Sunday"],
  ["2027-03-15", "Back on Mon, Mar 15"],
  [null, "No hours in the coming weeks"],
])("summarizes the next working date %j as %j", (date, expectedSummary) => {
  expect(summarizeAbsence(date, TODAY)).toBe(expectedSummary);
});
