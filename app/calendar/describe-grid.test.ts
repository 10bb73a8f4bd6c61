import { describe, expect, it, vi } from "vitest";
import { buildCalendarBooking, buildColumn, buildInstantRange, STAFF_MEMBER } from "@/dev/testing/build-calendar";
import { describeGrid } from "./describe-grid";
import { listGridColumns } from "./layout/grid-columns";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { languageTag: "en-US" } }));

const CONTEXT = { mode: "day", date: "2027-03-09", today: "2027-03-08", isOnline: true } as const;

describe("describeGrid", () => {
  it.each([
    ["No bookings on Tuesday", {}],
    ["Closed on Tuesday", { isClosed: true }],
    ["Not working on Tuesday", { shifts: [] }],
    ["Not working on Tuesday", { timeOff: [{ id: "holiday", reason: null, ...buildInstantRange("00:00-24:00") }] }],
    [undefined, { isClosed: true, bookings: [buildCalendarBooking("2027-03-09 09:00", 30)] }],
  ])("returns the title %s", (expectedTitle, overrides) => {
    const columns = listGridColumns(["2027-03-09"], [STAFF_MEMBER], [buildColumn(overrides)]);

    expect(describeGrid(columns, CONTEXT)?.title).toBe(expectedTitle);
  });

  it.each([
    [false, "2 days aren’t saved offline"],
    [true, undefined],
  ])("describes two dates without data, with isOnline %s, as %s", (isOnline, expectedTitle) => {
    const columns = listGridColumns(["2027-03-09", "2027-03-10", "2027-03-11"], [STAFF_MEMBER], [buildColumn()]);

    expect(describeGrid(columns, { ...CONTEXT, mode: "week", isOnline })?.title).toBe(expectedTitle);
  });
});
