import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  readBody,
  setDailyHours,
  type TestSalon,
} from "@/dev/testing/fixtures";
import { waitForJobs } from "@/dev/testing/jobs";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createStaffMember } from "@/dev/testing/staff-fixtures";
import { staffMembers } from "@/drizzle/schema";
import type { Booking, BookingDetail } from "@/shared/schemas/booking";

const server = await setUpTestServer();

/** Creates a salon in which Ben has bookings on 2027-03-09 at 09:00 and 14:00, each with its own client. */
async function createBookedEmployee() {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon);
  const clients = [await createUser(server), await createUser(server, { name: "Tom Reyes" })] as const;
  const bookings = [
    await createClientBooking(salon, clients[0], "2027-03-09 09:00", { staffId }),
    await createClientBooking(salon, clients[1], "2027-03-09 14:00", { staffId }),
  ] as const;
  return { salon, api: salon.owner.api, staffId, clients, bookings };
}

function reloadBookings({ owner }: TestSalon, bookings: readonly Booking[]) {
  return Promise.all(bookings.map(({ id }) => readBody<BookingDetail>(owner.api.get(`/bookings/${id}`))));
}

describe("GET /staff/:id/upcoming-bookings", () => {
  it("omits past bookings and those of colleagues", async () => {
    const { salon, api, staffId, bookings } = await createBookedEmployee();
    await createStaffBooking(salon, "2027-03-05 09:00", { staffId });
    await createStaffBooking(salon, "2027-03-10 09:00");

    const response = await api.get(`/staff/${staffId}/upcoming-bookings`);

    expect(response.body).toMatchObject({ items: bookings, totalCount: 2 });
  });

  it("gives the phone number only of a client who has no email address", async () => {
    const salon = await createSalon(server);
    const { api, staffId } = salon.owner;
    const phone = "030 23125002";
    await createStaffBooking(salon, "2027-03-09 09:00", { client: { name: "Tess Moran", phone } });
    await createStaffBooking(salon, "2027-03-09 10:00", {
      client: { name: "Kai Mori", phone, email: "kai@example.com" },
    });

    const response = await api.get(`/staff/${staffId}/upcoming-bookings`);

    expect(response.body.items).toMatchObject([{ phoneOnlyNumber: "+493023125002" }, { phoneOnlyNumber: null }]);
  });

  it("does not count a colleague as free whose booking overlaps the buffer", async () => {
    const { salon, api, staffId } = await createBookedEmployee();
    await createStaffBooking(salon, "2027-03-09 09:35");

    const response = await api.get(`/staff/${staffId}/upcoming-bookings`);

    expect(response.body.items).toMatchObject([
      { freeColleagues: [] },
      { freeColleagues: [{ staffId: salon.owner.staffId }] },
    ]);
  });

  it("does not count a colleague as free outside their hours", async () => {
    const { salon, api, staffId } = await createBookedEmployee();
    await setDailyHours(salon.owner, { shift: "09:00-12:00" });

    const response = await api.get(`/staff/${staffId}/upcoming-bookings`);

    expect(response.body.items).toMatchObject([
      { freeColleagues: [{ staffId: salon.owner.staffId }] },
      { freeColleagues: [] },
    ]);
  });

  it("lists the colleagues who offer the service first", async () => {
    const { salon, api, staffId } = await createBookedEmployee();
    const receptionist = await createStaffMember(salon);
    const stylist = await createStaffMember(salon, { serviceIds: [salon.service.id] });

    const response = await api.get(`/staff/${staffId}/upcoming-bookings`);

    expect(response.body.items[0].freeColleagues).toEqual([
      { staffId: salon.owner.staffId, offersService: true },
      { staffId: stylist.id, offersService: true },
      { staffId: receptionist.id, offersService: false },
    ]);
  });
});

