import { describe, expect, it, vi } from "vitest";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { describeInboxItem } from "./describe-inbox-item";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { languageTag: "en-US", is24HourClock: false } }));

const CONTEXT = { timeZone: "Europe/Berlin", currency: "EUR", today: "2027-03-08", showsStaffName: true };

function buildSnapshot({ start = "2027-03-09 09:00", durationMin = 30, ...overrides } = {}) {
  const startAt = parseBerlinTime(start);
  const endAt = new Date(Date.parse(startAt) + durationMin * 60_000).toISOString();
  return { startAt, endAt, status: "confirmed", priceMinor: 2500, ...overrides };
}

function buildItem(overrides) {
  return {
    type: "changed",
    bookingCount: 1,
    before: buildSnapshot(),
    after: buildSnapshot(),
    clientName: "Mia Kranz",
    serviceName: "Cut",
    staffName: "Ana Silva",
    previousStaffName: null,
    ...overrides,
  };
}

describe("describeInboxItem", () => {
  it("names the client, service, staff member and time of a new booking", () => {
    expect(describeInboxItem(buildItem({ type: "created", before: null }), CONTEXT)).toEqual({
      title: "Booking created",
      summary: "Mia Kranz · Cut with Ana",
      details: [{ current: "Tomorrow, 9:00 AM" }],
    });
  });

  it("omits the staff member for someone who works alone", () => {
    expect(describeInboxItem(buildItem({}), { ...CONTEXT, showsStaffName: false }).summary).toBe("Mia Kranz · Cut");
  });

  it("calls a booking without a client a walk-in", () => {
    expect(describeInboxItem(buildItem({ clientName: null }), CONTEXT).summary).toBe("Walk-in · Cut with Ana");
  });

  it("counts the bookings of a series", () => {
    expect(describeInboxItem(buildItem({ type: "created", before: null, bookingCount: 6 }), CONTEXT)).toMatchObject({
      title: "6 bookings created",
      details: [{ current: "Tomorrow, 9:00 AM and 5 more" }],
    });
  });

  it("omits the previous date of a move within one day", () => {
    const item = buildItem({ after: buildSnapshot({ start: "2027-03-09 13:15" }) });

    expect(describeInboxItem(item, CONTEXT).details).toEqual([{ previous: "9:00 AM", current: "Tomorrow, 1:15 PM" }]);
  });

  it("gives both dates of a move to another day", () => {
    const item = buildItem({ after: buildSnapshot({ start: "2027-03-11 09:00" }) });

    expect(describeInboxItem(item, CONTEXT).details).toEqual([
      { previous: "Tomorrow, 9:00 AM", current: "Thu, Mar 11, 9:00 AM" },
    ]);
  });

  it.each([
    ["staff member", { previousStaffName: "Ben Adler" }, { previous: "Ben Adler", current: "Ana Silva" }],
    ["status", { after: buildSnapshot({ status: "no_show" }) }, { previous: "Confirmed", current: "No-show" }],
    ["duration", { after: buildSnapshot({ durationMin: 90 }) }, { previous: "30 min", current: "1 h 30 min" }],
    ["price", { after: buildSnapshot({ priceMinor: 1950 }) }, { previous: "€25", current: "€19.50" }],
    ["note", {}, { current: "Details updated" }],
  ])("lists a changed %s under the time", (_field, overrides, expectedLine) => {
    const { details } = describeInboxItem(buildItem(overrides), CONTEXT);

    expect(details).toEqual([{ current: "Tomorrow, 9:00 AM" }, expectedLine]);
  });

  it("does not repeat a cancellation as a change of status", () => {
    const item = buildItem({ type: "cancelled", after: buildSnapshot({ status: "cancelled" }) });

    expect(describeInboxItem(item, CONTEXT).details).toEqual([{ current: "Tomorrow, 9:00 AM" }]);
  });

  it("uses the business's time zone", () => {
    const { details } = describeInboxItem(buildItem({ before: null }), { ...CONTEXT, timeZone: "Pacific/Auckland" });

    expect(details).toEqual([{ current: "Tomorrow, 9:00 PM" }]);
  });
});
