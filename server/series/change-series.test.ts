import { describe, expect, it } from "vitest";
import { createEmployee, createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { readSubjects } from "@/dev/testing/messages";
import { createSeries } from "@/dev/testing/series-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { formatSlotTimes, parseBerlinTime } from "@/dev/testing/test-time";

const server = await setUpTestServer();

const FIRST_VISIT = "2027-03-09 09:00";

async function listSeriesValues(user, booking, fieldName: string) {
  const { body } = await user.api.get(`/bookings/${booking.id}/series`);
  return body.items.map((item) => item[fieldName]);
}

function cancelFollowing(user, booking) {
  return user.api.post(`/bookings/${booking.id}/cancel-following`).send({ version: booking.version });
}

/** Creates an employee's series whose last visit the owner has taken over. */
async function createSharedSeries() {
  const salon = await createSalon(server);
  const { owner } = salon;
  const employee = await createEmployee(salon);
  const [first, , third] = await createSeries(salon, FIRST_VISIT, { staffId: employee.staffId });
  await owner.api.patch(`/bookings/${third.id}`).send({ version: 1, staffId: owner.staffId });
  return { owner, employee, first };
}

describe("GET /bookings/:id/series", () => {
  it("keeps a visit that was moved alone in the series", async () => {
    const salon = await createSalon(server);
    const [first, second] = await createSeries(salon, FIRST_VISIT);

    await salon.owner.api
      .patch(`/bookings/${second.id}`)
      .send({ version: 1, startAt: parseBerlinTime("2027-03-16 14:00") });

    expect(formatSlotTimes(await listSeriesValues(salon.owner, first, "startAt"))).toEqual(["09:00", "14:00", "09:00"]);
  });

  it("omits a colleague's visits for a staff member", async () => {
    const { employee, first } = await createSharedSeries();

    expect(await listSeriesValues(employee, first, "staffName")).toEqual(["Ben Adler", "Ben Adler"]);
  });
});

describe("POST /bookings/:id/cancel-following", () => {
  it("cancels the visit and the later ones", async () => {
    const salon = await createSalon(server);
    const [, second] = await createSeries(salon, FIRST_VISIT);

    await cancelFollowing(salon.owner, second);

    expect(await listSeriesValues(salon.owner, second, "status")).toEqual(["confirmed", "cancelled", "cancelled"]);
  });

  it("does not change a visit that is already cancelled", async () => {
    const salon = await createSalon(server);
    const [first, second] = await createSeries(salon, FIRST_VISIT);
    await salon.owner.api.post(`/bookings/${second.id}/cancel`).send({ version: 1 });

    await cancelFollowing(salon.owner, first);

    expect(await listSeriesValues(salon.owner, first, "version")).toEqual([2, 2, 2]);
  });

  it("leaves a colleague's visit when a staff member cancels", async () => {
    const { owner, employee, first } = await createSharedSeries();

    await cancelFollowing(employee, first);

    expect(await listSeriesValues(owner, first, "status")).toEqual(["cancelled", "cancelled", "confirmed"]);
  });

  it("leaves later bookings when the booking has no series", async () => {
    const salon = await createSalon(server);
    const booking = await createStaffBooking(salon, FIRST_VISIT);
    const laterBooking = await createStaffBooking(salon, "2027-03-16 09:00");

    await cancelFollowing(salon.owner, booking);

    expect(await listSeriesValues(salon.owner, laterBooking, "status")).toEqual(["confirmed"]);
  });

  it("sends the client one email", async () => {
    const salon = await createSalon(server);
    const client = { name: "Tom Reyes", email: "series-cancelled@example.com" };
    const [first] = await createSeries(salon, FIRST_VISIT, { client, notifyClient: false });

    await cancelFollowing(salon.owner, first);

    expect(await readSubjects(server, client)).toEqual([
      "Cancelled: 3 visits from Tue, Mar 9 at 09:00 · Willow Studio",
    ]);
  });

  it("refuses a stale version", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, FIRST_VISIT);
    await salon.owner.api.patch(`/bookings/${first.id}`).send({ version: 1, priceMinor: 0 });

    const response = await cancelFollowing(salon.owner, first);

    expect(response.body.error.code).toBe("stale");
  });

  it("refuses a completed visit", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, "2027-03-08 09:00");
    const completion = await salon.owner.api.patch(`/bookings/${first.id}`).send({ version: 1, status: "completed" });

    const response = await cancelFollowing(salon.owner, completion.body);

    expect(response.body.error.code).toBe("invalid_status");
  });
});
