import { describe, expect, it } from "vitest";
import { buildShift, createBusiness, createSalon, createStaffBooking, setDailyHours } from "@/dev/testing/fixtures";
import { createShiftOverride, listSlotTimes } from "@/dev/testing/hours-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { shiftOverrides } from "@/drizzle/schema";
import { buildDateRange, listDates } from "@/shared/scheduling/local-date";

const server = await setUpTestServer();

const SATURDAY = "2027-03-13";

describe("PUT /staff/:id/shift-overrides/:date", () => {
  it("offers slots on one extra Saturday only", async () => {
    const salon = await createSalon(server);

    await createShiftOverride(salon.owner, SATURDAY, [buildShift("10:00-11:00")]);

    expect(await listSlotTimes(salon, SATURDAY)).toEqual(["10:00", "10:15"]);
    expect(await listSlotTimes(salon, "2027-03-20")).toEqual([]);
  });

  it("makes a working day a day off when there are no shifts", async () => {
    const salon = await createSalon(server);

    await createShiftOverride(salon.owner, "2027-03-09", []);

    expect(await listSlotTimes(salon, "2027-03-09")).toEqual([]);
  });

  it("replaces an earlier override of the same date", async () => {
    const salon = await createSalon(server);
    await createShiftOverride(salon.owner, SATURDAY, [buildShift("10:00-11:00")]);

    await createShiftOverride(salon.owner, SATURDAY, [buildShift("14:00-15:00")]);

    expect(await listSlotTimes(salon, SATURDAY)).toEqual(["14:00", "14:15"]);
  });

  it.each([
    [729, 200],
    [730, 400],
  ])("with %i upcoming overrides responds to another with %i", async (overrideCount, expectedStatus) => {
    const { owner } = await createBusiness(server);
    const dates = listDates(buildDateRange("2027-04-01", overrideCount));
    await server.context.db
      .insert(shiftOverrides)
      .values(dates.map((date) => ({ staffId: owner.staffId, date, shifts: [] })));

    const response = await owner.api.put(`/staff/${owner.staffId}/shift-overrides/${SATURDAY}`).send({ shifts: [] });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [SATURDAY, "12:00-09:00", { shifts: "On this date, a shift must end after it starts" }],
    ["2027-03-07", "09:00-12:00", { date: "Choose today or a later date" }],
    ["2027-02-30", "09:00-12:00", { date: "Choose a valid date" }],
  ])("refuses %s with the shift %s", async (date, range, expectedFields) => {
    const { owner } = await createBusiness(server);

    const response = await owner.api
      .put(`/staff/${owner.staffId}/shift-overrides/${date}`)
      .send({ shifts: [buildShift(range)] });

    expect(response.body.error.details.fields).toEqual(expectedFields);
  });

  it("lists the bookings outside the new shifts", async () => {
    const salon = await createSalon(server);
    const { id } = await createStaffBooking(salon, "2027-03-09 09:00");

    const response = await salon.owner.api
      .put(`/staff/${salon.owner.staffId}/shift-overrides/2027-03-09`)
      .send({ shifts: [buildShift("12:00-17:00")] });

    expect(response.body.error).toMatchObject({ code: "bookings_affected", details: { bookings: [{ id }] } });
  });
});

describe("GET /staff/:id/shift-overrides", () => {
  it("lists the overrides from the business's today on, earliest first", async () => {
    const { owner } = await createBusiness(server, { timeZone: "Pacific/Kiritimati" });
    for (const date of [SATURDAY, "2027-03-09", "2027-03-08"]) await createShiftOverride(owner, date, []);
    server.setNow("2027-03-09T00:00:00+14:00");

    const response = await owner.api.get(`/staff/${owner.staffId}/shift-overrides`);

    expect(response.body.items).toEqual([
      { date: "2027-03-09", shifts: [] },
      { date: SATURDAY, shifts: [] },
    ]);
  });
});

describe("POST /staff/:id/shift-overrides/:date/reset", () => {
  it("restores the weekly shifts", async () => {
    const salon = await createSalon(server);
    await setDailyHours(salon.owner, { shift: "09:00-10:00" });
    await createShiftOverride(salon.owner, SATURDAY, []);

    await salon.owner.api.post(`/staff/${salon.owner.staffId}/shift-overrides/${SATURDAY}/reset`);

    expect(await listSlotTimes(salon, SATURDAY)).toEqual(["09:00", "09:15"]);
  });

  it("lists the bookings that only the override covered", async () => {
    const salon = await createSalon(server);
    await createShiftOverride(salon.owner, SATURDAY, [buildShift("10:00-11:00")]);
    const { id } = await createStaffBooking(salon, `${SATURDAY} 10:00`);

    const response = await salon.owner.api.post(`/staff/${salon.owner.staffId}/shift-overrides/${SATURDAY}/reset`);

    expect(response.body.error).toMatchObject({ code: "bookings_affected", details: { bookings: [{ id }] } });
  });
});
