import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createPastVisit, getClient } from "@/dev/testing/client-fixtures";
import {
  buildAnonymousApi,
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  deleteAccount,
  readBody,
} from "@/dev/testing/fixtures";
import { registerDevice, runMinuteCron, waitForJobs } from "@/dev/testing/jobs";
import { readEmails, readPushes } from "@/dev/testing/messages";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createStaffMember, listStaffMembers } from "@/dev/testing/staff-fixtures";

const server = await setUpTestServer();

async function createBookedSalon(berlinTime = "2027-03-09 09:00") {
  const salon = await createSalon(server);
  const client = await createUser(server);
  const booking = await createClientBooking(salon, client, berlinTime);
  await waitForJobs(server);
  return { ...salon, client, booking };
}

describe("any user", () => {
  it.each([
    ["delete", "/me"],
    ["get", "/me/deletion-preview"],
  ] as const)("needs a token for %s %s", async (method, path) => {
    expect((await buildAnonymousApi(server)[method](path)).status).toBe(401);
  });

  it("is signed out on their other phone", async () => {
    const user = await createUser(server);
    const otherPhone = await createUser(server, { email: user.email });

    await deleteAccount(user);

    expect((await otherPhone.api.get("/me")).status).toBe(401);
  });

  it("can sign up again with the same address, without their history", async () => {
    const { client } = await createBookedSalon();
    await deleteAccount(client);

    const newUser = await createUser(server, { email: client.email });

    expect((await newUser.api.get("/me/bookings?period=past")).body.items).toEqual([]);
  });
});

describe("a client", () => {
  it("has an appointment cancelled although the cutoff has passed", async () => {
    const { owner, client, booking } = await createBookedSalon("2027-03-08 11:00");

    await deleteAccount(client);

    const { body } = await owner.api.get(`/bookings/${booking.id}`);
    expect(body).toMatchObject({ status: "cancelled", clientId: null, clientName: "Former client" });
  });

  it("causes a push to the business that does not name them", async () => {
    const { owner, client } = await createBookedSalon();
    await registerDevice(owner);

    await deleteAccount(client);

    expect(await readPushes(server, owner)).toMatchObject([
      { title: "Booking cancelled", body: "Former client · Cut, Tue, 9 Mar at 09:00" },
    ]);
  });

  it("appears as a former client in the inbox", async () => {
    const { owner, client } = await createBookedSalon();

    await deleteAccount(client);

    expect((await owner.api.get("/inbox")).body.items).toMatchObject([
      { type: "cancelled", clientName: "Former client" },
      { type: "created", clientName: "Former client" },
    ]);
  });

  it("leaves a completed visit with its price", async () => {
    const salon = await createBookedSalon();
    const visit = await createPastVisit(salon, "2027-03-01 09:00", { clientId: salon.booking.clientId });

    await deleteAccount(salon.client);

    const { body } = await salon.owner.api.get(`/bookings/${visit.id}`);
    expect(body).toMatchObject({ status: "completed", priceMinor: 2500, clientName: "Former client" });
  });

  it("disappears from the client list", async () => {
    const { owner, business, client } = await createBookedSalon();

    await deleteAccount(client);

    expect((await owner.api.get(`/businesses/${business.id}/clients`)).body.items).toEqual([]);
  });

  it("leaves the booking of a relative who shares their email", async () => {
    const salon = await createBookedSalon();
    const { id } = await createStaffBooking(salon, "2027-03-09 11:00", {
      client: { name: "Leo Kranz", email: salon.client.email },
    });

    await deleteAccount(salon.client);

    const { body } = await salon.owner.api.get(`/bookings/${id}`);
    expect(body).toMatchObject({ status: "confirmed", clientName: "Leo Kranz", client: { email: null } });
  });

  it("does not affect a record that has only their name and unverified phone", async () => {
    const contact = { name: "Mia Kranz", phone: "+4915123456789" };
    const salon = await createSalon(server);
    const { clientId } = await createStaffBooking(salon, "2027-03-09 11:00", { client: contact });

    await deleteAccount(await createUser(server, contact));

    expect(await getClient(salon, clientId)).toMatchObject(contact);
  });
});

