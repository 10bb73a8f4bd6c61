import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  joinSalon,
  readBody,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { TEST_NOW } from "@/dev/testing/test-time";

const server = await setUpTestServer();

function getInbox(user, query = {}) {
  return readBody(user.api.get("/inbox").query(query));
}

async function bookAsNewClient(salon, berlinTime, overrides?) {
  return createClientBooking(salon, await createUser(server), berlinTime, overrides);
}

async function listUnreadBookingIds(user) {
  const { items } = await getInbox(user);
  return items.filter(({ readAt }) => readAt === null).map(({ bookingId }) => bookingId);
}

/** Creates an owner with `itemCount` unread items, by copying the item of one booking. */
async function createOwnerWithItems(itemCount) {
  const salon = await createSalon(server);
  await bookAsNewClient(salon, "2027-03-09 09:00");
  await server.context.db.execute(sql`
    insert into inbox_items (user_id, business_id, event_id)
    select user_id, business_id, event_id from inbox_items, generate_series(2, ${itemCount}::int)
    where user_id = ${salon.owner.id}
  `);
  return salon.owner;
}

/** Creates an owner who also works at a second salon, with one unread item in each. */
async function createOwnerWithTwoInboxes() {
  const [salon, otherSalon] = [await createSalon(server), await createSalon(server)];
  const staffId = await joinSalon(otherSalon, salon.owner);
  const booking = await bookAsNewClient(salon, "2027-03-09 09:00");
  const otherBooking = await bookAsNewClient(otherSalon, "2027-03-09 11:00", { staffId });
  return { owner: salon.owner, booking, otherBooking };
}

describe("GET /inbox", () => {
  it("lists a client's booking as created and unread", async () => {
    const salon = await createSalon(server);
    const booking = await bookAsNewClient(salon, "2027-03-09 09:00");

    expect(await getInbox(salon.owner)).toEqual({
      items: [
        {
          id: expect.any(String),
          type: "created",
          businessId: salon.business.id,
          bookingId: booking.id,
          bookingCount: 1,
          before: null,
          after: expect.objectContaining({ startAt: "2027-03-09T08:00:00.000Z", status: "confirmed" }),
          clientName: "Mia Kranz",
          serviceName: "Cut",
          staffName: "Ana Silva",
          previousStaffName: null,
          canOpenBooking: true,
          createdAt: TEST_NOW,
          readAt: null,
        },
      ],
      nextCursor: null,
      unreadCount: 1,
    });
  });

  it("lists the newest event first, each with its own times", async () => {
    const salon = await createSalon(server);
    const { id } = await createStaffBooking(salon, "2027-03-09 09:00");
    await salon.owner.api.patch(`/bookings/${id}`).send({ version: 1, startAt: "2027-03-09T10:00:00.000Z" });
    await salon.owner.api.post(`/bookings/${id}/cancel`).send({ version: 2 });

    const { items } = await getInbox(salon.owner);

    expect(items.map(({ type, before, after }) => [type, before?.startAt, after.startAt])).toEqual([
      ["cancelled", "2027-03-09T10:00:00.000Z", "2027-03-09T10:00:00.000Z"],
      ["changed", "2027-03-09T08:00:00.000Z", "2027-03-09T10:00:00.000Z"],
      ["created", undefined, "2027-03-09T08:00:00.000Z"],
    ]);
  });

  it("keeps a reassigned booking readable for its previous staff member, who cannot open it", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    const { id } = await bookAsNewClient(salon, "2027-03-09 09:00", { staffId: employee.staffId });
    await salon.owner.api.patch(`/bookings/${id}`).send({ version: 1, staffId: salon.owner.staffId });

    const { items } = await getInbox(employee);

    expect(items).toMatchObject([
      { type: "changed", staffName: "Ana Silva", previousStaffName: "Ben Adler", canOpenBooking: false },
      { type: "created", staffName: "Ben Adler", previousStaffName: null, canOpenBooking: false },
    ]);
  });

  it("merges the inboxes of all the user's businesses", async () => {
    const { owner, booking, otherBooking } = await createOwnerWithTwoInboxes();

    expect(await getInbox(owner)).toMatchObject({
      items: [{ bookingId: otherBooking.id }, { bookingId: booking.id }],
      unreadCount: 2,
    });
  });

  it("filters the items and the count by businessId", async () => {
    const { owner, booking } = await createOwnerWithTwoInboxes();

    const inbox = await getInbox(owner, { businessId: booking.businessId });

    expect(inbox).toMatchObject({ items: [{ bookingId: booking.id }], unreadCount: 1 });
  });

  it("returns each item once across pages of 50", async () => {
    const owner = await createOwnerWithItems(53);

    const firstPage = await getInbox(owner);
    const secondPage = await getInbox(owner, { cursor: firstPage.nextCursor });

    expect([firstPage.items.length, secondPage.items.length, secondPage.nextCursor]).toEqual([50, 3, null]);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(53);
  });

  it("stops counting unread items at 999", async () => {
    const owner = await createOwnerWithItems(1200);

    expect((await getInbox(owner)).unreadCount).toBe(999);
  });

  it.each([{ cursor: "next" }, { businessId: "1" }])("refuses the query %j", async (query) => {
    const user = await createUser(server);

    expect((await user.api.get("/inbox").query(query)).status).toBe(400);
  });
});

