import { describe, expect, it, vi } from "vitest";
import { describeBookingEvent } from "./describe-booking-event";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { languageTag: "en-US", is24HourClock: false } }));

const SNAPSHOT = {
  serviceId: "cut",
  staffId: "ben",
  startAt: "2027-03-09T14:00:00Z",
  endAt: "2027-03-09T14:30:00Z",
  status: "confirmed",
  priceMinor: 2500,
};
const CONTEXT = {
  source: "client",
  currency: "EUR",
  timeZone: "UTC",
  userId: "viewer",
  staffMembers: [{ id: "ben", name: "Ben Adler" }],
  services: [{ id: "cut", name: "Cut" }],
};

function describeEvent(overrides: object): string {
  const event = { actorId: "ana", actorName: "Ana Silva", before: SNAPSHOT, after: SNAPSHOT, ...overrides };
  return describeBookingEvent(event, CONTEXT);
}

describe("describeBookingEvent", () => {
  it.each([
    ["Ana moved it from 2:00 PM", { startAt: "2027-03-09T09:00:00Z", endAt: "2027-03-09T09:30:00Z" }],
    ["Ana moved it from Tue, Mar 9 at 2:00 PM", { startAt: "2027-03-10T14:00:00Z", endAt: "2027-03-10T14:30:00Z" }],
    ["Ana reassigned it from Ben", { staffId: "cleo" }],
    ["Ana changed the duration from 30 min", { endAt: "2027-03-09T15:00:00Z" }],
    ["Ana reassigned it from Ben and changed the price from €25", { staffId: "cleo", priceMinor: 3000 }],
    ["Ana changed the service from Cut", { serviceId: "colour", priceMinor: 7500 }],
    ["Ana marked it as a no-show", { status: "no_show" }],
    ["Ana cancelled it", { status: "cancelled" }],
    ["Ana edited the details", {}],
  ])("returns %j", (expected, changes) => {
    expect(describeEvent({ after: { ...SNAPSHOT, ...changes } })).toBe(expected);
  });

  it("calls the signed-in user You", () => {
    expect(describeEvent({ actorId: "viewer" })).toBe("You edited the details");
  });

  it("calls a deleted user Someone", () => {
    expect(describeEvent({ actorId: null, actorName: null })).toBe("Someone edited the details");
  });

  it("attributes a self-made booking without an actor to the client", () => {
    expect(describeEvent({ actorId: null, actorName: null, before: null })).toBe("The client booked in the app");
  });

  it("omits the name of a removed staff member", () => {
    expect(describeEvent({ before: { ...SNAPSHOT, staffId: "removed" } })).toBe("Ana reassigned it");
  });
});
