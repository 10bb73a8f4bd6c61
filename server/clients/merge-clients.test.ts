import type { Test } from "supertest";
import { expect, it } from "vitest";
import { createClient, createPastVisit, getClient, listPendingReminderChannels } from "@/dev/testing/client-fixtures";
import {
  buildBookingInput,
  createClientBooking,
  createSalon,
  createStaffBooking,
  createUser,
  type TestSalon,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

function requestMerge({ owner }: TestSalon, clientId: string, duplicateId: string): Test {
  return owner.api.post(`/clients/${clientId}/merge`).send({ duplicateId });
}

it("keeps the bookings and no-shows of both clients", async () => {
  const salon = await createSalon(server);
  const client = await createClient(salon);
  const duplicate = await createClient(salon);
  await createPastVisit(salon, "2027-03-01 10:00", { clientId: client.id, status: "no_show" });
  await createPastVisit(salon, "2027-03-02 10:00", { clientId: duplicate.id, status: "no_show" });
  await createPastVisit(salon, "2027-03-03 10:00", { clientId: duplicate.id });
  await createStaffBooking(salon, "2027-03-09 10:00", { clientId: duplicate.id });

  const response = await requestMerge(salon, client.id, duplicate.id);

  expect(response.body).toMatchObject({ noShowCount: 2, visitCount: 1, spentMinor: 2500, upcomingBookingCount: 1 });
});

it("keeps the notes and contact data of both clients", async () => {
  const salon = await createSalon(server);
  const client = await createClient(salon, { phone: "030 23125001", note: "Sensitive scalp" });
  const duplicate = await createClient(salon, { phone: "030 23125002", email: "mia@example.com", note: "Mornings" });

  await requestMerge(salon, client.id, duplicate.id);

  expect(await getClient(salon, client.id)).toMatchObject({
    phone: "+493023125001",
    email: "mia@example.com",
    note: "Sensitive scalp\nMornings\nOther phone: +49 30 23125002",
  });
});

it("deletes the duplicate", async () => {
  const salon = await createSalon(server);
  const duplicate = await createClient(salon);

  await requestMerge(salon, (await createClient(salon)).id, duplicate.id);

  expect((await salon.owner.api.get(`/clients/${duplicate.id}`)).status).toBe(404);
});

it("shows the duplicate's user the bookings of both clients", async () => {
  const salon = await createSalon(server);
  const user = await createUser(server);
  const ownBooking = await createClientBooking(salon, user, "2027-03-09 10:00");
  const phoneBooking = await createStaffBooking(salon, "2027-03-10 10:00", { client: { name: "Mia K." } });

  await requestMerge(salon, phoneBooking.clientId, ownBooking.clientId);

  expect((await user.api.get("/me/bookings")).body.items).toMatchObject([
    { id: ownBooking.id },
    { id: phoneBooking.id },
  ]);
});

it("schedules reminders for a booking whose client had no contact data", async () => {
  const salon = await createSalon(server);
  const client = await createClient(salon, { email: "mia@example.com" });
  const booking = await createStaffBooking(salon, "2027-03-10 10:00", { client: { name: "Mia K." } });

  await requestMerge(salon, client.id, booking.clientId);

  expect(await listPendingReminderChannels(salon, booking.id)).toEqual(["email", "email"]);
});

it("moves or refuses a booking that is made for the duplicate at the same time", async () => {
  const salon = await createSalon(server);
  const client = await createClient(salon);
  const duplicate = await createClient(salon);
  const input = buildBookingInput(salon, "2027-03-09 10:00", { source: "staff", clientId: duplicate.id });

  const [bookingResponse] = await Promise.all([
    salon.owner.api.post("/bookings").send(input),
    requestMerge(salon, client.id, duplicate.id),
  ]);

  const { upcomingBookingCount } = await getClient(salon, client.id);
  expect({ status: bookingResponse.status, upcomingBookingCount }).toBeOneOf([
    { status: 201, upcomingBookingCount: 1 },
    { status: 404, upcomingBookingCount: 0 },
  ]);
});

it("refuses two clients that are linked to different users", async () => {
  const salon = await createSalon(server);
  const first = await createClientBooking(salon, await createUser(server), "2027-03-09 10:00");
  const second = await createClientBooking(salon, await createUser(server), "2027-03-10 10:00");

  const response = await requestMerge(salon, first.clientId, second.clientId);

  expect(response.body.error.details.fields).toEqual({
    duplicateId: "These clients have separate Dayleaf accounts and can’t be merged.",
  });
});

it("refuses to merge a client with itself", async () => {
  const salon = await createSalon(server);
  const { id } = await createClient(salon);

  const response = await requestMerge(salon, id, id);

  expect(response.body.error.details.fields).toEqual({ duplicateId: "Choose a different client." });
});

it("refuses a duplicate of another business", async () => {
  const salon = await createSalon(server);
  const foreignClient = await createClient(await createSalon(server));

  const response = await requestMerge(salon, (await createClient(salon)).id, foreignClient.id);

  expect(response.status).toBe(404);
});

it("refuses notes that together exceed the length limit instead of truncating them", async () => {
  const salon = await createSalon(server);
  const client = await createClient(salon, { note: "a".repeat(1000) });
  const duplicate = await createClient(salon, { note: "b".repeat(1000) });

  const response = await requestMerge(salon, client.id, duplicate.id);

  expect(response.body.error.details.fields).toEqual({
    note: "Together their notes are too long. Shorten one, then merge again.",
  });
});
