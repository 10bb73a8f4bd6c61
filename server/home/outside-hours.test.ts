import { expect, it } from "vitest";
import { createEmployee, createSalon, createStaffBooking, setDailyHours, type TestSalon } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { listOutsideHoursBookingIds } from "./outside-hours";

const server = await setUpTestServer();

function listBookingIds({ business, owner }: TestSalon, staffIds = [owner.staffId]): Promise<string[]> {
  const { db, clock } = server.context;
  return listOutsideHoursBookingIds(db, staffIds, business.timeZone, clock.getNow());
}

it.each([
  ["starts with the shift", "09:00", 0],
  ["has a buffer that ends with the shift", "11:20", 0],
  ["starts before the shift", "08:59", 1],
  ["has a buffer that ends after the shift", "11:21", 1],
  ["spans a break", "10:15", 1],
])("a booking that %s, at %s, gives %i outside hours", async (_description, time, expectedCount) => {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "09:00-12:00", breaks: ["10:30-10:45"] });
  await createStaffBooking(salon, `2027-03-09 ${time}`, { allowOutsideHours: true });

  expect(await listBookingIds(salon)).toHaveLength(expectedCount);
});

it("lists the booking of a staff member without shifts", async () => {
  const salon = await createSalon(server);
  await salon.owner.api
    .put(`/staff/${salon.owner.staffId}/hours`)
    .send({ shifts: [], autoBreakRule: null })
    .expect(200);
  const booking = await createStaffBooking(salon, "2027-03-09 09:00", { allowOutsideHours: true });

  expect(await listBookingIds(salon)).toEqual([booking.id]);
});

it("does not list a last booking that ends in the next day's shift", async () => {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "00:00-24:00" });
  await createStaffBooking(salon, "2027-03-09 23:45");

  expect(await listBookingIds(salon)).toEqual([]);
});

it("checks each staff member up to their own last booking", async () => {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-09 09:00");
  await createStaffBooking(salon, "2028-03-07 09:00", { staffId });
  const booking = await createStaffBooking(salon, "2028-03-06 18:00", { staffId, allowOutsideHours: true });

  expect(await listBookingIds(salon, [salon.owner.staffId, staffId])).toEqual([booking.id]);
});

it("checks 730 days ahead", async () => {
  const salon = await createSalon(server);
  const booking = await createStaffBooking(salon, "2029-03-07 23:00", { allowOutsideHours: true });
  await createStaffBooking(salon, "2029-03-08 07:00", { allowOutsideHours: true });

  expect(await listBookingIds(salon)).toEqual([booking.id]);
});
