import { describe, expect, it } from "vitest";
import {
  buildShift,
  createBusiness,
  createSalon,
  createStaffBooking,
  type TestStaffMember,
} from "@/dev/testing/fixtures";
import { listSlotTimes } from "@/dev/testing/hours-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import type { DayShift, UpdateHoursInput } from "@/shared/schemas/hours";

const server = await setUpTestServer();

const DEFAULT_HOURS = {
  shifts: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: "09:00", end: "17:00", breaks: [] })),
  autoBreakRule: null,
};

/** Makes Tuesday the only working day. 2027-03-09 is a Tuesday. */
function putTuesdayShifts(
  { api, staffId }: TestStaffMember,
  shifts: DayShift[],
  overrides?: Partial<UpdateHoursInput>,
) {
  const input = { shifts: shifts.map((shift) => ({ ...shift, weekday: 2 })), autoBreakRule: null, ...overrides };
  return api.put(`/staff/${staffId}/hours`).send(input);
}

async function getHours({ api, staffId }: TestStaffMember) {
  return (await api.get(`/staff/${staffId}/hours`)).body;
}

describe("GET /staff/:id/hours", () => {
  it("returns Monday to Friday, 09:00 to 17:00, for a new staff member", async () => {
    const { owner } = await createBusiness(server);

    expect(await getHours(owner)).toEqual(DEFAULT_HOURS);
  });
});

describe("PUT /staff/:id/hours", () => {
  it("replaces the week and returns its shifts in ascending order", async () => {
    const { owner } = await createBusiness(server);

    const response = await putTuesdayShifts(owner, [
      buildShift("18:00-24:00"),
      buildShift("09:00-12:00", ["10:30-11:00"]),
    ]);

    expect(response.body.shifts).toEqual([
      { weekday: 2, start: "09:00", end: "12:00", breaks: [{ start: "10:30", end: "11:00" }] },
      { weekday: 2, start: "18:00", end: "24:00", breaks: [] },
    ]);
  });

  it("stores the auto-break rule", async () => {
    const { owner } = await createBusiness(server);

    await putTuesdayShifts(owner, [], { autoBreakRule: { afterMin: 120, breakMin: 15 } });

    expect((await getHours(owner)).autoBreakRule).toEqual({ afterMin: 120, breakMin: 15 });
  });

  it("removes the auto-break rule when it is null", async () => {
    const { owner } = await createBusiness(server);
    await putTuesdayShifts(owner, [], { autoBreakRule: { afterMin: 120, breakMin: 15 } });

    await putTuesdayShifts(owner, [], { autoBreakRule: null });

    expect((await getHours(owner)).autoBreakRule).toBeNull();
  });

  it("changes the offered slots at once", async () => {
    const salon = await createSalon(server);

    await putTuesdayShifts(salon.owner, [buildShift("09:00-10:00"), buildShift("23:00-24:00")]);

    expect(await listSlotTimes(salon, "2027-03-09")).toEqual(["09:00", "09:15", "23:00", "23:15"]);
  });

  it("names the day and the cause of invalid hours", async () => {
    const { owner } = await createBusiness(server);

    const response = await putTuesdayShifts(owner, [buildShift("09:00-12:00"), buildShift("11:00-14:00")]);

    expect(response.status).toBe(400);
    expect(response.body.error.details.fields).toEqual({ shifts: "Tuesday: two shifts overlap" });
  });

  it("saves nothing when one shift is invalid", async () => {
    const { owner } = await createBusiness(server);

    await putTuesdayShifts(owner, [buildShift("09:00-12:00"), buildShift("15:00-14:00")]);

    expect(await getHours(owner)).toEqual(DEFAULT_HOURS);
  });
});

describe("a change that leaves bookings outside hours", () => {
  const morningShifts = [buildShift("09:00-12:00")];

  it("returns bookings_affected with only the bookings outside the new hours", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 09:00");
    const afternoonBooking = await createStaffBooking(salon, "2027-03-09 15:00");

    const response = await putTuesdayShifts(salon.owner, morningShifts);

    expect(response.status).toBe(409);
    expect(response.body.error).toMatchObject({
      code: "bookings_affected",
      details: { bookings: [{ id: afternoonBooking.id }] },
    });
  });

  it("is rolled back until it is acknowledged", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 15:00");

    await putTuesdayShifts(salon.owner, morningShifts);

    expect(await getHours(salon.owner)).toEqual(DEFAULT_HOURS);
  });

  it("is refused again when a booking was made after the warning", async () => {
    const salon = await createSalon(server);
    const firstBooking = await createStaffBooking(salon, "2027-03-09 15:00");
    const laterBooking = await createStaffBooking(salon, "2027-03-09 16:00");

    const response = await putTuesdayShifts(salon.owner, morningShifts, { acknowledgedBookingIds: [firstBooking.id] });

    expect(response.body.error.details.bookings).toMatchObject([{ id: firstBooking.id }, { id: laterBooking.id }]);
  });

  it("keeps an acknowledged booking, flagged as outside hours", async () => {
    const salon = await createSalon(server);
    const { id } = await createStaffBooking(salon, "2027-03-09 15:00");

    await putTuesdayShifts(salon.owner, morningShifts, { acknowledgedBookingIds: [id] });

    const response = await salon.owner.api.get(`/bookings/${id}`);
    expect(response.body).toMatchObject({ status: "confirmed", isOutsideHours: true });
  });

  it("clears the flag when the hours change back", async () => {
    const salon = await createSalon(server);
    const { id } = await createStaffBooking(salon, "2027-03-09 15:00");
    await putTuesdayShifts(salon.owner, morningShifts, { acknowledgedBookingIds: [id] }).expect(200);

    await putTuesdayShifts(salon.owner, [buildShift("09:00-17:00")]);

    const response = await salon.owner.api.get(`/bookings/${id}`);
    expect(response.body.isOutsideHours).toBe(false);
  });

  it.each([
    ["was already outside hours", "2027-03-09 20:00"],
    ["has ended", "2027-03-08 09:00"],
  ])("needs no acknowledgement for a booking that %s", async (_description, berlinTime) => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, berlinTime, { allowOutsideHours: true });

    const response = await putTuesdayShifts(salon.owner, morningShifts);

    expect(response.status).toBe(200);
  });
});