it("GET /inbox/unread-counts returns a count for each business", async () => {
  const { owner, booking, otherBooking } = await createOwnerWithTwoInboxes();
  await owner.api.post("/inbox/read").send({ businessId: booking.businessId });

  const { items } = await readBody(owner.api.get("/inbox/unread-counts"));

  expect(items).toEqual([
    { businessId: booking.businessId, unreadCount: 0 },
    { businessId: otherBooking.businessId, unreadCount: 1 },
  ]);
});

describe("POST /inbox/:id/read", () => {
  it("marks only that item", async () => {
    const { owner, booking } = await createOwnerWithTwoInboxes();
    const [newestItem] = (await getInbox(owner)).items;

    await owner.api.post(`/inbox/${newestItem.id}/read`);

    expect(await listUnreadBookingIds(owner)).toEqual([booking.id]);
  });

  it("keeps the time of the first call", async () => {
    const owner = await createOwnerWithItems(1);
    const [item] = (await getInbox(owner)).items;
    await owner.api.post(`/inbox/${item.id}/read`);
    server.setNow("2027-03-08T12:00:00Z");

    await readBody(owner.api.post(`/inbox/${item.id}/read`));

    expect((await getInbox(owner)).items[0].readAt).toBe(TEST_NOW);
  });
});

describe("POST /inbox/read", () => {
  it("marks every item without a body", async () => {
    const { owner } = await createOwnerWithTwoInboxes();

    await owner.api.post("/inbox/read");

    expect(await listUnreadBookingIds(owner)).toEqual([]);
  });

  it("leaves items after newestItemId unread", async () => {
    const salon = await createSalon(server);
    await bookAsNewClient(salon, "2027-03-09 09:00");
    const [seenItem] = (await getInbox(salon.owner)).items;
    const laterBooking = await bookAsNewClient(salon, "2027-03-09 11:00");

    await salon.owner.api.post("/inbox/read").send({ newestItemId: seenItem.id });

    expect(await listUnreadBookingIds(salon.owner)).toEqual([laterBooking.id]);
  });

  it("marks only the items of bookingId", async () => {
    const { owner, booking, otherBooking } = await createOwnerWithTwoInboxes();

    await owner.api.post("/inbox/read").send({ bookingId: booking.id });

    expect(await listUnreadBookingIds(owner)).toEqual([otherBooking.id]);
  });

  it("leaves a colleague's item of the same event unread", async () => {
    const { salon, assignedStaffMember, booking } = await createAccessScenario(server, "the owner");

    await salon.owner.api.post("/inbox/read").send({ businessId: salon.business.id });

    expect(await listUnreadBookingIds(assignedStaffMember)).toEqual([booking.id]);
  });
});
