import { describe, expect, it } from "vitest";
import { buildInstantRange } from "@/dev/testing/build-calendar";
import { cancelBooking } from "@/dev/testing/change-booking";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { createEmployee, createSalon, createStaffBooking, readBody, setDailyHours } from "@/dev/testing/fixtures";
import { createClosedPeriod } from "@/dev/testing/hours-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { removeStaffMember } from "@/dev/testing/staff-fixtures";
import type { Calendar } from "@/shared/schemas/calendar";

const server = await setUpTestServer();

function requestCalendar(salon, query = {}, api = salon.owner.api) {
  return api.get(`/businesses/${salon.business.id}/calendar`).query({ date: "2027-03-09", ...query });
}

async function listColumns(salon, query = {}) {
  return (await readBody<Calendar>(requestCalendar(salon, query))).columns;
}

describe("GET /businesses/:id/calendar", () => {
  it("orders the columns by date and then by staff member", async () => {
    const salon = await createSalon(server);
    const ben = await createEmployee(salon);

    expect(await listColumns(salon, { dayCount: 2 })).toMatchObject([
      { date: "2027-03-09", staffId: salon.owner.staffId },
      { date: "2027-03-09", staffId: ben.staffId },
      { date: "2027-03-10", staffId: salon.owner.staffId },
      { date: "2027-03-10", staffId: ben.staffId },
    ]);
  });

  it("returns fixed breaks and auto-breaks in order", async () => {
    const salon = await createSalon(server);
    const autoBreakRule = { afterMin: 30, breakMin: 15 };
    await setDailyHours(salon.owner, { shift: "09:00-12:00", breaks: ["10:30-11:00"], autoBreakRule });
    await createStaffBooking(salon, "2027-03-09 09:00");

    const [{ breaks }] = await listColumns(salon);

    expect(breaks).toEqual([
      { ...buildInstantRange("09:40-09:55"), isAutomatic: true },
      { ...buildInstantRange("10:30-11:00"), isAutomatic: false },
    ]);
  });

  it("keeps a shift at its wall-clock time when the clocks change", async () => {
    const salon = await createSalon(server);
    await setDailyHours(salon.owner, { shift: "09:00-12:00" });

    const columns = await listColumns(salon, { date: "2027-03-27", dayCount: 2 });

    expect(columns.map(({ shifts }) => shifts[0].startAt)).toEqual([
      "2027-03-27T08:00:00.000Z",
      "2027-03-28T07:00:00.000Z",
    ]);
  });

  it("lists a booking on the next date too if its buffer crosses midnight", async () => {
    const salon = await createSalon(server);
    const { id } = await createStaffBooking(salon, "2027-03-08 23:30", { allowOutsideHours: true });

    expect(await listColumns(salon)).toMatchObject([{ bookings: [{ id }] }]);
  });

  it("flags only the bookings outside working hours", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 09:00");
    await createStaffBooking(salon, "2027-03-09 18:00", { allowOutsideHours: true });

    const [{ bookings }] = await listColumns(salon);

    expect(bookings.map(({ isOutsideHours }) => isOutsideHours)).toEqual([false, true]);
  });

  it("omits a cancelled booking", async () => {
    const salon = await createSalon(server);
    await cancelBooking(salon.owner, await createStaffBooking(salon, "2027-03-09 09:00"));

    expect(await listColumns(salon)).toMatchObject([{ bookings: [] }]);
  });

  it("lists time off only on the dates that it overlaps", async () => {
    const salon = await createSalon(server);
    const timeOff = { ...buildInstantRange("13:00-24:00"), reason: "Dentist" };
    await readBody(salon.owner.api.post(`/staff/${salon.owner.staffId}/time-off`).send(timeOff));

    expect(await listColumns(salon, { dayCount: 2 })).toMatchObject([{ timeOff: [timeOff] }, { timeOff: [] }]);
  });

  it("returns no shifts on a closed date", async () => {
    const salon = await createSalon(server);
    await createClosedPeriod(salon, "2027-03-09", "2027-03-09");

    expect(await listColumns(salon)).toMatchObject([{ isClosed: true, shifts: [] }]);
  });

  it.each([
    ["date", "2027-02-30"],
    ["dayCount", 0],
    ["dayCount", 43],
    ["staffId", "any"],
  ])("names the field when %s is %j", async (fieldName, value) => {
    const response = await requestCalendar(await createSalon(server), { [fieldName]: value });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.details.fields)).toEqual([fieldName]);
  });
});

describe("a removed staff member", () => {
  /** Removes Ben, whose only booking is on 2027-03-05. */
  async function createRemovedEmployee() {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    const booking = await createStaffBooking(salon, "2027-03-05 09:00", { staffId });
    await removeStaffMember(salon, staffId);
    return { salon, staffId, booking };
  }

  it("has a column only on the dates of their bookings", async () => {
    const { salon, staffId, booking } = await createRemovedEmployee();

    expect(await listColumns(salon, { date: "2027-03-04", dayCount: 2 })).toMatchObject([
      { date: "2027-03-04", staffId: salon.owner.staffId },
      { date: "2027-03-05", staffId: salon.owner.staffId },
      { date: "2027-03-05", staffId, shifts: [], bookings: [booking] },
    ]);
  });

  it("is listed as removed on a date with their booking", async () => {
    const { salon } = await createRemovedEmployee();

    const { body } = await requestCalendar(salon, { date: "2027-03-05" });

    expect(body.staff[1]).toMatchObject({ name: "Ben Adler", bookable: false, isRemoved: true });
  });

  it("is not listed on another date", async () => {
    const { salon } = await createRemovedEmployee();

    const { body } = await requestCalendar(salon, { date: "2027-03-04" });

    expect(body.staff).toMatchObject([{ name: "Ana Silva" }]);
  });
});

describe("access to the calendar", () => {
  it.each([
    ["no token", 401],
    ["another client", 404],
    ["the booking's client", 404],
    ["a colleague", 403],
    ["the assigned staff member", 200],
    ["a removed staff member", 404],
    ["the owner", 200],
    ["another business's owner", 404],
  ] as const)("answers %s with %i for the assigned staff member's column", async (caller, expectedStatus) => {
    const { api, salon, assignedStaffMember } = await createAccessScenario(server, caller);

    const response = await requestCalendar(salon, { staffId: assignedStaffMember.staffId }, api);

    expect(response.status).toBe(expectedStatus);
  });

  it("gives a staff member only their own profile and column", async () => {
    const salon = await createSalon(server);
    const { api, staffId } = await createEmployee(salon);
    await createStaffBooking(salon, "2027-03-09 09:00");

    const { body } = await requestCalendar(salon, {}, api);

    expect(body.columns).toMatchObject([{ staffId, bookings: [] }]);
    expect(body.staff).toEqual([
      {
        id: staffId,
        name: "Ben Adler",
        title: "Barber",
        colour: "#3B82F6",
        photoId: null,
        bookable: true,
        isRemoved: false,
      },
    ]);
  });

  it("returns 404 for a staff member of another business", async () => {
    const otherSalon = await createSalon(server);

    const response = await requestCalendar(await createSalon(server), { staffId: otherSalon.owner.staffId });

    expect(response.status).toBe(404);
  });
});
