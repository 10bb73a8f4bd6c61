import { expect, it, vi } from "vitest";
import { describeRejection } from "./describe-rejection";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: {} }));

const business = { name: "Willow Studio", cancelCutoffMin: 120 };

it.each([
  ["booking_limit_reached", "You already have 20 upcoming appointments here. Contact the business to book more."],
  ["cutoff_passed", "Changes close 2 hours before the start. Call or text Willow Studio if you can’t make it."],
])("refers the client to the business after %s", (code, expected) => {
  expect(describeRejection({ code, details: {} }, business)).toBe(expected);
});

it("returns null for an error that a retry can resolve", () => {
  expect(describeRejection({ code: "network_error", details: {} }, business)).toBeNull();
});
