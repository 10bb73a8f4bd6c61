import { expect, it } from "vitest";
import { summarizeChannels, summarizeOffsets } from "./reminder-summaries";

it.each([
  [[], "No reminders"],
  [[30], "30 minutes before"],
  [[1440, 120], "24 hours and 2 hours before"],
  [[60, 10080, 1440], "7 days, 24 hours and 1 hour before"],
])("summarizes the offsets %j as %j", (offsetsMin, expected) => {
  expect(summarizeOffsets(offsetsMin)).toBe(expected);
});

it.each([
  [[], "No reminders"],
  [["sms", "push"], "Push notification · SMS"],
])("summarizes the channels %j as %j", (channels, expected) => {
  expect(summarizeChannels(channels)).toBe(expected);
});
