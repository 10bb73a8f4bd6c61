import { expect, it, vi } from "vitest";
import { describeNotice, describeSlotStep } from "./describe-booking-rules";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { firstWeekday: 1, is24HourClock: false } }));

it("gives three example times for a slot step", () => {
  expect(describeSlotStep(30)).toBe("Clients see 9:00, 9:30, 10:00 and so on.");
});

it.each([
  [0, "Clients can book until the last minute."],
  [NaN, "Clients can book until the last minute."],
  [720, "Clients can book until 12 hours before."],
])("describes a notice of %d minutes as %j", (noticeMin, expectedText) => {
  expect(describeNotice("book", noticeMin)).toBe(expectedText);
});
