import { describe, expect, it, vi } from "vitest";
import { describeMoveError } from "./describe-move-error";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { languageTag: "en-US", is24HourClock: false } }));

const MOVE = { fromMs: Date.parse("2027-03-09T09:00Z"), toMs: Date.parse("2027-03-11T14:00Z") };

describe("describeMoveError", () => {
  it("reports an overlap of a single booking", () => {
    expect(describeMoveError({ code: "slot_taken", details: {} }, MOVE, "UTC")).toBe(
      "That overlaps another booking. Choose another time.",
    );
  });

  it("names the new time of the visit that overlaps", () => {
    const error = { code: "slot_taken", details: { bookings: [{ startAt: "2027-03-16T09:00:00Z" }] } };

    expect(describeMoveError(error, MOVE, "UTC")).toBe(
      "Thu, Mar 18 at 2:00 PM overlaps another booking, so no visit was moved. Choose another time.",
    );
  });
});
