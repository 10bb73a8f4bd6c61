import { expect, it } from "vitest";
import { createClient, createPastVisit, listPendingReminderChannels } from "@/dev/testing/client-fixtures";
import { createClientBooking, createSalon, createStaffBooking, createUser } from "@/dev/testing/fixtures";
import { searchDatabase } from "@/dev/testing/search-database";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

it("leaves the client's name, email address and notes in no table", async () => {
  const salon = await createSalon(server);
  const { id } = await createClient(salon, { name: "Ottoline", email: "ottoline@example.com", note: "Ottoline: tea" });
  await createPastVisit(salon, "2027-03-01 10:00", { clientId: id, note: "From Ottoline" });
  await createStaffBooking(salon, "2027-03-10 10:00", { clientId: id, staffNote: "Ottoline pays cash" });
  expect(await searchDatabase(server, ["ottoline"])).toEqual(["public.bookings", "public.clients"]);

  await salon.owner.api.delete(`/clients/${id}?cancelUpcomingBookings=true`);

  expect(await searchDatabase(server, ["ottoline"])).toEqual([]);
});

it("keeps a completed booking and its price, without a client", async () => {
  const salon = await createSalon(server);
  const visit = await createPastVisit(salon, "2027-03-01 10:00", { client: { name: "Mia" } });

  await salon.owner.api.delete(`/clients/${visit.clientId}`);

  const response = await salon.owner.api.get(`/bookings/${visit.id}`);
  expect(response.body).toMatchObject({ status: "completed", priceMinor: 2500, clientId: null, clientName: null });
});

it("lists upcoming bookings instead of erasing, unless cancelUpcomingBookings is set", async () => {
  const salon = await createSalon(server);
  const booking = await createStaffBooking(salon, "2027-03-10 10:00", { client: { name: "Mia" } });

  const response = await salon.owner.api.delete(`/clients/${booking.clientId}`);

  expect(response.body.error).toMatchObject({
    code: "has_future_bookings",
    details: { bookings: [{ id: booking.id }] },
  });
});

it("cancels upcoming bookings and records the cancellation", async () => {
  const salon = await createSalon(server);
  const booking = await createStaffBooking(salon, "2027-03-10 10:00", { client: { name: "Mia" } });

  await salon.owner.api.delete(`/clients/${booking.clientId}?cancelUpcomingBookings=true`);

  const response = await salon.owner.api.get(`/bookings/${booking.id}`);
  expect(response.body).toMatchObject({ status: "cancelled", events: [{ type: "created" }, { type: "cancelled" }] });
});

it("leaves no reminder pending", async () => {
  const salon = await createSalon(server);
  const booking = await createClientBooking(salon, await createUser(server), "2027-03-10 10:00");

  await salon.owner.api.delete(`/clients/${booking.clientId}?cancelUpcomingBookings=true`);

  expect(await listPendingReminderChannels(salon, booking.id)).toEqual([]);
});
