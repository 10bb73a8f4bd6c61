import { beforeAll, describe, expect, it } from "vitest";
import { createClient, createPastVisit, getClient, listPendingReminderChannels } from "@/dev/testing/client-fixtures";
import {
  buildBookingInput,
  createBusiness,
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  type TestSalon,
  type TestStaffMember,
  type TestUser,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import type { Booking } from "@/shared/schemas/booking";

const server = await setUpTestServer();

describe("a client with bookings of two staff members", () => {
  let salon: TestSalon;
  let employee: TestStaffMember;
  let clientId: string;

  beforeAll(async () => {
    salon = await createSalon(server);
    employee = await createEmployee(salon);
    clientId = (await createClient(salon)).id;
    await createPastVisit(salon, "2027-03-01 10:00", { clientId, staffId: employee.staffId, priceMinor: 4000 });
    await createPastVisit(salon, "2027-03-02 10:00", { clientId });
    await createPastVisit(salon, "2027-03-03 10:00", { clientId, status: "no_show" });
    await createStaffBooking(salon, "2027-03-10 10:00", { clientId, staffId: employee.staffId });
    await createStaffBooking(salon, "2027-03-09 10:00", { clientId });
  });

  async function listBookingDates({ api }: TestUser, params: object): Promise<string[]> {
    const response = await api.get(`/clients/${clientId}/bookings`).query(params);
    return response.body.items.map(({ startAt }: Booking) => startAt.slice(0, 10));
  }

  it("gives the owner the figures of all bookings", async () => {
    expect(await getClient(salon, clientId)).toMatchObject({
      visitCount: 2,
      spentMinor: 6500,
      noShowCount: 1,
      upcomingBookingCount: 2,
      lastVisitAt: "2027-03-02T09:00:00.000Z",
      nextVisitAt: "2027-03-09T09:00:00.000Z",
    });
  });

  it("gives a staff member the figures of their own bookings", async () => {
    const response = await employee.api.get(`/clients/${clientId}`);

    expect(response.body).toMatchObject({
      visitCount: 1,
      spentMinor: 4000,
      noShowCount: 0,
      upcomingBookingCount: 1,
      lastVisitAt: "2027-03-01T09:00:00.000Z",
      nextVisitAt: "2027-03-10T09:00:00.000Z",
    });
  });

  it("lists upcoming bookings earliest first", async () => {
    expect(await listBookingDates(salon.owner, { period: "upcoming" })).toEqual(["2027-03-09", "2027-03-10"]);
  });

  it("lists past bookings latest first", async () => {
    expect(await listBookingDates(salon.owner, { period: "past" })).toEqual(["2027-03-03", "2027-03-02", "2027-03-01"]);
  });

  it("continues after the cursor", async () => {
    const firstPage = await salon.owner.api.get(`/clients/${clientId}/bookings?period=past`);

    const dates = await listBookingDates(salon.owner, { period: "past", cursor: firstPage.body.items[0].id });

    expect(dates).toEqual(["2027-03-02", "2027-03-01"]);
  });

  it.each([
    ["upcoming", ["2027-03-10"]],
    ["past", ["2027-03-01"]],
  ])("lists only a staff member's own %s bookings", async (period, expectedDates) => {
    expect(await listBookingDates(employee, { period })).toEqual(expectedDates);
  });
});

describe("POST /businesses/:id/clients", () => {
  it("normalizes the phone number and the email address", async () => {
    const client = await createClient(await createBusiness(server), {
      phone: "030 23125042",
      email: " Mia@Example.com",
    });

    expect(client).toMatchObject({ phone: "+493023125042", email: "mia@example.com" });
  });

  it.each([
    ["name", " ", "Enter a name"],
    ["phone", "12", "Enter a full phone number, with its area code"],
    ["email", "mia@", "Enter an email address like name@example.com"],
  ])("names the field when %s is %j", async (fieldName, value, expectedMessage) => {
    const { business, owner } = await createBusiness(server);

    const response = await owner.api
      .post(`/businesses/${business.id}/clients`)
      .send({ name: "Mia", [fieldName]: value });

    expect(response.body.error.details.fields).toEqual({ [fieldName]: expectedMessage });
  });
});

describe("PATCH /clients/:id", () => {
  it("clears a blank field and keeps an omitted one", async () => {
    const salon = await createBusiness(server);
    const { id } = await createClient(salon, { phone: "030 23125042", email: "mia@example.com" });

    const response = await salon.owner.api.patch(`/clients/${id}`).send({ email: "" });

    expect(response.body).toMatchObject({ name: "Mia Kranz", phone: "+493023125042", email: null });
  });

  it("makes a renamed client searchable by the new name", async () => {
    const salon = await createBusiness(server);
    const { id } = await createClient(salon);

    await salon.owner.api.patch(`/clients/${id}`).send({ name: "Mia Núñez" });

    const response = await salon.owner.api.get(`/businesses/${salon.business.id}/clients?query=nunez`);
    expect(response.body.items).toMatchObject([{ id }]);
  });

  it("replaces a pending text reminder with emails once the client has an email address", async () => {
    const salon = await createSalon(server);
    const booking = await createStaffBooking(salon, "2027-03-10 10:00", {
      client: { name: "Mia", phone: "030 23125042" },
    });

    await salon.owner.api.patch(`/clients/${booking.clientId}`).send({ email: "mia@example.com" });

    expect(await listPendingReminderChannels(salon, booking.id)).toEqual(["email", "email"]);
  });
});

describe("a blocked client", () => {
  async function createBlockedClient(): Promise<{ salon: TestSalon; user: TestUser; clientId: string }> {
    const salon = await createSalon(server);
    const user = await createUser(server);
    const { clientId } = await createClientBooking(salon, user, "2027-03-09 10:00");
    await salon.owner.api.patch(`/clients/${clientId}`).send({ blocked: true });
    return { salon, user, clientId };
  }

  it("cannot book online", async () => {
    const { salon, user } = await createBlockedClient();

    const response = await user.api.post("/bookings").send(buildBookingInput(salon, "2027-03-10 10:00"));

    expect(response.status).toBe(403);
  });

  it("can be booked by the team", async () => {
    const { salon, clientId } = await createBlockedClient();

    expect(await createStaffBooking(salon, "2027-03-10 10:00", { clientId })).toMatchObject({ status: "confirmed" });
  });

  it("can book online once unblocked", async () => {
    const { salon, user, clientId } = await createBlockedClient();
    await salon.owner.api.patch(`/clients/${clientId}`).send({ blocked: false });

    expect(await createClientBooking(salon, user, "2027-03-10 10:00")).toMatchObject({ status: "confirmed" });
  });
});
