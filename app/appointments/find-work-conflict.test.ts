import { expect, it } from "vitest";
import { buildCalendarBooking, buildColumn, buildInstantRange } from "@/dev/testing/build-calendar";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import { findWorkConflict } from "./find-work-conflict";

const APPOINTMENT = buildInstantRange("10:00-10:30");

function buildTimeOff(times: string): CalendarColumn["timeOff"] {
  return [{ ...buildInstantRange(times), id: "time-off", reason: null }];
}

it("finds bookable time during a shift", () => {
  const column = buildColumn({ shifts: [buildInstantRange("09:00-12:00")] });

  expect(findWorkConflict(APPOINTMENT, [column])).toBe("bookable");
});

it("finds bookable time if time off covers only a part of the appointment", () => {
  const column = buildColumn({ timeOff: buildTimeOff("10:00-10:15") });

  expect(findWorkConflict(APPOINTMENT, [column])).toBe("bookable");
});

it("finds a client's booking, also during time off", () => {
  const bookings = [buildCalendarBooking("2027-03-09 10:15", 30)];
  const column = buildColumn({ bookings, timeOff: buildTimeOff("09:00-12:00") });

  expect(findWorkConflict(APPOINTMENT, [column])).toBe("booked");
});

it.each<[string, Partial<CalendarColumn>]>([
  ["after the shift", { shifts: [buildInstantRange("08:00-10:00")] }],
  ["during a break", { breaks: [{ ...buildInstantRange("10:00-10:30"), isAutomatic: false }] }],
  ["during time off", { timeOff: buildTimeOff("10:00-10:30") }],
  ["on a closed date", { isClosed: true }],
])("finds no conflict %s", (_title, overrides) => {
  expect(findWorkConflict(APPOINTMENT, [buildColumn(overrides)])).toBeNull();
});
