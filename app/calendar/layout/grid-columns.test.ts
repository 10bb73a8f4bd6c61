import { describe, expect, it } from "vitest";
import { buildCalendarBooking, buildColumn, buildInstantRange, STAFF_MEMBER } from "@/dev/testing/build-calendar";
import { listShownStaff, summarizeColumn } from "./grid-columns";

describe("listShownStaff", () => {
  const receptionist = { ...STAFF_MEMBER, id: "receptionist", bookable: false };

  it("omits a person who takes no bookings", () => {
    expect(listShownStaff([STAFF_MEMBER, receptionist], [])).toEqual([STAFF_MEMBER]);
  });

  it("keeps that person while they have a booking", () => {
    const column = buildColumn({ staffId: receptionist.id, bookings: [buildCalendarBooking("2027-03-09 09:00", 30)] });

    expect(listShownStaff([STAFF_MEMBER, receptionist], [column])).toEqual([STAFF_MEMBER, receptionist]);
  });

  it("keeps that person if nobody else is shown", () => {
    expect(listShownStaff([receptionist], [])).toEqual([receptionist]);
  });
});

describe("summarizeColumn", () => {
  it.each([
    ["Free", {}],
    ["Day off", { shifts: [] }],
    ["Closed", { shifts: [], isClosed: true }],
    ["Time off", { timeOff: [{ ...buildInstantRange("00:00-24:00"), id: "1", reason: null }] }],
    ["1 booked", { bookings: [buildCalendarBooking("2027-03-09 09:00", 30)] }],
  ])("returns %s", (expectedSummary, overrides) => {
    expect(summarizeColumn({ staffMember: STAFF_MEMBER, data: buildColumn(overrides) })).toBe(expectedSummary);
  });

  it("returns Has left for a removed staff member", () => {
    const staffMember = { ...STAFF_MEMBER, isRemoved: true };

    expect(summarizeColumn({ staffMember, data: buildColumn() })).toBe("Has left");
  });
});
