import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createBusiness,
  createEmployee,
  createSalon,
  createStaffBooking,
  type TestBusiness,
} from "@/dev/testing/fixtures";
import { createClosedPeriod, listSlotTimes } from "@/dev/testing/hours-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { closedDates } from "@/drizzle/schema";
import { buildDateRange, listDates } from "@/shared/scheduling/local-date";

const server = await setUpTestServer();

const TUESDAY = { firstDate: "2027-03-09", lastDate: "2027-03-09" };
const EASTER = { firstDate: "2027-03-26", lastDate: "2027-03-29" };

function buildPath({ business }: TestBusiness) {
  return `/businesses/${business.id}/closed-dates`;
}

async function listPeriods(testBusiness: TestBusiness) {
  return (await testBusiness.owner.api.get(buildPath(testBusiness))).body.items;
}

describe("POST /businesses/:id/closed-dates", () => {
  it("removes the slots of every staff member", async () => {
    const salon = await createSalon(server);
    await createEmployee(salon);

    await createClosedPeriod(salon, "2027-03-09", "2027-03-10");

    expect(await listSlotTimes(salon, "2027-03-10")).toEqual([]);
  });

  it.each([
    [999, 201],
    [1000, 400],
  ])("with %i upcoming closed dates responds to another with %i", async (dateCount, expectedStatus) => {
    const salon = await createBusiness(server);
    const dates = listDates(buildDateRange("2027-04-01", dateCount));
    await server.context.db.insert(closedDates).values(dates.map((date) => ({ businessId: salon.business.id, date })));

    const response = await salon.owner.api.post(buildPath(salon)).send(TUESDAY);

    expect(response.status).toBe(expectedStatus);
  });

  it("lists the affected bookings of every staff member", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    await createStaffBooking(salon, "2027-03-09 09:00");
    await createStaffBooking(salon, "2027-03-09 10:00", { staffId });

    const response = await salon.owner.api.post(buildPath(salon)).send(TUESDAY);

    expect(response.body.error.details.bookings).toMatchObject([
      { staffName: "Ana Silva" },
      { staffName: "Ben Adler" },
    ]);
  });

  it("accepts the maximum of 5000 acknowledged bookings", async () => {
    const testBusiness = await createBusiness(server);
    const acknowledgedBookingIds = Array.from({ length: 5000 }, () => randomUUID());

    const response = await testBusiness.owner.api
      .post(buildPath(testBusiness))
      .send({ ...TUESDAY, acknowledgedBookingIds });

    expect(response.status).toBe(201);
  });

  it("gives a date that is already closed the new reason", async () => {
    const testBusiness = await createBusiness(server);
    await createClosedPeriod(testBusiness, "2027-03-26", "2027-03-29", "Easter");

    await createClosedPeriod(testBusiness, "2027-03-29", "2027-03-30", "Painting");

    expect(await listPeriods(testBusiness)).toEqual([
      { firstDate: "2027-03-26", lastDate: "2027-03-28", reason: "Easter" },
      { firstDate: "2027-03-29", lastDate: "2027-03-30", reason: "Painting" },
    ]);
  });

  it.each([
    ["2027-03-10", "2027-03-09", "The last day can’t be before the first"],
    ["2027-03-09", "2028-03-09", "Close for at most a year at a time"],
    ["2027-03-06", "2027-03-07", "Choose today or a later date"],
  ])("refuses the range %s to %s", async (firstDate, lastDate, expectedMessage) => {
    const testBusiness = await createBusiness(server);

    const response = await testBusiness.owner.api.post(buildPath(testBusiness)).send({ firstDate, lastDate });

    expect(response.body.error.details.fields).toEqual({ lastDate: expectedMessage });
  });
});

describe("GET /businesses/:id/closed-dates", () => {
  it("separates periods with an open date between them", async () => {
    const testBusiness = await createBusiness(server);
    await createClosedPeriod(testBusiness, "2027-03-11", "2027-03-12");
    await createClosedPeriod(testBusiness, "2027-03-09", "2027-03-09");

    expect(await listPeriods(testBusiness)).toEqual([
      { firstDate: "2027-03-09", lastDate: "2027-03-09", reason: null },
      { firstDate: "2027-03-11", lastDate: "2027-03-12", reason: null },
    ]);
  });

  it("includes the past dates of a period in progress", async () => {
    const testBusiness = await createBusiness(server);
    await createClosedPeriod(testBusiness, "2027-03-01", "2027-03-08");

    expect(await listPeriods(testBusiness)).toEqual([
      { firstDate: "2027-03-01", lastDate: "2027-03-08", reason: null },
    ]);
  });

  it("omits a period that has ended in the business's time zone", async () => {
    const testBusiness = await createBusiness(server, { timeZone: "Pacific/Kiritimati" });
    await createClosedPeriod(testBusiness, "2027-03-08", "2027-03-08");
    server.setNow("2027-03-09T00:00:00+14:00");

    expect(await listPeriods(testBusiness)).toEqual([]);
  });
});

describe("PUT /businesses/:id/closed-dates", () => {
  it("replaces the range in the query with the one in the body", async () => {
    const testBusiness = await createBusiness(server);
    await createClosedPeriod(testBusiness, EASTER.firstDate, EASTER.lastDate);

    await testBusiness.owner.api.put(buildPath(testBusiness)).query(EASTER).send(TUESDAY);

    expect(await listPeriods(testBusiness)).toEqual([{ ...TUESDAY, reason: null }]);
  });

  it("keeps the previous range when the new one affects a booking", async () => {
    const salon = await createSalon(server);
    await createClosedPeriod(salon, EASTER.firstDate, EASTER.lastDate);
    await createStaffBooking(salon, "2027-03-09 09:00");

    await salon.owner.api.put(buildPath(salon)).query(EASTER).send(TUESDAY).expect(409);

    expect(await listPeriods(salon)).toEqual([{ ...EASTER, reason: null }]);
  });
});

describe("DELETE /businesses/:id/closed-dates", () => {
  it("reopens only the dates in the query", async () => {
    const testBusiness = await createBusiness(server);
    await createClosedPeriod(testBusiness, "2027-03-09", "2027-03-11");

    await testBusiness.owner.api.delete(buildPath(testBusiness)).query(TUESDAY);

    expect(await listPeriods(testBusiness)).toEqual([
      { firstDate: "2027-03-10", lastDate: "2027-03-11", reason: null },
    ]);
  });

  it("leaves the same dates of another business closed", async () => {
    const testBusiness = await createBusiness(server);
    const otherBusiness = await createBusiness(server);
    await createClosedPeriod(otherBusiness, EASTER.firstDate, EASTER.lastDate);

    await testBusiness.owner.api.delete(buildPath(testBusiness)).query(EASTER).expect(204);

    expect(await listPeriods(otherBusiness)).toEqual([{ ...EASTER, reason: null }]);
  });
});
