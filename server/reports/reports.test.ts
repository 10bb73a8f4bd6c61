import { describe, expect, it } from "vitest";
import { cancelBooking } from "@/dev/testing/change-booking";
import { createPastVisit } from "@/dev/testing/client-fixtures";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
  readBody,
  setDailyHours,
  type TestSalon,
} from "@/dev/testing/fixtures";
import { createTimeOff } from "@/dev/testing/hours-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { removeStaffMember } from "@/dev/testing/staff-fixtures";
import { parseBerlinTime } from "@/dev/testing/test-time";
import type { Report, ReportPeriod } from "@/shared/schemas/report";

const server = await setUpTestServer();

function getReport({ owner, business }: TestSalon, period: ReportPeriod, date: string): Promise<Report> {
  return readBody(owner.api.get(`/businesses/${business.id}/report`).query({ period, date }));
}

describe("revenue", () => {
  it("counts only completed bookings", async () => {
    const salon = await createSalon(server);
    await createPastVisit(salon, "2027-03-01 09:00", { priceMinor: 4000 });
    await createPastVisit(salon, "2027-03-01 10:00", { status: "no_show" });
    await createStaffBooking(salon, "2027-03-01 11:00");
    await cancelBooking(salon.owner, await createStaffBooking(salon, "2027-03-01 12:00"));

    const report = await getReport(salon, "week", "2027-03-01");

    expect(report).toMatchObject({
      revenueMinor: 4000,
      visitCount: 1,
      noShowCount: 1,
      unmarkedCount: 1,
      bookingCount: 3,
    });
  });

  it("keeps the booked price after the service's price changes", async () => {
    const salon = await createSalon(server);
    await createPastVisit(salon, "2027-03-01 09:00");
    await readBody(salon.owner.api.patch(`/services/${salon.service.id}`).send({ priceMinor: 9900 }));

    expect((await getReport(salon, "month", "2027-03-01")).revenueMinor).toBe(2500);
  });

  it("exceeds the range of a 32-bit integer", async () => {
    const salon = await createSalon(server);
    for (const time of ["09:00", "10:00", "11:00"]) {
      await createPastVisit(salon, `2027-03-01 ${time}`, { priceMinor: 1_000_000_000 });
    }

    expect((await getReport(salon, "month", "2027-03-01")).revenueMinor).toBe(3_000_000_000);
  });

  it("follows local dates across a clock change", async () => {
    server.setNow(parseBerlinTime("2027-04-05 12:00"));
    const salon = await createSalon(server);
    for (const time of ["02-28 23:00", "03-01 00:15", "03-28 23:15", "03-29 00:15", "04-01 00:15"]) {
      await createPastVisit(salon, `2027-${time}`);
    }

    const { days } = await getReport(salon, "month", "2027-03-15");

    expect(days.filter(({ visitCount }) => visitCount > 0)).toEqual([
      { date: "2027-03-01", revenueMinor: 2500, visitCount: 1 },
      { date: "2027-03-28", revenueMinor: 2500, visitCount: 1 },
      { date: "2027-03-29", revenueMinor: 2500, visitCount: 1 },
    ]);
  });
});

describe("comparison", () => {
  it("covers the previous week up to the same weekday and time while the week is in progress", async () => {
    const salon = await createSalon(server);
    await createPastVisit(salon, "2027-03-01 09:00", { priceMinor: 1000 });
    await createPastVisit(salon, "2027-03-01 15:00", { priceMinor: 7000 });

    expect((await getReport(salon, "week", "2027-03-08")).previousRevenueMinor).toBe(1000);
  });

  it("covers the whole previous month once the month has ended", async () => {
    const salon = await createSalon(server);
    await createPastVisit(salon, "2027-01-31 15:00");

    expect((await getReport(salon, "month", "2027-02-01")).previousRevenueMinor).toBe(2500);
  });

  it("stops at the end of a shorter previous month", async () => {
    server.setNow(parseBerlinTime("2027-03-31 12:00"));
    const salon = await createSalon(server);
    await createPastVisit(salon, "2027-02-28 15:00", { priceMinor: 1000 });
    await createPastVisit(salon, "2027-03-01 09:00", { priceMinor: 7000 });

    expect((await getReport(salon, "month", "2027-03-01")).previousRevenueMinor).toBe(1000);
  });
});

