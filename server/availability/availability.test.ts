import { describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
  setDailyHours,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { formatSlotTimes } from "@/dev/testing/test-time";

const server = await setUpTestServer();
const client = await createUser(server);

function requestAvailability(service, query, api = client.api) {
  return api.get("/availability").query({ serviceId: service.id, staffId: "any", date: "2027-03-09", ...query });
}

async function listSlotTimes(service, query) {
  return formatSlotTimes((await requestAvailability(service, query)).body.days[0].slots);
}

it("returns UTC instants for each requested date", async () => {
  const { owner, service } = await createSalon(server);
  await owner.api
    .put(`/staff/${owner.staffId}/hours`)
    .send({ shifts: [{ weekday: 2, start: "09:00", end: "09:45", breaks: [] }], autoBreakRule: null });

  const response = await requestAvailability(service, { dayCount: 2 });

  expect(response.body).toEqual({
    timeZone: "Europe/Berlin",
    days: [
      { date: "2027-03-09", isOpen: true, slots: ["2027-03-09T08:00:00.000Z"] },
      { date: "2027-03-10", isOpen: false, slots: [] },
    ],
  });
});

it("omits stored breaks", async () => {
  const { owner, service } = await createSalon(server);
  await setDailyHours(owner, { shift: "09:00-12:00", breaks: ["10:30-11:00"] });

  expect(await listSlotTimes(service)).toEqual(["09:00", "09:15", "09:30", "09:45", "11:00", "11:15"]);
});

it("omits a stored booking and its buffer", async () => {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "09:00-12:00" });
  await createStaffBooking(salon, "2027-03-09 10:00");

  expect(await listSlotTimes(salon.service)).toEqual(["09:00", "09:15", "10:45", "11:00", "11:15"]);
});

it("omits a booking that started on the previous date", async () => {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "00:00-01:30" });
  await createStaffBooking(salon, "2027-03-08 23:30", { durationMin: 60, allowOutsideHours: true });

  expect(await listSlotTimes(salon.service)).toEqual(["00:45"]);
});

it("offers the time of a cancelled booking", async () => {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "09:00-09:45" });
  const booking = await createStaffBooking(salon, "2027-03-09 09:00");

  await salon.owner.api.post(`/bookings/${booking.id}/cancel`).send({ version: 1 });

  expect(await listSlotTimes(salon.service)).toEqual(["09:00"]);
});

it("applies the stored auto-break rule", async () => {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "09:00-12:00", autoBreakRule: { afterMin: 120, breakMin: 15 } });
  await createStaffBooking(salon, "2027-03-09 09:00", { durationMin: 110 });

  expect(await listSlotTimes(salon.service)).toEqual(["11:15"]);
});

it("applies the lead time from the server's clock", async () => {
  const { owner, service } = await createSalon(server, { leadTimeMin: 30 });
  await setDailyHours(owner, { shift: "09:00-12:00" });
  server.setNow("2027-03-09T10:20:00+01:00");

  expect(await listSlotTimes(service)).toEqual(["11:00", "11:15"]);
});

it("offers no slots of a staff member who is not bookable", async () => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon, { bookable: false });

  expect(await listSlotTimes(salon.service, { staffId: employee.staffId })).toEqual([]);
});

it("returns not_found for a staff member of another business", async () => {
  const [salon, otherSalon] = [await createSalon(server), await createSalon(server)];

  expect((await requestAvailability(salon.service, { staffId: otherSalon.owner.staffId })).status).toBe(404);
});

it("returns not_found for an archived service", async () => {
  const service = await createService(await createSalon(server), { archived: true });

  expect((await requestAvailability(service)).status).toBe(404);
});

it.each([
  ["date", "2027-02-30"],
  ["dayCount", 43],
  ["staffId", "anyone"],
])("names the parameter when %s is %j", async (parameterName, value) => {
  const { service } = await createSalon(server);

  const response = await requestAvailability(service, { [parameterName]: value });

  expect(Object.keys(response.body.error.details.fields)).toEqual([parameterName]);
});

describe("with excludeBookingId", () => {
  it("frees that booking's time and uses its length, even if the service has changed and is archived", async () => {
    const salon = await createSalon(server);
    await setDailyHours(salon.owner, { shift: "09:00-12:00" });
    const massage = await createService(salon, { durationMin: 60, bufferMin: 0 });
    const booking = await createClientBooking(salon, client, "2027-03-09 09:00", { serviceId: massage.id });
    await createStaffBooking(salon, "2027-03-09 11:00");
    await salon.owner.api.patch(`/services/${massage.id}`).send({ durationMin: 90, archived: true });

    const times = await listSlotTimes(massage, { excludeBookingId: booking.id });

    expect(times).toEqual(["09:00", "09:15", "09:30", "09:45", "10:00"]);
  });

  it.each([
    ["no token", 401],
    ["another client", 404],
    ["the booking's client", 200],
    ["a colleague", 404],
    ["the assigned staff member", 200],
    ["a removed staff member", 404],
    ["the owner", 200],
    ["another business's owner", 404],
  ] as const)("answers %s with %i", async (caller, expectedStatus) => {
    const { api, salon, booking } = await createAccessScenario(server, caller);

    expect((await requestAvailability(salon.service, { excludeBookingId: booking.id }, api)).status).toBe(
      expectedStatus,
    );
  });
});
