import { expect, it } from "vitest";
import { createSalon, createStaffBooking, setDailyHours, type TestSalon } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { listOutsideHoursBookingIds } from "./outside-hours";

const server = await setUpTestServer();

function listBookingIds({ business, owner }: TestSalon): Promise<string[]> {
  const { db, clock } = server.context;
  return listOutsideHoursBookingIds(db, [owner.staffId], business.timeZone, clock.getNow());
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
