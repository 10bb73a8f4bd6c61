import { expect, it } from "vitest";
import { cancelBooking, updateBooking } from "@/dev/testing/change-booking";
import { createSalon, createStaffBooking, readBody, type TestSalon } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import type { Booking, BookingDetail } from "@/shared/schemas/booking";

const server = await setUpTestServer();

function completeBookings({ owner, business }: TestSalon, bookings: Booking[]) {
  const batch = { bookings: bookings.map(({ id, version }) => ({ id, version })) };
  return owner.api.post(`/businesses/${business.id}/complete-bookings`).send(batch);
}

function getBooking({ owner }: TestSalon, { id }: Booking): Promise<BookingDetail> {
  return readBody(owner.api.get(`/bookings/${id}`));
}

it("completes each booking", async () => {
  const salon = await createSalon(server);
  const first = await createStaffBooking(salon, "2027-03-01 09:00");
  const second = await createStaffBooking(salon, "2027-03-02 09:00");

  await readBody(completeBookings(salon, [first, second]));

  expect(await getBooking(salon, first)).toMatchObject({ status: "completed", version: 2 });
  expect(await getBooking(salon, second)).toMatchObject({ status: "completed", version: 2 });
});

it("records the change in the booking's history", async () => {
  const salon = await createSalon(server);
  const booking = await createStaffBooking(salon, "2027-03-01 09:00");

  await readBody(completeBookings(salon, [booking]));

  expect(await getBooking(salon, booking)).toMatchObject({ events: [{ type: "created" }, { type: "changed" }] });
});

it("completes nothing if one version is stale", async () => {
  const salon = await createSalon(server);
  const unchanged = await createStaffBooking(salon, "2027-03-01 09:00");
  const changed = await createStaffBooking(salon, "2027-03-02 09:00");
  await updateBooking(salon.owner, changed, { status: "no_show" });

  const response = await completeBookings(salon, [unchanged, changed]);

  expect(response.body.error.code).toBe("stale");
  expect((await getBooking(salon, unchanged)).status).toBe("confirmed");
});

it("completes a booking that is listed twice once", async () => {
  const salon = await createSalon(server);
  const booking = await createStaffBooking(salon, "2027-03-01 09:00");

  await readBody(completeBookings(salon, [booking, booking]));

  expect((await getBooking(salon, booking)).version).toBe(2);
});

it("refuses a booking that has not started", async () => {
  const salon = await createSalon(server);

  const response = await completeBookings(salon, [await createStaffBooking(salon, "2027-03-08 11:00")]);

  expect(response.body.error.code).toBe("invalid_status");
});

it("refuses a cancelled booking", async () => {
  const salon = await createSalon(server);
  const booking = await cancelBooking(salon.owner, await createStaffBooking(salon, "2027-03-01 09:00"));

  expect((await completeBookings(salon, [booking])).body.error.code).toBe("invalid_status");
});

it("refuses a booking of another business", async () => {
  const otherBooking = await createStaffBooking(await createSalon(server), "2027-03-01 09:00");

  expect((await completeBookings(await createSalon(server), [otherBooking])).status).toBe(404);
});

it.each([0, 201])("refuses a batch of %i bookings", async (length) => {
  const salon = await createSalon(server);
  const booking = await createStaffBooking(salon, "2027-03-01 09:00");

  expect((await completeBookings(salon, Array(length).fill(booking))).status).toBe(400);
});
