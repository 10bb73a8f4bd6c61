import { describe, expect, it } from "vitest";
import { cancelBooking, moveBooking, updateBooking } from "@/dev/testing/change-booking";
import { createSalon, createService, createStaffBooking } from "@/dev/testing/fixtures";
import { readSubjects } from "@/dev/testing/messages";
import { createSeries, createSharedSeries, listSeriesValues } from "@/dev/testing/series-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { formatSlotTimes } from "@/dev/testing/test-time";

const server = await setUpTestServer();

const FIRST_VISIT = "2027-03-09 09:00";

function repriceFollowing(user, booking, priceMinor: number, options = {}) {
  const input = { version: booking.version, priceMinor, ...options };
  return user.api.post(`/bookings/${booking.id}/reprice-following`).send(input);
}

function cancelFollowing(user, booking) {
  return user.api.post(`/bookings/${booking.id}/cancel-following`).send({ version: booking.version });
}

describe("GET /bookings/:id/series", () => {
  it("keeps a visit that was moved alone in the series", async () => {
    const salon = await createSalon(server);
    const [first, second] = await createSeries(salon, FIRST_VISIT);

    await moveBooking(salon.owner, second, "2027-03-16 14:00");

    expect(formatSlotTimes(await listSeriesValues(salon.owner, first, "startAt"))).toEqual(["09:00", "14:00", "09:00"]);
  });

  it("omits a colleague's visits for a staff member", async () => {
    const { employee, first } = await createSharedSeries(server, FIRST_VISIT);

    expect(await listSeriesValues(employee, first, "staffName")).toEqual(["Ben Adler", "Ben Adler"]);
  });
});

describe("POST /bookings/:id/reprice-following", () => {
  it("sets the price of the visit and the later ones", async () => {
    const salon = await createSalon(server);
    const [, second] = await createSeries(salon, FIRST_VISIT, { priceMinor: 3000 });

    await repriceFollowing(salon.owner, second, 4000);

    expect(await listSeriesValues(salon.owner, second, "priceMinor")).toEqual([3000, 4000, 4000]);
  });

  it("applies the other fields to the first visit only", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, FIRST_VISIT);

    await repriceFollowing(salon.owner, first, 4000, { staffNote: "Told her" });

    expect(await listSeriesValues(salon.owner, first, "staffNote")).toEqual(["Told her", null, null]);
  });

  it("keeps the price of a cancelled visit", async () => {
    const salon = await createSalon(server);
    const [first, second] = await createSeries(salon, FIRST_VISIT, { priceMinor: 3000 });
    await cancelBooking(salon.owner, second);

    await repriceFollowing(salon.owner, first, 4000);

    expect(await listSeriesValues(salon.owner, first, "priceMinor")).toEqual([4000, 3000, 4000]);
  });

  it("keeps the price of a visit that has another service", async () => {
    const salon = await createSalon(server);
    const colour = await createService(salon, { name: "Colour", priceMinor: 7500 });
    const [first, second] = await createSeries(salon, FIRST_VISIT);
    await updateBooking(salon.owner, second, { serviceId: colour.id });

    await repriceFollowing(salon.owner, first, 4000);

    expect(await listSeriesValues(salon.owner, first, "priceMinor")).toEqual([4000, 7500, 4000]);
  });

  it("keeps the price of a colleague's visit when a staff member calls it", async () => {
    const { owner, employee, first } = await createSharedSeries(server, FIRST_VISIT);

    await repriceFollowing(employee, first, 4000);

    expect(await listSeriesValues(owner, first, "priceMinor")).toEqual([4000, 4000, 2500]);
  });

  it("changes no price if another field is refused", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, FIRST_VISIT, { priceMinor: 3000 });
    await createStaffBooking(salon, "2027-03-09 10:00");

    await repriceFollowing(salon.owner, first, 4000, { durationMin: 90 }).expect(409);

    expect(await listSeriesValues(salon.owner, first, "priceMinor")).toEqual([3000, 3000, 3000]);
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
    await cancelBooking(salon.owner, second);

    await cancelFollowing(salon.owner, first);

    expect(await listSeriesValues(salon.owner, first, "version")).toEqual([2, 2, 2]);
  });

  it("leaves a colleague's visit when a staff member cancels", async () => {
    const { owner, employee, first } = await createSharedSeries(server, FIRST_VISIT);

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
      "Cancelled: 3 visits from Tue, 9 Mar at 09:00 · Willow Studio",
    ]);
  });

  it("refuses a stale version", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, FIRST_VISIT);
    await updateBooking(salon.owner, first, { priceMinor: 0 });

    const response = await cancelFollowing(salon.owner, first);

    expect(response.body.error.code).toBe("stale");
  });

  it("refuses a completed visit", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, "2027-03-08 09:00");
    const completed = await updateBooking(salon.owner, first, { status: "completed" });

    const response = await cancelFollowing(salon.owner, completed);

    expect(response.body.error.code).toBe("invalid_status");
  });
});
