import { expect, it, vi } from "vitest";
import { summarizeWeeklyHours } from "./weekly-hours";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { firstWeekday: 1, is24HourClock: false } }));

it.each([
  [[1, 2, 3, 4, 5], "Mon–Fri, 9 AM – 5 PM"],
  [[0, 1, 3, 4, 5, 6], "Mon, Wed–Sun, 9 AM – 5 PM"],
  [[1, 2, 4], "Mon, Tue, Thu, 9 AM – 5 PM"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day, 9 AM – 5 PM"],
  [[], "No working days yet"],
])("summarizes the weekdays %j as %s", (weekdays, expected) => {
  const shifts = weekdays.map((weekday) => ({ weekday, start: "09:00", end: "17:00", breaks: [] }));

  expect(summarizeWeeklyHours(shifts)).toBe(expected);
});
