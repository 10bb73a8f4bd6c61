import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { cancelBooking, moveBooking, updateBooking } from "@/dev/testing/change-booking";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  readBody,
  type TestUser,
} from "@/dev/testing/fixtures";
import { registerDevice, waitForJobs } from "@/dev/testing/jobs";
import { readEmails, readPushes, readSubjects } from "@/dev/testing/messages";
import { createSeries } from "@/dev/testing/series-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createStaffMember, removeStaffMember } from "@/dev/testing/staff-fixtures";
import { bookingEvents, inboxItems } from "@/drizzle/schema";

const server = await setUpTestServer();
const { db } = server.context;

const CREATION_SUBJECT = "Booking created: Mia Kranz · Cut, Tue, 9 Mar at 15:00";

async function createTeam() {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  await Promise.all([registerDevice(salon.owner), registerDevice(employee)]);
  return { salon, owner: salon.owner, employee, client: await createUser(server) };
}

async function listInboxItems(user: TestUser) {
  const rows = await db
    .select({ type: bookingEvents.type, bookingCount: inboxItems.bookingCount, readAt: inboxItems.readAt })
    .from(inboxItems)
    .innerJoin(bookingEvents, eq(bookingEvents.id, inboxItems.eventId))
    .where(eq(inboxItems.userId, user.id))
    .orderBy(inboxItems.sequenceNumber);
  return rows.map(({ readAt, ...item }) => ({ ...item, isRead: readAt !== null }));
}

describe.concurrent("recipients", () => {
  it("pushes a client's booking to the owner and the assigned staff member", async () => {
    const { salon, owner, employee, client } = await createTeam();

    const booking = await createClientBooking(salon, client, "2027-03-09 15:00", { staffId: employee.staffId });

    for (const recipient of [owner, employee]) {
      expect(await listInboxItems(recipient)).toEqual([{ type: "created", bookingCount: 1, isRead: false }]);
      expect(await readPushes(server, recipient)).toEqual([
        {
          userId: recipient.id,
          title: "Booking created",
          body: expect.stringContaining("Mia Kranz · Cut"),
          data: {
            audience: "team",
            type: "created",
            businessId: salon.business.id,
            bookingId: booking.id,
            isOwnChange: false,
            isMinorChange: false,
          },
        },
      ]);
    }
  });

  it("names the assigned staff member to everyone but that person", async () => {
    const { salon, owner, employee, client } = await createTeam();

    await createClientBooking(salon, client, "2027-03-09 15:00", { staffId: employee.staffId });

    expect((await readPushes(server, owner))[0]?.body).toBe("Mia Kranz · Cut with Ben Adler, Tue, 9 Mar at 15:00");
    expect((await readPushes(server, employee))[0]?.body).toBe("Mia Kranz · Cut, Tue, 9 Mar at 15:00");
  });

  it("pushes each event once to an owner who is also the assigned staff member", async () => {
    const { salon, owner, client } = await createTeam();

    const booking = await createClientBooking(salon, client, "2027-03-09 15:00");
    await cancelBooking(client, await moveBooking(client, booking, "2027-03-10 10:00"));

    const titles = (await readPushes(server, owner)).map(({ title }) => title);
    expect(titles.sort()).toEqual(["Booking cancelled", "Booking created", "Booking moved"]);
  });

  it("does not notify a colleague", async () => {
    const { salon, employee } = await createTeam();

    await createStaffBooking(salon, "2027-03-09 15:00");

    expect(await listInboxItems(employee)).toEqual([]);
    expect(await readPushes(server, employee)).toEqual([]);
  });

  it("notifies the previous staff member of a reassignment, without a booking to open", async () => {
    const { salon, owner, employee } = await createTeam();
    const booking = await createStaffBooking(salon, "2027-03-09 15:00", { staffId: employee.staffId });
    await waitForJobs(server);

    await updateBooking(owner, booking, { staffId: owner.staffId });

    expect((await readPushes(server, employee))[1]).toMatchObject({
      title: "Booking reassigned",
      body: "Walk-in · Cut with Ana Silva, Tue, 9 Mar at 15:00",
      data: { bookingId: null },
    });
  });

  it("names the new staff member of a reassignment of different clients' bookings", async () => {
    const { salon, owner, employee, client } = await createTeam();
    const { staffId } = employee;
    const bookings = [
      await createStaffBooking(salon, "2027-03-09 09:00", { staffId }),
      await createClientBooking(salon, client, "2027-03-09 11:00", { staffId }),
    ];
    await waitForJobs(server);

    await readBody(owner.api.post(`/staff/${staffId}/reassign-bookings`).send({ bookings, targetStaffId: "any" }));

    expect((await readPushes(server, employee)).at(-1)?.body).toBe("With Ana Silva, from Tue, 9 Mar at 09:00");
  });

  it("sends a pending invitee only the invite", async () => {
    const salon = await createSalon(server);
    const invitee = await createUser(server, { name: "Ben Adler" });
    const { id } = await createStaffMember(salon, { email: invitee.email });

    await createStaffBooking(salon, "2027-03-09 15:00", { staffId: id });

    expect(await listInboxItems(invitee)).toEqual([]);
    expect(await readEmails(server, invitee)).toMatchObject([
      { subject: "Join Willow Studio on Dayleaf", text: expect.stringContaining("https://dayleaf.example/invite") },
    ]);
  });

  it("does not notify a removed staff member about their past booking", async () => {
    const { salon, owner, employee } = await createTeam();
    const booking = await createStaffBooking(salon, "2027-03-08 09:00", { staffId: employee.staffId });
    await waitForJobs(server);
    await removeStaffMember(salon, employee.staffId);

    await updateBooking(owner, booking, { status: "completed" });

    expect(await listInboxItems(employee)).toMatchObject([{ type: "created" }]);
    expect(await readPushes(server, employee)).toMatchObject([{ title: "Booking created" }]);
  });

  it("sends one push and one inbox item for a series", async () => {
    const { salon, employee } = await createTeam();

    await createSeries(salon, "2027-03-09 15:00", { staffId: employee.staffId });

    expect(await listInboxItems(employee)).toEqual([{ type: "created", bookingCount: 3, isRead: false }]);
    expect(await readPushes(server, employee)).toMatchObject([
      { title: "3 bookings created", body: "Walk-in · Cut, from Tue, 9 Mar at 15:00" },
    ]);
  });
});