describe("staff figures", () => {
  it("compare booked time, buffers included, with shifts minus breaks and time off", async () => {
    server.setNow(parseBerlinTime("2027-03-07 20:00"));
    const salon = await createSalon(server);
    await setDailyHours(salon.owner, { shift: "09:00-12:00", breaks: ["10:00-11:00"] });
    await createTimeOff(salon.owner, "2027-03-07 00:00", "2027-03-08 00:00");
    await createPastVisit(salon, "2027-03-01 09:00");

    const { staff } = await getReport(salon, "week", "2027-03-01");

    expect(staff).toMatchObject([{ name: "Ana Silva", bookedMin: 40, workingMin: 720, revenueMinor: 2500 }]);
  });

  it("omit the dates after today", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 09:00");

    expect((await getReport(salon, "week", "2027-03-08")).staff).toMatchObject([{ bookedMin: 0, workingMin: 480 }]);
  });

  it("include a removed staff member in a period with their bookings", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    await createPastVisit(salon, "2027-03-01 09:00", { staffId });
    await removeStaffMember(salon, staffId);

    expect((await getReport(salon, "week", "2027-03-01")).staff).toMatchObject([
      { name: "Ben Adler", isRemoved: true, revenueMinor: 2500, workingMin: 0 },
      { name: "Ana Silva", isRemoved: false, revenueMinor: 0 },
    ]);
  });

  it("omit a removed staff member in a period without their bookings", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    await createPastVisit(salon, "2027-03-01 09:00", { staffId });
    await removeStaffMember(salon, staffId);

    expect((await getReport(salon, "week", "2027-03-08")).staff).toMatchObject([{ name: "Ana Silva" }]);
  });
});

it("counts the bookings that clients made themselves", async () => {
  const salon = await createSalon(server);
  await createClientBooking(salon, await createUser(server), "2027-03-08 11:00");
  await createStaffBooking(salon, "2027-03-08 12:00");

  expect(await getReport(salon, "week", "2027-03-08")).toMatchObject({ clientBookedCount: 1, bookingCount: 2 });
});

it("ranks services by revenue", async () => {
  const salon = await createSalon(server);
  const colour = await createService(salon, { name: "Colour", priceMinor: 9000 });
  await createPastVisit(salon, "2027-03-01 09:00");
  await createPastVisit(salon, "2027-03-01 10:00");
  await createPastVisit(salon, "2027-03-01 11:00", { serviceId: colour.id });

  expect((await getReport(salon, "month", "2027-03-01")).topServices).toMatchObject([
    { name: "Colour", revenueMinor: 9000, visitCount: 1 },
    { name: "Cut", revenueMinor: 5000, visitCount: 2 },
  ]);
});

describe("top clients", () => {
  it("ranks clients by completed revenue", async () => {
    const salon = await createSalon(server);
    const { clientId } = await createPastVisit(salon, "2027-03-01 09:00", { client: { name: "Mia Kranz" } });
    await createPastVisit(salon, "2027-03-02 09:00", { clientId });
    await createPastVisit(salon, "2027-03-03 09:00", { client: { name: "Tom Reyes" }, priceMinor: 9000 });

    expect((await getReport(salon, "month", "2027-03-01")).topClients).toMatchObject([
      { name: "Tom Reyes", revenueMinor: 9000, visitCount: 1 },
      { name: "Mia Kranz", revenueMinor: 5000, visitCount: 2 },
    ]);
  });

  it("omits walk-ins", async () => {
    const salon = await createSalon(server);
    await createPastVisit(salon, "2027-03-01 09:00");

    expect((await getReport(salon, "month", "2027-03-01")).topClients).toEqual([]);
  });
});

it("reports zeros for a future period", async () => {
  const report = await getReport(await createSalon(server), "month", "2099-12-31");

  expect(report).toMatchObject({ revenueMinor: 0, previousRevenueMinor: 0, staff: [{ workingMin: 0 }] });
});

it.each(["period=year&date=2027-03-01", "period=week&date=2027-02-30", "period=week"])("rejects %s", async (query) => {
  const { owner, business } = await createSalon(server);

  expect((await owner.api.get(`/businesses/${business.id}/report?${query}`)).status).toBe(400);
});

it.each([
  { caller: "no token", status: 401 },
  { caller: "another client", status: 404 },
  { caller: "the booking's client", status: 404 },
  { caller: "a colleague", status: 403 },
  { caller: "the assigned staff member", status: 403 },
  { caller: "a removed staff member", status: 404 },
  { caller: "the owner", status: 200 },
  { caller: "another business's owner", status: 404 },
] as const)("GET /businesses/:id/report called by $caller returns $status", async ({ caller, status }) => {
  const { api, salon } = await createAccessScenario(server, caller);

  const response = await api.get(`/businesses/${salon.business.id}/report?period=week&date=2027-03-08`);

  expect(response.status).toBe(status);
});