describe("a staff member", () => {
  it("leaves their future bookings confirmed", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    const { id } = await createStaffBooking(salon, "2027-03-09 09:00", { staffId: employee.staffId });

    await deleteAccount(employee);

    const { body } = await salon.owner.api.get(`/bookings/${id}`);
    expect(body).toMatchObject({ status: "confirmed", staffId: employee.staffId, staffName: "Former staff" });
  });

  it("stays on the team as a deleted account that cannot be booked", async () => {
    const salon = await createSalon(server);

    await deleteAccount(await createEmployee(salon));

    expect(await listStaffMembers(salon)).toMatchObject([
      { name: "Ana Silva", bookable: true },
      { name: "Former staff", bookable: false, userId: null, inviteStatus: "accepted" },
    ]);
  });

  it("has their photo deleted", async () => {
    const employee = await createEmployee(await createSalon(server));
    const image = await sharp({ create: { width: 64, height: 64, channels: 3, background: "red" } })
      .jpeg()
      .toBuffer();
    const upload = employee.api.put(`/staff/${employee.staffId}/photo`).type("application/octet-stream").send(image);
    const { photoId } = await readBody<{ photoId: string }>(upload);

    await deleteAccount(employee);

    expect((await buildAnonymousApi(server).get(`/photos/${photoId}`)).status).toBe(404);
  });
});

describe("the recipient of an invite", () => {
  it("is erased from an invite that has only their first name", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server, { name: "Mia Kranz" });
    await createStaffMember(salon, { name: "mia", email: user.email });

    await deleteAccount(user);

    expect((await listStaffMembers(salon))[1]).toMatchObject({ name: "Former staff", email: null });
  });

  it("has only their email removed from an invite for somebody else", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server, { name: "Mia Kranz" });
    await createStaffMember(salon, { name: "Dev Patel", email: user.email });

    await deleteAccount(user);

    expect((await listStaffMembers(salon))[1]).toMatchObject({ name: "Dev Patel", email: null, bookable: true });
  });
});

describe("an owner", () => {
  it("ends the staff's access", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);

    await deleteAccount(salon.owner);

    expect((await employee.api.get(`/businesses/${salon.business.id}/clients`)).status).toBe(404);
  });

  it("disables the booking code", async () => {
    const { owner, business, client } = await createBookedSalon();

    await deleteAccount(owner);

    expect((await client.api.get(`/businesses/by-code/${business.bookingCode}`)).status).toBe(404);
  });

  it("causes a cancellation email that explains the closure", async () => {
    const { owner, client } = await createBookedSalon();

    await deleteAccount(owner);

    expect((await readEmails(server, client)).at(-1)).toMatchObject({
      subject: "Cancelled: Cut, Tue, 9 Mar at 09:00 · Willow Studio",
      text: expect.stringContaining("Willow Studio no longer takes bookings on Dayleaf."),
    });
  });

  it("causes a cancellation email without a staff name, contact details or booking link", async () => {
    const { owner, client } = await createBookedSalon();

    await deleteAccount(owner);

    expect((await readEmails(server, client)).at(-1).text).not.toMatch(/Ana|Former staff|Phone|reply|http/);
  });

  it("causes a push to the client without a staff name", async () => {
    const { owner, client } = await createBookedSalon();
    await registerDevice(client);

    await deleteAccount(owner);

    expect(await readPushes(server, client)).toMatchObject([
      { title: "Appointment cancelled · Willow Studio", body: "Cut, Tue, 9 Mar at 09:00" },
    ]);
  });

  it("leaves the client their cancelled appointment after the client list is erased", async () => {
    const { owner, client } = await createBookedSalon();
    await deleteAccount(owner);
    await waitForJobs(server);

    await runMinuteCron(server);

    expect((await client.api.get("/me/bookings?period=past")).body.items).toMatchObject([
      { status: "cancelled", clientName: "Former client", business: { name: "Willow Studio", active: false } },
    ]);
  });
});
