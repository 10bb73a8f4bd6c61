import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { createUser } from "@/dev/testing/fixtures";
import { getUtcOffsetMin } from "@/shared/scheduling/time-zone";
import { formatLocalTime, formatTime, formatTimeRange, getTimeZoneLabel } from "./time";

afterEach(() => jest.restoreAllMocks());

it.each([
  ["00:00", "12:00 AM"],
  ["12:30", "12:30 PM"],
  ["24:00", "12:00 AM"],
])("formats %s as %s on a 12-hour phone", (time, expectedLabel) => {
  expect(formatLocalTime(time)).toBe(expectedLabel);
});

it("follows a phone's 24-hour setting", () => {
  jest.replaceProperty(DEVICE_LOCALE, "is24HourClock", true);

  expect(formatTimeRange("2027-03-09T13:00:00Z", "2027-03-09T14:30:00Z", "Europe/Berlin")).toBe("14:00 – 15:30");
});

it.each([
  ["Pacific/Auckland", "9:00 AM"],
  ["Asia/Kolkata", "1:30 AM"],
  ["America/St_Johns", "4:30 PM"],
  ["UTC", "8:00 PM"],
])("formats an instant in %s, whatever the phone's zone", (timeZone, expectedLabel) => {
  expect(formatTime("2027-03-08T20:00:00Z", timeZone)).toBe(expectedLabel);
});

it("gives a repeated time a distinct label", () => {
  const labels = ["2027-10-31T00:30:00Z", "2027-10-31T01:30:00Z"].map((instant) =>
    formatTime(instant, "Europe/Berlin"),
  );

  expect(labels).toEqual(["2:30 AM", "2:30 AM (2nd)"]);
});

it.each([
  ["Europe/Paris", null],
  ["America/Los_Angeles", "Los Angeles time"],
])("labels %s as %s on a phone in Berlin", (timeZone, expectedLabel) => {
  expect(getTimeZoneLabel("2027-03-09T09:00:00Z", timeZone)).toBe(expectedLabel);
});

it("has zone data for every time zone that the API offers", async () => {
  const user = await createUser({ url: process.env.TEST_API_URL, toolsUrl: process.env.TEST_TOOLS_URL });
  const { timeZones } = (await user.api.get("/region-options")).body;

  const unknownZones = timeZones.filter((timeZone) => Number.isNaN(getUtcOffsetMin(Date.UTC(2027, 2, 9), timeZone)));

  expect(unknownZones).toEqual([]);
});