describe("POST /staff/:id/reassign-bookings", () => {
  it("records the change in each booking's history", async () => {
    const { salon, api, staffId, bookings } = await createBookedEmployee();
    const targetStaffId = salon.owner.staffId;

    await readBody(api.post(`/staff/${staffId}/reassign-bookings`).send({ bookings, targetStaffId }));

    const change = { type: "changed", actorName: "Ana Silva", before: { staffId }, after: { staffId: targetStaffId } };
    const expectedBooking = { version: 2, events: [{ type: "created" }, change] };
    expect(await reloadBookings(salon, bookings)).toMatchObject([expectedBooking, expectedBooking]);
  });

  it("skips the bookings for which the target is not free", async () => {
    const { salon, api, staffId, bookings } = await createBookedEmployee();
    await createStaffBooking(salon, "2027-03-09 09:00");

    const response = await api
      .post(`/staff/${staffId}/reassign-bookings`)
      .send({ bookings, targetStaffId: salon.owner.staffId });

    expect(response.body).toEqual({ reassignedCount: 1, skippedCount: 1 });
    expect(await reloadBookings(salon, bookings)).toMatchObject([
      { staffName: "Ben Adler" },
      { staffName: "Ana Silva" },
    ]);
  });

  it("with any, shares the bookings evenly among the colleagues who offer the service", async () => {
    const { salon, api, staffId, bookings } = await createBookedEmployee();
    await createStaffMember(salon, { name: "Rita Reception" });
    await createEmployee(salon, { name: "Cleo Varga" });

    await readBody(api.post(`/staff/${staffId}/reassign-bookings`).send({ bookings, targetStaffId: "any" }));

    expect(await reloadBookings(salon, bookings)).toMatchObject([
      { staffName: "Ana Silva" },
      { staffName: "Cleo Varga" },
    ]);
  });

  it.each([{ userId: null }, { userId: null, removedAt: new Date(0) }])(
    "works for a staff member with %j",
    async (changes) => {
      const { api, staffId, bookings } = await createBookedEmployee();
      await server.context.db.update(staffMembers).set(changes).where(eq(staffMembers.id, staffId));

      const response = await api.post(`/staff/${staffId}/reassign-bookings`).send({ bookings, targetStaffId: "any" });

      expect(response.body).toEqual({ reassignedCount: 2, skippedCount: 0 });
    },
  );

  it("refuses a target of another business", async () => {
    const { api, staffId, bookings } = await createBookedEmployee();
    const targetStaffId = (await createSalon(server)).owner.staffId;

    const response = await api.post(`/staff/${staffId}/reassign-bookings`).send({ bookings, targetStaffId });

    expect(response.body.error.details.fields).toEqual({ targetStaffId: "Choose someone else on your team" });
  });
});

describe("POST /staff/:id/cancel-bookings", () => {
  it("cancels only the bookings in the request", async () => {
    const { salon, api, staffId, bookings } = await createBookedEmployee();

    await readBody(api.post(`/staff/${staffId}/cancel-bookings`).send({ bookings: [bookings[0]] }));

    expect(await reloadBookings(salon, bookings)).toMatchObject([{ status: "cancelled" }, { status: "confirmed" }]);
  });

  it("emails each client about their own booking only", async () => {
    const { api, staffId, clients, bookings } = await createBookedEmployee();
    await waitForJobs(server);

    await readBody(api.post(`/staff/${staffId}/cancel-bookings`).send({ bookings }));

    await waitForJobs(server);
    const subjects = clients.map(({ email }) => server.mailbox.listEmails(email).at(-1)?.subject);
    expect(subjects).toEqual([
      "Cancelled: Cut, Tue, 9 Mar at 09:00 · Willow Studio",
      "Cancelled: Cut, Tue, 9 Mar at 14:00 · Willow Studio",
    ]);
  });
});

describe.each(["reassign-bookings", "cancel-bookings"])("the batch of POST /staff/:id/%s", (action) => {
  function sendBatch({ owner }: TestSalon, staffId: string, bookings: readonly Booking[]) {
    const references = bookings.map(({ id, version }) => ({ id, version }));
    return owner.api.post(`/staff/${staffId}/${action}`).send({ bookings: references, targetStaffId: "any" });
  }

  it("changes nothing if one version is stale", async () => {
    const { salon, api, staffId, bookings } = await createBookedEmployee();
    await readBody(api.patch(`/bookings/${bookings[1].id}`).send({ version: 1, staffNote: "Running late" }));

    const response = await sendBatch(salon, staffId, bookings);

    expect(response.body.error.code).toBe("stale");
    expect(await reloadBookings(salon, bookings)).toMatchObject([{ version: 1 }, { version: 2 }]);
  });

  it("refuses a booking of another staff member", async () => {
    const { salon, staffId } = await createBookedEmployee();

    const response = await sendBatch(salon, staffId, [await createStaffBooking(salon, "2027-03-10 09:00")]);

    expect(response.body.error.code).toBe("invalid_status");
  });

  it("refuses a booking of another business", async () => {
    const { salon, staffId } = await createBookedEmployee();
    const otherBooking = await createStaffBooking(await createSalon(server), "2027-03-10 09:00");

    const response = await sendBatch(salon, staffId, [otherBooking]);

    expect(response.status).toBe(404);
  });

  it.each([0, 201])("refuses %i bookings", async (bookingCount) => {
    const { salon, staffId, bookings } = await createBookedEmployee();

    const response = await sendBatch(salon, staffId, Array(bookingCount).fill(bookings[0]));

    expect(response.status).toBe(400);
  });
});