describe.each([
  { action: "complete-bookings", date: "2027-03-05", expectedTitle: "2 bookings completed" },
  { action: "reassign-bookings", date: "2027-03-09", expectedTitle: "2 bookings reassigned" },
])("$action with two bookings", ({ action, date, expectedTitle }) => {
  /** Changes two bookings of the employee as the owner, and returns the employee. */
  async function changeBatch() {
    const { salon, owner, employee } = await createTeam();
    const { staffId } = employee;
    const bookings = [
      await createStaffBooking(salon, `${date} 09:00`, { staffId }),
      await createStaffBooking(salon, `${date} 11:00`, { staffId }),
    ];
    await waitForJobs(server);
    const parentPath = action === "complete-bookings" ? `/businesses/${salon.business.id}` : `/staff/${staffId}`;
    await readBody(owner.api.post(`${parentPath}/${action}`).send({ bookings, targetStaffId: "any" }));
    return employee;
  }

  it("adds one inbox item", async () => {
    const items = await listInboxItems(await changeBatch());

    expect(items.slice(2)).toEqual([{ type: "changed", bookingCount: 2, isRead: false }]);
  });

  it("sends one push", async () => {
    const pushes = await readPushes(server, await changeBatch());

    expect(pushes.slice(2)).toMatchObject([{ title: expectedTitle }]);
  });
});

describe.concurrent("the actor's own change", () => {
  it("is already read and flagged in the push", async () => {
    const { salon, owner } = await createTeam();

    await createStaffBooking(salon, "2027-03-09 15:00");

    expect(await listInboxItems(owner)).toMatchObject([{ isRead: true }]);
    expect(await readPushes(server, owner)).toMatchObject([{ data: { isOwnChange: true } }]);
  });

  it("causes no email", async () => {
    const salon = await createSalon(server);

    await createStaffBooking(salon, "2027-03-09 15:00");

    expect(await readSubjects(server, salon.owner)).toEqual([]);
  });
});

describe("a change of attendance", () => {
  async function markCompletedAsEmployee() {
    const { salon, owner, employee } = await createTeam();
    const booking = await createStaffBooking(salon, "2027-03-08 09:00", { staffId: employee.staffId });
    await waitForJobs(server);
    await updateBooking(employee, booking, { status: "completed" });
    return owner;
  }

  it("is pushed as a minor change", async () => {
    const owner = await markCompletedAsEmployee();

    const [, push] = await readPushes(server, owner);

    expect(push).toMatchObject({ title: "Booking completed", data: { isMinorChange: true } });
  });

  it("is emailed if the push fails", async () => {
    server.pushGateway.setFailing(true);

    const owner = await markCompletedAsEmployee();

    expect(await readSubjects(server, owner)).toEqual([
      "Booking completed: Walk-in · Cut with Ben Adler, Mon, 8 Mar at 09:00",
    ]);
  });
});

describe("the email fallback", () => {
  it("states no previous time if the booking has not moved", async () => {
    const { salon, owner, client } = await createTeam();
    const booking = await createClientBooking(salon, client, "2027-03-09 15:00");
    await waitForJobs(server);
    server.pushGateway.setFailing(true);

    await updateBooking(client, booking, { note: "Just a trim" });

    const [email] = await readEmails(server, owner);
    expect(email?.text).toContain("(Berlin time)\n\nService: Cut\n");
  });

  it("is not sent after a delivered push", async () => {
    const { salon, owner, client } = await createTeam();

    await createClientBooking(salon, client, "2027-03-09 15:00");

    expect(await readSubjects(server, owner)).toEqual([]);
  });

  it("is sent if the push fails", async () => {
    const { salon, owner, client } = await createTeam();
    server.pushGateway.setFailing(true);

    await createClientBooking(salon, client, "2027-03-09 15:00");

    expect(await readSubjects(server, owner)).toEqual([CREATION_SUBJECT]);
  });

  it("is sent once the device reports a denied permission", async () => {
    const { salon, owner, client } = await createTeam();
    await readBody(owner.api.put("/me/device").send({ platform: "ios", pushToken: null }));

    await createClientBooking(salon, client, "2027-03-09 15:00");

    expect(await readSubjects(server, owner)).toEqual([CREATION_SUBJECT]);
  });
});
