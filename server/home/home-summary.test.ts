import { describe, expect, it } from "vitest";
import { createPastVisit } from "@/dev/testing/client-fixtures";
import {
  createBusiness,
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  deleteAccount,
  readBody,
  setDailyHours,
  type TestBusiness,
  type TestUser,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import type { Booking } from "@/shared/schemas/booking";
import type { AttentionList, AttentionReason, HomeSummary } from "@/shared/schemas/home";

const server = await setUpTestServer();

function getSummary({ business, owner }: TestBusiness, user: TestUser = owner): Promise<HomeSummary> {
  return readBody(user.api.get(`/businesses/${business.id}/home`));
}

function getAttentionList({ business, owner }: TestBusiness, reason: AttentionReason, user: TestUser = owner) {
  return readBody<AttentionList>(user.api.get(`/businesses/${business.id}/attention`).query({ reason }));
}

/** Copies `booking` to each of the `dayCount` days before it. */
async function copyToEarlierDays(booking: Booking, dayCount: number) {
  await server.context.pools.general.query(
    `insert into bookings (business_id, service_id, staff_id, start_at, end_at, occupied_until, service_name,
       buffer_min, price_minor, currency, source, created_at, updated_at)
     select business_id, service_id, staff_id, start_at - shift, end_at - shift, occupied_until - shift, service_name,
       buffer_min, price_minor, currency, source, created_at, updated_at
     from bookings, generate_series(1, $2) day, make_interval(days => day) shift where id = $1`,
    [booking.id, dayCount],
  );
}

describe("unmarked bookings", () => {
  it("are the confirmed bookings that have ended, latest first", async () => {
    const salon = await createSalon(server);
    const lastWeek = await createStaffBooking(salon, "2027-03-01 09:00");
    const justEnded = await createStaffBooking(salon, "2027-03-08 09:15");
    await createStaffBooking(salon, "2027-03-08 10:00");
    await createPastVisit(salon, "2027-03-02 09:00");

    expect((await getSummary(salon)).unmarkedCount).toBe(2);
    expect(await getAttentionList(salon, "unmarked")).toEqual({ items: [justEnded, lastWeek], hasMore: false });
  });

  it("are counted up to 100", async () => {
    const salon = await createSalon(server);
    await copyToEarlierDays(await createStaffBooking(salon, "2027-03-08 09:00"), 120);

    expect((await getSummary(salon)).unmarkedCount).toBe(100);
  });

  it("are listed up to the latest 200", async () => {
    const salon = await createSalon(server);
    const latest = await createStaffBooking(salon, "2027-03-08 09:00");
    await copyToEarlierDays(latest, 220);

    const { items, hasMore } = await getAttentionList(salon, "unmarked");

    expect({ first: items[0], length: items.length, hasMore }).toEqual({ first: latest, length: 200, hasMore: true });
  });
});

describe("bookings outside hours", () => {
  it("are the upcoming ones, also months ahead", async () => {
    const salon = await createSalon(server);
    const options = { allowOutsideHours: true };
    await createStaffBooking(salon, "2027-03-08 07:00", options);
    const tonight = await createStaffBooking(salon, "2027-03-08 16:30", options);
    const inNovember = await createStaffBooking(salon, "2027-11-09 23:45", options);
    await createStaffBooking(salon, "2027-11-08 09:00");
    await createStaffBooking(salon, "2027-03-09 09:00");

    expect((await getSummary(salon)).outsideHoursCount).toBe(2);
    expect((await getAttentionList(salon, "outside_hours")).items).toEqual([tonight, inNovember]);
  });

  it("are no longer counted once the hours cover them", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 18:00", { allowOutsideHours: true });

    await setDailyHours(salon.owner, { shift: "09:00-20:00" });

    expect((await getSummary(salon)).outsideHoursCount).toBe(0);
  });
});

it("counts the upcoming bookings of a staff member who deleted their account", async () => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  const { staffId } = employee;
  await createStaffBooking(salon, "2027-03-01 09:00", { staffId });
  await createStaffBooking(salon, "2027-03-09 09:00", { staffId });

  await deleteAccount(employee);

  expect((await getSummary(salon)).deletedAccounts).toEqual([{ staffId, bookingCount: 1 }]);
});

it("shows a staff member nothing about a colleague's bookings", async () => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-08 09:00", { client: { name: "Iris Lund" } });
  await createStaffBooking(salon, "2027-03-09 18:00", { allowOutsideHours: true });

  expect(await getSummary(salon, employee)).toMatchObject({ unmarkedCount: 0, outsideHoursCount: 0, clientFlags: [] });
  expect((await getAttentionList(salon, "unmarked", employee)).items).toEqual([]);
  expect((await getAttentionList(salon, "outside_hours", employee)).items).toEqual([]);
});

describe("client flags", () => {
  it("mark a client without an earlier visit as new", async () => {
    const salon = await createSalon(server);
    const { clientId } = await createStaffBooking(salon, "2027-03-08 11:00", { client: { name: "Iris Lund" } });

    expect((await getSummary(salon)).clientFlags).toEqual([{ clientId, isNew: true, noShowCount: 0, hasNote: false }]);
  });

  it("hold the no-shows and the note of a returning client", async () => {
    const salon = await createSalon(server);
    const { clientId } = await createStaffBooking(salon, "2027-03-08 11:00", { client: { name: "Kai Mori" } });
    await createPastVisit(salon, "2027-03-01 09:00", { clientId });
    await createPastVisit(salon, "2027-03-02 09:00", { status: "no_show", clientId });
    await readBody(salon.owner.api.patch(`/clients/${clientId}`).send({ note: "Sensitive scalp" }));

    expect((await getSummary(salon)).clientFlags).toEqual([{ clientId, isNew: false, noShowCount: 1, hasNote: true }]);
  });
});

describe("setup status", () => {
  it("ignores a service that is archived or that nobody offers", async () => {
    const testBusiness = await createBusiness(server);
    await createService(testBusiness, { archived: true });
    await createService(testBusiness, { staffIds: [] });

    const { setup } = await getSummary(testBusiness);

    expect(setup).toEqual({ hasService: false, hasWorkingHours: true, hasBooking: false });
  });

  it("is complete after the first booking", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 09:00");

    expect((await getSummary(salon)).setup).toEqual({ hasService: true, hasWorkingHours: true, hasBooking: true });
  });
});
