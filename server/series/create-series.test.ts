import { describe, expect, it } from "vitest";
import { createSalon, createService, createStaffBooking } from "@/dev/testing/fixtures";
import { readSubjects } from "@/dev/testing/messages";
import { buildSeriesInput, createSeries } from "@/dev/testing/series-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

const FIRST_VISIT = "2027-03-16 09:00";

function postSeries(salon, overrides = {}, berlinTime = FIRST_VISIT) {
  return salon.owner.api.post("/series").send(buildSeriesInput(salon, berlinTime, overrides));
}

async function listConflicts(salon, overrides = {}) {
  const { body } = await salon.owner.api.post("/series/preview").send(buildSeriesInput(salon, FIRST_VISIT, overrides));
  return body.visits.map(({ conflict }) => conflict);
}

describe("POST /series/preview", () => {
  it("reports a visit whose buffer overlaps a booking", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-30 09:35");

    expect(await listConflicts(salon)).toEqual([null, null, "slot_taken"]);
  });

  it("reports a visit on a day off", async () => {
    const recurrence = { intervalWeeks: 1, weekdays: [2, 6], visitCount: 3 };

    expect(await listConflicts(await createSalon(server), { recurrence })).toEqual([null, "outside_hours", null]);
  });

  it("uses durationMin instead of the service's duration", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-23 10:00");

    expect(await listConflicts(salon, { durationMin: 60 })).toEqual([null, "slot_taken", null]);
  });
});

describe("POST /series", () => {
  it("keeps the local time across a clock change", async () => {
    const bookings = await createSeries(await createSalon(server), FIRST_VISIT);

    expect(bookings.map(({ startAt }) => startAt)).toEqual([
      "2027-03-16T08:00:00.000Z",
      "2027-03-23T08:00:00.000Z",
      "2027-03-30T07:00:00.000Z",
    ]);
  });

  it("gives all 52 visits the same series, client, price and team note", async () => {
    const recurrence = { intervalWeeks: 8, weekdays: [2], visitCount: 52 };
    const details = { priceMinor: 2000, staffNote: "Block of sessions" };

    const bookings = await createSeries(await createSalon(server), FIRST_VISIT, {
      ...details,
      recurrence,
      client: { name: "Tom Reyes" },
    });

    const { seriesId, clientId } = bookings[0];
    expect(seriesId).toEqual(expect.any(String));
    expect(bookings).toMatchObject(Array(52).fill({ ...details, seriesId, clientId, clientName: "Tom Reyes" }));
  });

  it("sends the client one email", async () => {
    const client = { name: "Tom Reyes", email: "series-created@example.com" };

    await createSeries(await createSalon(server), FIRST_VISIT, { client });

    expect(await readSubjects(server, client)).toEqual([
      "Confirmed: 3 visits from Tue, 16 Mar at 09:00 · Willow Studio",
    ]);
  });

  it("omits skipped visits", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-23 09:00");

    const bookings = await createSeries(salon, FIRST_VISIT, { skippedStarts: ["2027-03-23T09:00:00+01:00"] });

    expect(bookings.map(({ startAt }) => startAt.slice(0, 10))).toEqual(["2027-03-16", "2027-03-30"]);
  });

  it("stores nothing if one visit is taken", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-30 09:00");

    const response = await postSeries(salon, { allowOutsideHours: true });

    expect(response.body.error.code).toBe("slot_taken");
    expect(await listConflicts(salon)).toEqual([null, null, "slot_taken"]);
  });

  it("refuses visits outside hours without allowOutsideHours", async () => {
    const response = await postSeries(await createSalon(server), {}, "2027-03-16 18:00");

    expect(response.body.error.code).toBe("outside_hours");
  });

  it("flags visits outside hours that allowOutsideHours permits", async () => {
    const bookings = await createSeries(await createSalon(server), "2027-03-16 18:00", { allowOutsideHours: true });

    expect(bookings.map(({ isOutsideHours }) => isOutsideHours)).toEqual([true, true, true]);
  });

  it("accepts one of two concurrent series for the same times", async () => {
    const salon = await createSalon(server);

    const responses = await Promise.all([postSeries(salon), postSeries(salon)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it("returns the same bookings for a repeated Idempotency-Key", async () => {
    const salon = await createSalon(server);
    const firstResponse = await postSeries(salon).set("Idempotency-Key", "key");

    const secondResponse = await postSeries(salon).set("Idempotency-Key", "key");

    expect(secondResponse.status).toBe(201);
    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it("refuses a repeated Idempotency-Key with a different body", async () => {
    const salon = await createSalon(server);
    await postSeries(salon).set("Idempotency-Key", "key");

    const response = await postSeries(salon, {}, "2027-03-16 14:00").set("Idempotency-Key", "key");

    expect(response.body.error.code).toBe("idempotency_conflict");
  });

  it.each([
    ["intervalWeeks", 0, "Choose 1 to 8 weeks"],
    ["intervalWeeks", 9, "Choose 1 to 8 weeks"],
    ["weekdays", [], "Choose at least one day"],
    ["visitCount", 1, "Enter 2 to 52 visits"],
    ["visitCount", 53, "Enter 2 to 52 visits"],
  ])("refuses recurrence.%s %j", async (fieldName, value, message) => {
    const recurrence = { intervalWeeks: 1, weekdays: [2], visitCount: 3, [fieldName]: value };

    const response = await postSeries(await createSalon(server), { recurrence });

    expect(response.body.error.details.fields).toEqual({ [`recurrence.${fieldName}`]: message });
  });

  it("refuses a series that ends after 2099", async () => {
    const response = await postSeries(await createSalon(server), {}, "2099-12-29 09:00");

    expect(response.body.error.details.fields).toEqual({
      "recurrence.visitCount": "The last visit must be before 2100",
    });
  });

  it("refuses a series whose visits are all skipped", async () => {
    const skippedStarts = ["2027-03-16T08:00:00Z", "2027-03-23T08:00:00Z", "2027-03-30T07:00:00Z"];

    const response = await postSeries(await createSalon(server), { skippedStarts });

    expect(response.body.error.details.fields).toEqual({ skippedStarts: "Choose at least one visit" });
  });

  it("refuses an archived service", async () => {
    const salon = await createSalon(server);
    const service = await createService(salon, { archived: true });

    const response = await postSeries(salon, { serviceId: service.id });

    expect(response.status).toBe(404);
  });

  it.each(["serviceId", "staffId", "clientId"])("refuses the %s of another business", async (fieldName) => {
    const otherBooking = await createStaffBooking(await createSalon(server), "2027-03-09 09:00", {
      client: { name: "Tom" },
    });

    const response = await postSeries(await createSalon(server), { [fieldName]: otherBooking[fieldName] });

    expect(response.status).toBe(404);
  });
});
