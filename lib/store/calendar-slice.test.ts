import { describe, expect, it } from "vitest";
import { buildCachedDay, buildCalendarBooking, buildLargeCachedDay } from "@/dev/testing/build-calendar";
import { cacheCalendar, calendarSlice, restoreDay } from "./calendar-slice";
import { clearSession } from "./session-slice";

const booking = buildCalendarBooking("2027-03-09 09:00", 60);
const emptyDay = buildCachedDay("2027-03-09");
const bookedDay = buildCachedDay("2027-03-09", [booking]);

function buildResponseAction({ businessId, fetchedAtMs, timeZone, staff, columns }, overrides = {}) {
  return cacheCalendar({
    businessId,
    fetchedAtMs,
    calendar: { timeZone, staff, columns },
    requestNumber: 1,
    ...overrides,
  });
}

function buildFulfilledAction(type: "Query" | "Mutation", endpointName: string, payload: unknown, originalArgs = {}) {
  return { type: `api/execute${type}/fulfilled`, payload, meta: { arg: { endpointName, originalArgs } } };
}

function listDaysAfter(...actions) {
  return Object.values(actions.reduce(calendarSlice.reducer, undefined).days);
}

describe("cacheCalendar", () => {
  it("keeps only yesterday through the next 14 days", () => {
    const dates = ["2027-03-06", "2027-03-07", "2027-03-22", "2027-03-23"];

    const days = listDaysAfter(...dates.map((date) => buildResponseAction(buildCachedDay(date))));

    expect(days.map(({ date }) => date)).toEqual(["2027-03-07", "2027-03-22"]);
  });

  it("removes days that have passed", () => {
    expect(listDaysAfter(restoreDay(buildCachedDay("2027-03-06")), buildResponseAction(emptyDay))).toEqual([emptyDay]);
  });

  it("ignores a response that arrives after that of a later request", () => {
    const days = listDaysAfter(buildResponseAction(bookedDay, { requestNumber: 2 }), buildResponseAction(emptyDay));

    expect(days).toEqual([bookedDay]);
  });

  it("keeps the identity of an unchanged column", () => {
    const [day] = listDaysAfter(restoreDay(bookedDay), buildResponseAction(structuredClone(bookedDay)));

    expect(day.columns[0]).toBe(bookedDay.columns[0]);
  });

  it("replaces only the requested staff member's column", () => {
    const fullDay = buildLargeCachedDay("2027-03-09");
    const column = { ...fullDay.columns[0], bookings: [] };
    const response = buildResponseAction({ ...fullDay, columns: [column] }, { staffId: column.staffId });

    const [day] = listDaysAfter(restoreDay(fullDay), response);

    expect(day.columns).toEqual([column, ...fullDay.columns.slice(1)]);
  });

  it("does not store one staff member's column as a whole day", () => {
    expect(listDaysAfter(buildResponseAction(bookedDay, { staffId: booking.staffId }))).toEqual([]);
  });
});

describe("restoreDay", () => {
  it("does not replace a day that has already been fetched", () => {
    expect(listDaysAfter(buildResponseAction(bookedDay), restoreDay(emptyDay))).toEqual([bookedDay]);
  });
});

describe("a saved booking", () => {
  it("moves to every cached date that it now overlaps", () => {
    const moved = buildCalendarBooking("2027-03-10 23:30", 60, { id: booking.id });
    const cachedDays = [bookedDay, buildCachedDay("2027-03-10"), buildCachedDay("2027-03-11")];

    const days = listDaysAfter(
      ...cachedDays.map((day) => restoreDay(day)),
      buildFulfilledAction("Mutation", "updateBooking", moved),
    );

    expect(days.map(({ columns }) => columns[0].bookings)).toEqual([[], [moved], [moved]]);
  });

  it("is removed when it is cancelled", () => {
    const cancellation = buildFulfilledAction("Mutation", "cancelBooking", { ...booking, status: "cancelled" });

    expect(listDaysAfter(restoreDay(bookedDay), cancellation)).toEqual([emptyDay]);
  });
});

describe("the cache", () => {
  it("is cleared at sign-out", () => {
    expect(listDaysAfter(restoreDay(bookedDay), clearSession())).toEqual([]);
  });

  it("loses the days on which an erased client is booked", () => {
    const otherDay = buildCachedDay("2027-03-10", [buildCalendarBooking("2027-03-10 09:00", 60)]);
    const erasure = buildFulfilledAction("Mutation", "eraseClient", null, { clientId: booking.clientId });

    expect(listDaysAfter(restoreDay(bookedDay), restoreDay(otherDay), erasure)).toEqual([otherDay]);
  });

  it("keeps only the businesses that the account still lists", () => {
    const otherDay = { ...emptyDay, businessId: "other" };
    const account = buildFulfilledAction("Query", "getAccount", { memberships: [{ businessId: "other" }] });

    expect(listDaysAfter(restoreDay(bookedDay), restoreDay(otherDay), account)).toEqual([otherDay]);
  });
});
