import { expect, it } from "vitest";
import {
  buildEmail,
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  joinSalon,
  readBody,
  type TestUser,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createStaffMember } from "@/dev/testing/staff-fixtures";
import type { DeletionPreview } from "@/shared/schemas/account-deletion";
import type { Booking } from "@/shared/schemas/booking";

const server = await setUpTestServer();

function getPreview(user: TestUser): Promise<DeletionPreview> {
  return readBody(user.api.get("/me/deletion-preview"));
}

/** Copies `booking` to each of the `copyCount` hours after it, each time for a copy of its client. */
async function copyWithNewClients(booking: Booking, copyCount: number) {
  await server.context.pools.general.query(
    `with new_clients as (
       insert into clients (business_id, name, search_name, phone, created_at)
       select business_id, name, search_name, phone, created_at from clients, generate_series(1, $3) where id = $2
       returning id
     )
     insert into bookings (business_id, service_id, staff_id, client_id, start_at, end_at, occupied_until, service_name,
       buffer_min, price_minor, currency, source, created_at, updated_at)
     select business_id, service_id, staff_id, copies.id, start_at + shift, end_at + shift, occupied_until + shift,
       service_name, buffer_min, price_minor, currency, source, created_at, updated_at
     from bookings, (select id, row_number() over () * interval '1 hour' as shift from new_clients) copies
     where bookings.id = $1`,
    [booking.id, booking.clientId, copyCount],
  );
}

it("counts each upcoming booking once, in the user's role at its business", async () => {
  const ownSalon = await createSalon(server);
  const user = ownSalon.owner;
  await createStaffBooking(ownSalon, "2027-03-01 09:00");
  await createStaffBooking(ownSalon, "2027-03-09 09:00");
  await createClientBooking(ownSalon, user, "2027-03-09 10:00");
  const employer = await createSalon(server, { name: "Oak Barbers" });
  await createStaffBooking(employer, "2027-03-09 09:00", { staffId: await joinSalon(employer, user) });
  await createClientBooking(await createSalon(server, { name: "Elm Dental" }), user, "2027-03-09 09:00");

  expect(await getPreview(user)).toMatchObject({
    closures: [{ business: { name: "Willow Studio" }, bookingCount: 2 }],
    employments: [{ businessName: "Oak Barbers", bookingCount: 1 }],
    appointments: [{ businessName: "Elm Dental", bookingCount: 1 }],
  });
});

it("reveals nothing about a business whose invite is pending", async () => {
  const user = await createUser(server);
  await createStaffMember(await createSalon(server), { email: user.email });

  expect(await getPreview(user)).toEqual({ closures: [], employments: [], appointments: [] });
});

it("counts clients by how they can be notified", async () => {
  const salon = await createSalon(server);
  await createClientBooking(salon, await createUser(server), "2027-03-09 09:00");
  await createStaffBooking(salon, "2027-03-09 10:00", { client: { name: "Iris Lund", email: buildEmail() } });
  await createStaffBooking(salon, "2027-03-09 11:00", { client: { name: "Tess Moran", phone: "+4915123456789" } });
  await createStaffBooking(salon, "2027-03-09 12:00", { client: { name: "Kai Mori" } });

  expect((await getPreview(salon.owner)).closures).toMatchObject([
    { emailedClientCount: 2, phoneOnlyClientCount: 1, unreachableClientCount: 1 },
  ]);
});

it("lists each phone-only client once, earliest booking first", async () => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-10 09:00", { client: { name: "Kai Mori", phone: "+4915123456780" } });
  const { clientId } = await createStaffBooking(salon, "2027-03-11 09:00", {
    client: { name: "Tess Moran", phone: "+4915123456789" },
  });
  await createStaffBooking(salon, "2027-03-09 09:00", { clientId });

  expect((await getPreview(salon.owner)).closures[0].phoneOnlyClients).toMatchObject([
    { name: "Tess Moran", phone: "+4915123456789", nextStartAt: "2027-03-09T08:00:00.000Z", bookingCount: 2 },
    { name: "Kai Mori", phone: "+4915123456780", nextStartAt: "2027-03-10T08:00:00.000Z", bookingCount: 1 },
  ]);
});

it("lists 1000 of 1001 phone-only clients and counts them all", async () => {
  const salon = await createSalon(server);
  const client = { name: "Kai Mori", phone: "+4915123456780" };
  await copyWithNewClients(await createStaffBooking(salon, "2027-03-09 09:00", { client }), 1000);

  const [{ phoneOnlyClients, phoneOnlyClientCount }] = (await getPreview(salon.owner)).closures;

  expect({ listedCount: phoneOnlyClients.length, phoneOnlyClientCount }).toEqual({
    listedCount: 1000,
    phoneOnlyClientCount: 1001,
  });
});

it("counts only the employees who have access", async () => {
  const salon = await createSalon(server);
  await createEmployee(salon);
  await createStaffMember(salon);

  expect((await getPreview(salon.owner)).closures).toMatchObject([{ employeeCount: 1 }]);
});
