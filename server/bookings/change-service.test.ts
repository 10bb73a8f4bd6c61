import { describe, expect, it } from "vitest";
import { updateBooking } from "@/dev/testing/change-booking";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
} from "@/dev/testing/fixtures";
import { registerDevice } from "@/dev/testing/jobs";
import { readEmails, readPushes } from "@/dev/testing/messages";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createStaffMember } from "@/dev/testing/staff-fixtures";
import { parseBerlinTime } from "@/dev/testing/test-time";

const server = await setUpTestServer();

const COLOUR = { name: "Colour", durationMin: 90, bufferMin: 15, priceMinor: 7500 };

/** Books a Cut (30 minutes and a 10-minute buffer) at a salon that also offers Colour. */
async function createBookedSalon(colourOverrides = {}) {
  const salon = await createSalon(server);
  const colour = await createService(salon, { ...COLOUR, ...colourOverrides });
  const client = await createUser(server);
  const booking = await createClientBooking(salon, client, "2027-03-09 09:00");
  return { ...salon, client, booking, colourId: colour.id };
}

function requestService(user, booking, serviceId: string) {
  return user.api.patch(`/bookings/${booking.id}`).send({ version: booking.version, serviceId });
}

describe("changing the service of a booking", () => {
  it("copies the name, length, buffer and price of the new service", async () => {
    const { owner, booking, colourId } = await createBookedSalon();

    expect(await updateBooking(owner, booking, { serviceId: colourId })).toMatchObject({
      serviceName: "Colour",
      endAt: parseBerlinTime("2027-03-09 10:30"),
      bufferMin: 15,
      priceMinor: 7500,
    });
  });

  it("prefers the duration and price of the request", async () => {
    const { owner, booking, colourId } = await createBookedSalon();

    const changed = await updateBooking(owner, booking, { serviceId: colourId, durationMin: 60, priceMinor: 6000 });

    expect(changed).toMatchObject({ endAt: parseBerlinTime("2027-03-09 10:00"), priceMinor: 6000 });
  });

  it("keeps the times of a completed booking", async () => {
    const salon = await createBookedSalon();
    const booking = await createStaffBooking(salon, "2027-03-08 09:00");
    const completed = await updateBooking(salon.owner, booking, { status: "completed" });

    const changed = await updateBooking(salon.owner, completed, { serviceId: salon.colourId });

    expect(changed).toMatchObject({ serviceName: "Colour", endAt: parseBerlinTime("2027-03-08 09:30") });
  });

  it.each([
    ["duration", { durationMin: 90, bufferMin: 0 }],
    ["buffer", { durationMin: 30, bufferMin: 20 }],
  ])("is refused if the new %s overlaps the next booking", async (_part, length) => {
    const salon = await createBookedSalon(length);
    await createStaffBooking(salon, "2027-03-09 09:45");

    const response = await requestService(salon.owner, salon.booking, salon.colourId);

    expect(response.body.error.code).toBe("slot_taken");
  });

  it("emails the client even if the times stay the same", async () => {
    const { owner, client, booking, colourId } = await createBookedSalon({ durationMin: 30, bufferMin: 10 });
    await readEmails(server, client);

    await updateBooking(owner, booking, { serviceId: colourId });

    expect((await readEmails(server, client)).at(-1).subject).toMatch(/^Changed: Colour, /);
  });

  it("is not a minor change for the team even if the times stay the same", async () => {
    const salon = await createBookedSalon({ durationMin: 30, bufferMin: 10 });
    const employee = await createEmployee(salon);
    await registerDevice(employee);
    const booking = await createStaffBooking(salon, "2027-03-09 09:00", { staffId: employee.staffId });
    await readPushes(server, employee);

    await updateBooking(salon.owner, booking, { serviceId: salon.colourId });

    expect((await readPushes(server, employee)).at(-1).data.isMinorChange).toBe(false);
  });

  it("chooses any staff member among those who offer the new service", async () => {
    const salon = await createSalon(server);
    const booking = await createStaffBooking(salon, "2027-03-09 09:00");
    const { id: colouristId } = await createStaffMember(salon);
    const colour = await createService(salon, { ...COLOUR, staffIds: [colouristId] });

    const changed = await updateBooking(salon.owner, booking, { serviceId: colour.id, staffId: "any" });

    expect(changed.staffId).toBe(colouristId);
  });

  it("is forbidden for the client", async () => {
    const { client, booking, colourId } = await createBookedSalon();

    expect((await requestService(client, booking, colourId)).status).toBe(403);
  });

  it("does not find an archived service", async () => {
    const { owner, booking, colourId } = await createBookedSalon({ archived: true });

    expect((await requestService(owner, booking, colourId)).status).toBe(404);
  });

  it("does not find a service of another business", async () => {
    const { owner, booking } = await createBookedSalon();
    const otherSalon = await createSalon(server);

    expect((await requestService(owner, booking, otherSalon.service.id)).status).toBe(404);
  });
});
