import { describe, expect, it } from "vitest";
import { cancelBooking, updateBooking } from "@/dev/testing/change-booking";
import { createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { readSubjects } from "@/dev/testing/messages";
import { createSeries, createSharedSeries, listSeriesValues } from "@/dev/testing/series-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { formatSlotTimes, parseBerlinTime, TEST_TIME_ZONE } from "@/dev/testing/test-time";
import { toLocalDate, toLocalTime } from "@/shared/scheduling/time-zone";

const server = await setUpTestServer();

const FIRST_VISIT = "2027-03-09 09:00";

/** Returns Berlin times such as `2027-03-09 09:00`. */
async function listSeriesStarts(user, booking) {
  const starts = (await listSeriesValues(user, booking, "startAt")).map(Date.parse);
  return starts.map((startMs) => `${toLocalDate(startMs, TEST_TIME_ZONE)} ${toLocalTime(startMs, TEST_TIME_ZONE)}`);
}

function moveFollowing(user, booking, berlinTime: string, options = {}) {
  const input = { version: booking.version, startAt: parseBerlinTime(berlinTime), ...options };
  return user.api.post(`/bookings/${booking.id}/move-following`).send(input);
}

describe("POST /bookings/:id/move-following", () => {
  it("moves the visit and the later ones to the new weekday and time", async () => {
    const salon = await createSalon(server);
    const [, second] = await createSeries(salon, FIRST_VISIT);

    await moveFollowing(salon.owner, second, "2027-03-18 14:00");

    expect(await listSeriesStarts(salon.owner, second)).toEqual([
      "2027-03-09 09:00",
      "2027-03-18 14:00",
      "2027-03-25 14:00",
    ]);
  });

  it.each([
    ["later", "2027-03-23 09:00", ["2027-03-23 09:00", "2027-03-30 09:00", "2027-04-06 09:00"]],
    ["earlier", "2027-03-09 09:00", ["2027-03-09 09:00", "2027-03-16 09:00", "2027-03-23 09:00"]],
  ])("moves visits a week %s, into each other's local times", async (_direction, berlinTime, expectedStarts) => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, "2027-03-16 09:00");

    await moveFollowing(salon.owner, first, berlinTime);

    expect(await listSeriesStarts(salon.owner, first)).toEqual(expectedStarts);
  });

  it("leaves the other weekday of a twice-weekly series", async () => {
    const salon = await createSalon(server);
    const recurrence = { intervalWeeks: 1, weekdays: [2, 5], visitCount: 3 };
    const [first] = await createSeries(salon, FIRST_VISIT, { recurrence });

    await moveFollowing(salon.owner, first, "2027-03-10 10:00");

    expect(await listSeriesStarts(salon.owner, first)).toEqual([
      "2027-03-10 10:00",
      "2027-03-12 09:00",
      "2027-03-17 10:00",
    ]);
  });

  it("leaves a cancelled visit", async () => {
    const salon = await createSalon(server);
    const [first, second] = await createSeries(salon, FIRST_VISIT);
    await cancelBooking(salon.owner, second);

    await moveFollowing(salon.owner, first, "2027-03-09 14:00");

    expect(formatSlotTimes(await listSeriesValues(salon.owner, first, "startAt"))).toEqual(["14:00", "09:00", "14:00"]);
  });

  it("leaves a colleague's visit when a staff member moves", async () => {
    const { owner, employee, first } = await createSharedSeries(server, FIRST_VISIT);

    await moveFollowing(employee, first, "2027-03-09 14:00");

    expect(formatSlotTimes(await listSeriesValues(owner, first, "startAt"))).toEqual(["14:00", "14:00", "09:00"]);
  });

  it("keeps each visit's staff member without staffId", async () => {
    const { owner, first } = await createSharedSeries(server, FIRST_VISIT);

    await moveFollowing(owner, first, "2027-03-09 14:00");

    expect(await listSeriesValues(owner, first, "staffName")).toEqual(["Ben Adler", "Ben Adler", "Ana Silva"]);
  });

  it("gives every visit to staffId", async () => {
    const { owner, first } = await createSharedSeries(server, FIRST_VISIT);

    await moveFollowing(owner, first, FIRST_VISIT, { staffId: owner.staffId });

    expect(await listSeriesValues(owner, first, "staffName")).toEqual(["Ana Silva", "Ana Silva", "Ana Silva"]);
  });

  it("moves nothing if one visit's new time is taken", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, FIRST_VISIT);
    await createStaffBooking(salon, "2027-03-16 14:00");

    await moveFollowing(salon.owner, first, "2027-03-09 14:00");

    expect(formatSlotTimes(await listSeriesValues(salon.owner, first, "startAt"))).toEqual(["09:00", "09:00", "09:00"]);
  });

  it("names the visit whose new time is taken", async () => {
    const salon = await createSalon(server);
    const [first, second] = await createSeries(salon, FIRST_VISIT);
    await createStaffBooking(salon, "2027-03-16 14:00");

    const response = await moveFollowing(salon.owner, first, "2027-03-09 14:00");

    expect(response.body.error).toMatchObject({ code: "slot_taken", details: { bookings: [{ id: second.id }] } });
  });

  it("refuses a time outside hours without allowOutsideHours", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, FIRST_VISIT);

    const response = await moveFollowing(salon.owner, first, "2027-03-09 18:00");

    expect(response.body.error.code).toBe("outside_hours");
  });

  it("flags visits outside hours that allowOutsideHours permits", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, FIRST_VISIT);

    await moveFollowing(salon.owner, first, "2027-03-09 18:00", { allowOutsideHours: true });

    expect(await listSeriesValues(salon.owner, first, "isOutsideHours")).toEqual([true, true, true]);
  });

  it("sends the client one email", async () => {
    const salon = await createSalon(server);
    const client = { name: "Tom Reyes", email: "series-moved@example.com" };
    const [first] = await createSeries(salon, FIRST_VISIT, { client, notifyClient: false });

    await moveFollowing(salon.owner, first, "2027-03-11 14:00");

    expect(await readSubjects(server, client)).toEqual(["Changed: 3 visits from Thu, 11 Mar at 14:00 · Willow Studio"]);
  });

  it("moves the reminders of a later visit", async () => {
    const salon = await createSalon(server);
    const client = { name: "Tom Reyes", email: "series-reminded@example.com" };
    const [first, second] = await createSeries(salon, FIRST_VISIT, { client });

    await moveFollowing(salon.owner, first, "2027-03-11 14:00");

    expect((await salon.owner.api.get(`/bookings/${second.id}`)).body.reminders).toMatchObject([
      { status: "pending", sendAt: parseBerlinTime("2027-03-17 14:00") },
      { status: "pending", sendAt: parseBerlinTime("2027-03-18 12:00") },
    ]);
  });

  it("increments the version of every moved visit", async () => {
    const salon = await createSalon(server);
    const [, second] = await createSeries(salon, FIRST_VISIT);

    await moveFollowing(salon.owner, second, "2027-03-16 14:00");

    expect(await listSeriesValues(salon.owner, second, "version")).toEqual([1, 2, 2]);
  });

  it("does not let a staff member give the visits to a colleague", async () => {
    const { owner, employee, first } = await createSharedSeries(server, FIRST_VISIT);

    const response = await moveFollowing(employee, first, FIRST_VISIT, { staffId: owner.staffId });

    expect(response.status).toBe(403);
  });

  it("refuses a last visit after 2099", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, FIRST_VISIT);

    const response = await moveFollowing(salon.owner, first, "2099-12-29 09:00");

    expect(response.body.error.details.fields).toEqual({ startAt: "The last visit must be before 2100" });
  });

  it("refuses a completed visit", async () => {
    const salon = await createSalon(server);
    const [first] = await createSeries(salon, "2027-03-08 09:00");
    const completed = await updateBooking(salon.owner, first, { status: "completed" });

    const response = await moveFollowing(salon.owner, completed, "2027-03-09 14:00");

    expect(response.body.error.code).toBe("invalid_status");
  });
});
