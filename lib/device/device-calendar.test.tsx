import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { nativeDeviceCalendar } from "./device-calendar";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "saved" })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const event = { title: "Cut", notes: "With Ana", startAt: "2027-03-09T08:00:00Z", endAt: "2027-03-09T08:30:00Z" };

function setSystemVersion(version) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

it("opens the system dialog without asking for permission", async () => {
  setSystemVersion("17.0");

  await nativeDeviceCalendar.addEvent(event);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: "Cut",
    notes: "With Ana",
    startDate: new Date("2027-03-09T08:00:00Z"),
    endDate: new Date("2027-03-09T08:30:00Z"),
  });
});

it("depends on the permission only on iOS 16", async () => {
  setSystemVersion("16.4");

  expect(await nativeDeviceCalendar.addEvent(event)).toBe(Platform.select({ ios: "denied", android: "saved" }));
});
