import { expect, it } from "vitest";
import { formatEventTitle } from "./booking-event";

const SNAPSHOT = { staffId: "ana", startAt: "2027-03-09T08:00:00.000Z", status: "confirmed", priceMinor: 2500 };

it("titles an event without a previous state as created", () => {
  expect(formatEventTitle({ before: null, after: SNAPSHOT }, 1)).toBe("Booking created");
});

it.each([
  [{ startAt: "2027-03-09T09:00:00.000Z" }, "Booking moved"],
  [{ startAt: "2027-03-09T09:00:00.000Z", staffId: "ben" }, "Booking moved"],
  [{ staffId: "ben" }, "Booking reassigned"],
  [{ status: "cancelled" }, "Booking cancelled"],
  [{ status: "completed" }, "Booking completed"],
  [{ status: "no_show" }, "Booking marked as no-show"],
  [{ priceMinor: 2000 }, "Booking changed"],
])("titles a change to %j as %j", (changedFields, expected) => {
  expect(formatEventTitle({ before: SNAPSHOT, after: { ...SNAPSHOT, ...changedFields } }, 1)).toBe(expected);
});

it("titles an undone no-show as reopened", () => {
  expect(formatEventTitle({ before: { ...SNAPSHOT, status: "no_show" }, after: SNAPSHOT }, 1)).toBe("Booking reopened");
});

it("counts the bookings of a batch", () => {
  expect(formatEventTitle({ before: null, after: SNAPSHOT }, 4)).toBe("4 bookings created");
});
