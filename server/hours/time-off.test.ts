import { describe, expect, it } from "vitest";
import {
  createBusiness,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  setDailyHours,
} from "@/dev/testing/fixtures";
import { buildBerlinRange, createTimeOff, listSlotTimes } from "@/dev/testing/hours-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { timeOff } from "@/drizzle/schema";

const server = await setUpTestServer();

const TUESDAY = buildBerlinRange("2027-03-09 00:00", "2027-03-09 24:00");

describe("POST /staff/:id/time-off", () => {
  it("returns the time off with instants in UTC", async () => {
    const { owner } = await createBusiness(server);

    const response = await owner.api
      .post(`/staff/${owner.staffId}/time-off`)
      .send({ startAt: "2027-03-09T09:00:00+01:00", endAt: "2027-03-09T12:00:00+01:00", reason: " Dentist " });

    expect(response.body).toEqual({
      id: expect.any(String),
      staffId: owner.staffId,
      startAt: "2027-03-09T08:00:00.000Z",
      endAt: "2027-03-09T11:00:00.000Z",
      reason: "Dentist",
    });
  });

  it("drops the seconds of both instants", async () => {
    const { owner } = await createBusiness(server);

    const response = await owner.api
      .post(`/staff/${owner.staffId}/time-off`)
      .send({ startAt: "2027-03-09T08:00:30Z", endAt: "2027-03-09T11:00:00.001Z" });

    expect(response.body).toMatchObject({ startAt: "2027-03-09T08:00:00.000Z", endAt: "2027-03-09T11:00:00.000Z" });
  });

  it("removes the slots from its start to its end, across dates", async () => {
    const salon = await createSalon(server, { slotStepMin: 30 });
    await setDailyHours(salon.owner, { shift: "09:00-12:00" });

    await createTimeOff(salon.owner, "2027-03-09 10:30", "2027-03-11 10:00");

    expect(await listSlotTimes(salon, "2027-03-09")).toEqual(["09:00", "09:30"]);
    expect(await listSlotTimes(salon, "2027-03-10")).toEqual([]);
    expect(await listSlotTimes(salon, "2027-03-11")).toEqual(["10:00", "10:30", "11:00"]);
  });

  it.each([
    ["endAt", "Time off must end after it starts", TUESDAY.startAt],
    ["endAt", "Time off can last at most 3 years", "2031-01-01T00:00:00Z"],
    ["startAt", "Choose a valid date and time", "2027-03-09"],
    ["reason", "Use at most 200 characters", "x".repeat(201)],
  ])("refuses %s with the message %j", async (fieldName, expectedMessage, value) => {
    const { owner } = await createBusiness(server);

    const response = await owner.api.post(`/staff/${owner.staffId}/time-off`).send({ ...TUESDAY, [fieldName]: value });

    expect(response.body.error.details.fields).toEqual({ [fieldName]: expectedMessage });
  });

  it("refuses more than 500 upcoming entries", async () => {
    const { owner } = await createBusiness(server);
    const row = { staffId: owner.staffId, startAt: new Date(TUESDAY.startAt), endAt: new Date(TUESDAY.endAt) };
    await server.context.db.insert(timeOff).values(Array.from({ length: 500 }, () => row));

    const response = await owner.api.post(`/staff/${owner.staffId}/time-off`).send(TUESDAY);

    expect(response.body.error.details.fields).toEqual({ startAt: "Plan at most 500 periods of time off ahead" });
  });

  it("lists the bookings that it overlaps", async () => {
    const salon = await createSalon(server);
    const { id } = await createStaffBooking(salon, "2027-03-09 10:00");

    const response = await salon.owner.api.post(`/staff/${salon.owner.staffId}/time-off`).send(TUESDAY);

    expect(response.body.error).toMatchObject({ code: "bookings_affected", details: { bookings: [{ id }] } });
  });

  it("does not reveal the reason to a client", async () => {
    const { business, owner, service } = await createSalon(server);
    await createTimeOff(owner, "2027-03-09 09:00", "2027-03-09 12:00", "Dentist");
    const { api } = await createUser(server);

    const catalog = await api.get(`/businesses/by-code/${business.bookingCode}`).expect(200);
    const availability = await api.get(`/availability?serviceId=${service.id}&staffId=any&date=2027-03-09`).expect(200);

    expect(catalog.text + availability.text).not.toContain("Dentist");
  });
});

describe("GET /staff/:id/time-off", () => {
  it("lists the entries of today and later, earliest first", async () => {
    const { owner } = await createBusiness(server);
    await createTimeOff(owner, "2027-03-15 00:00", "2027-03-15 24:00", "Next week");
    await createTimeOff(owner, "2027-03-08 08:00", "2027-03-08 09:00", "Earlier today");
    await createTimeOff(owner, "2027-03-07 00:00", "2027-03-07 24:00", "Yesterday");

    const response = await owner.api.get(`/staff/${owner.staffId}/time-off`);

    expect(response.body.items).toMatchObject([{ reason: "Earlier today" }, { reason: "Next week" }]);
  });
});

describe("PUT /time-off/:id", () => {
  it("replaces the range and the reason", async () => {
    const { owner } = await createBusiness(server);
    const { id } = await createTimeOff(owner, "2027-03-10 09:00", "2027-03-10 12:00", "Dentist");

    await owner.api.put(`/time-off/${id}`).send(TUESDAY);

    const response = await owner.api.get(`/staff/${owner.staffId}/time-off`);
    expect(response.body.items).toEqual([{ id, staffId: owner.staffId, ...TUESDAY, reason: null }]);
  });

  it("lists the bookings that the new range overlaps", async () => {
    const salon = await createSalon(server);
    const entry = await createTimeOff(salon.owner, "2027-03-09 09:00", "2027-03-09 10:00");
    const { id } = await createStaffBooking(salon, "2027-03-09 10:00");

    const response = await salon.owner.api.put(`/time-off/${entry.id}`).send(TUESDAY);

    expect(response.body.error).toMatchObject({ code: "bookings_affected", details: { bookings: [{ id }] } });
  });
});

describe("DELETE /time-off/:id", () => {
  it("restores the slots", async () => {
    const salon = await createSalon(server);
    await setDailyHours(salon.owner, { shift: "09:00-10:00" });
    const { id } = await createTimeOff(salon.owner, "2027-03-09 00:00", "2027-03-09 24:00");

    await salon.owner.api.delete(`/time-off/${id}`);

    expect(await listSlotTimes(salon, "2027-03-09")).toEqual(["09:00", "09:15"]);
  });
});

describe("GET /businesses/:id/time-off", () => {
  it("lists the whole team's time off, earliest first", async () => {
    const salon = await createSalon(server);
    await createTimeOff(salon.owner, "2027-03-11 09:00", "2027-03-11 12:00", "Course");
    await createTimeOff(await createEmployee(salon), "2027-03-09 09:00", "2027-03-09 12:00", "Dentist");

    const response = await salon.owner.api.get(`/businesses/${salon.business.id}/time-off`);

    expect(response.body.items).toMatchObject([{ reason: "Dentist" }, { reason: "Course" }]);
  });

  it("omits the time off of another business", async () => {
    const [salon, otherSalon] = [await createSalon(server), await createSalon(server)];
    await createTimeOff(otherSalon.owner, "2027-03-11 09:00", "2027-03-11 12:00");

    const response = await salon.owner.api.get(`/businesses/${salon.business.id}/time-off`);

    expect(response.body.items).toEqual([]);
  });
});
