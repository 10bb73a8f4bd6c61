import { eq, sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";
import { startDevServer } from "@/dev/server";
import {
  buildBusinessInput,
  createClientBooking,
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
  deleteAccount,
} from "@/dev/testing/fixtures";
import { openUserSocket } from "@/dev/testing/live-socket";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createStaffMember, removeStaffMember } from "@/dev/testing/staff-fixtures";
import { sessions } from "@/drizzle/schema";
import { liveResourceSchema } from "@/shared/schemas/live";
import { LISTENER_APPLICATION_NAME } from "./change-listener";
import { publishChange } from "./changes";

const server = await setUpTestServer();

/** Changes are announced in order, so once a new user has received theirs, every earlier one has been sent. */
async function waitForAnnouncements() {
  const user = await createUser(server);
  const liveSocket = await openUserSocket(server.url, user);
  await publishChange(server.context.db, { scope: "inbox", userId: user.id });
  await liveSocket.readMessage();
}

/** Connects after the changes of the test's own setup have been announced. */
async function connectUser(user) {
  await waitForAnnouncements();
  return openUserSocket(server.url, user);
}

/** Closes the socket once all changes are announced, and returns its unread messages. */
async function readRemainingMessages({ socket, readMessage }) {
  await waitForAnnouncements();
  socket.close();
  const messages = [];
  for (let message = await readMessage(); message; message = await readMessage()) messages.push(message);
  return messages;
}

describe("a member", () => {
  it("is notified of a booking once, with resource names only", async () => {
    const salon = await createSalon(server);
    const liveSocket = await connectUser(await createEmployee(salon));

    await createStaffBooking(salon, "2027-03-09 09:00");

    expect(await readRemainingMessages(liveSocket)).toEqual([
      { type: "refetch", resources: ["Client", "Inbox", "Schedule"] },
    ]);
  });

  it("is notified of a new service", async () => {
    const salon = await createSalon(server);
    const liveSocket = await connectUser(salon.owner);

    await createService(salon);

    expect((await liveSocket.readMessage()).resources).toContain("Service");
  });

  it("is notified of a business that they created after connecting", async () => {
    const user = await createUser(server);
    const liveSocket = await connectUser(user);

    await user.api.post("/businesses").send(buildBusinessInput());

    expect((await liveSocket.readMessage()).resources).toContain("Account");
  });

  it("is notified of a business that they joined after connecting", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server);
    const { id: staffId } = await createStaffMember(salon, { email: user.email });
    const liveSocket = await connectUser(user);

    await user.api.post(`/staff/${staffId}/accept`);

    expect((await liveSocket.readMessage()).resources).toContain("Account");
  });

  it("is notified that another phone of theirs has read the inbox", async () => {
    const salon = await createSalon(server);
    await createClientBooking(salon, await createUser(server), "2027-03-09 09:00");
    const liveSocket = await connectUser(salon.owner);

    await salon.owner.api.post("/inbox/read");

    expect(await liveSocket.readMessage()).toEqual({ type: "refetch", resources: ["Inbox"] });
  });

  it("is not notified of another business", async () => {
    const [salon, otherSalon] = [await createSalon(server), await createSalon(server)];
    const liveSocket = await connectUser(salon.owner);

    await createStaffBooking(otherSalon, "2027-03-09 09:00");

    expect(await readRemainingMessages(liveSocket)).toEqual([]);
  });

  it("is not notified of a write that was rolled back", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 09:00");
    const liveSocket = await connectUser(salon.owner);

    await expect(createStaffBooking(salon, "2027-03-09 09:00")).rejects.toThrow("slot_taken");

    expect(await readRemainingMessages(liveSocket)).toEqual([]);
  });

  it("is told to refetch the account on removal, and then receives nothing", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    const liveSocket = await connectUser(employee);

    await removeStaffMember(salon, employee.staffId);
    await createStaffBooking(salon, "2027-03-09 09:00");

    expect(await readRemainingMessages(liveSocket)).toEqual([{ type: "refetch", resources: ["Account"] }]);
  });

  it("is disconnected without a message after signing out", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    const liveSocket = await connectUser(employee);

    await employee.api.post("/auth/logout");
    await createStaffBooking(salon, "2027-03-09 09:00");

    expect(await liveSocket.readMessage()).toBeUndefined();
    expect(await liveSocket.closeCode).toBe(4401);
  });

  it("is told to refetch the account when the business closes", async () => {
    const salon = await createSalon(server);
    const liveSocket = await connectUser(await createEmployee(salon));

    await deleteAccount(salon.owner);

    expect((await liveSocket.readMessage()).resources).toContain("Account");
  });
});

describe("a client", () => {
  it("is notified of bookings at a business that they saved after connecting", async () => {
    const salon = await createSalon(server);
    const client = await createUser(server);
    const liveSocket = await connectUser(client);
    await client.api.put(`/me/businesses/${salon.business.id}`);
    await liveSocket.readMessage();

    await createStaffBooking(salon, "2027-03-09 09:00");

    expect(await liveSocket.readMessage()).toEqual({ type: "refetch", resources: ["Schedule"] });
  });

  it("is notified of a business that they first booked with after connecting", async () => {
    const salon = await createSalon(server);
    const client = await createUser(server);
    const liveSocket = await connectUser(client);

    await createClientBooking(salon, client, "2027-03-09 09:00");

    expect((await liveSocket.readMessage()).resources).toContain("SavedBusiness");
  });

  it("is notified that another phone of theirs has removed a saved business", async () => {
    const salon = await createSalon(server);
    const client = await createUser(server);
    await client.api.put(`/me/businesses/${salon.business.id}`);
    const liveSocket = await connectUser(client);
    await waitForAnnouncements();

    await client.api.delete(`/me/businesses/${salon.business.id}`);

    expect(await readRemainingMessages(liveSocket)).toMatchObject([
      { resources: expect.arrayContaining(["SavedBusiness"]) },
    ]);
  });

  it("is notified when a business that they have not saved erases them", async () => {
    const salon = await createSalon(server);
    const client = await createUser(server);
    const { clientId } = await createClientBooking(salon, client, "2027-03-09 09:00");
    await client.api.delete(`/me/businesses/${salon.business.id}`);
    const liveSocket = await connectUser(client);

    await salon.owner.api.delete(`/clients/${clientId}?cancelUpcomingBookings=true`);

    expect(await readRemainingMessages(liveSocket)).toMatchObject([
      { resources: expect.arrayContaining(["Schedule"]) },
    ]);
  });

  it("is notified of a business that they booked with and no longer have saved", async () => {
    const salon = await createSalon(server);
    const client = await createUser(server);
    const booking = await createClientBooking(salon, client, "2027-03-09 09:00");
    await client.api.delete(`/me/businesses/${salon.business.id}`);
    const liveSocket = await connectUser(client);

    await salon.owner.api.post(`/bookings/${booking.id}/cancel`).send({ version: 1 });

    expect(await liveSocket.readMessage()).toEqual({ type: "refetch", resources: ["Schedule"] });
  });
});

describe("the server", () => {
  it.each(["/auth/logout", "/auth/logout/all"])("closes a socket on %s without a further change", async (path) => {
    const user = await createUser(server);
    const liveSocket = await connectUser(user);
    await waitForAnnouncements();

    await user.api.post(path);
    await readRemainingMessages(liveSocket);

    expect(await liveSocket.closeCode).toBe(4401);
  });

  it("does not reload the subscription of a socket that a change does not affect", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server);
    const liveSocket = await connectUser(user);
    await waitForAnnouncements();
    // A reload would find that the session has ended, and close the socket with 4401.
    await server.context.db.delete(sessions).where(eq(sessions.userId, user.id));

    await createStaffBooking(salon, "2027-03-09 09:00");
    await readRemainingMessages(liveSocket);

    expect(await liveSocket.closeCode).toBe(1005);
  });

  it("announces a write that another process made", async () => {
    const otherServer = await startDevServer({
      databaseUrl: server.databaseUrl,
      clock: server.context.clock,
      cronItems: [],
    });
    onTestFinished(() => otherServer.stop());
    const user = await createUser(server);
    const liveSocket = await openUserSocket(otherServer.url, user);

    await publishChange(server.context.db, { scope: "inbox", userId: user.id });

    expect(await liveSocket.readMessage()).toEqual({ type: "refetch", resources: ["Inbox"] });
  });

  it("stops without waiting for a phone that no longer answers", async () => {
    const otherServer = await startDevServer({
      databaseUrl: server.databaseUrl,
      clock: server.context.clock,
      cronItems: [],
    });
    const liveSocket = await openUserSocket(otherServer.url, await createUser(server));
    liveSocket.socket.pause();

    await otherServer.stop();

    liveSocket.socket.resume();
    expect(await liveSocket.closeCode).toBe(1006);
  });
});

describe("after the LISTEN connection drops", () => {
  function terminateListener() {
    return server.context.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}
    `);
  }

  it("tells every socket to refetch everything", async () => {
    const liveSocket = await connectUser(await createUser(server));

    await terminateListener();

    expect(await liveSocket.readMessage()).toEqual({ type: "refetch", resources: liveResourceSchema.options });
  });

  it("announces later changes", async () => {
    const salon = await createSalon(server);
    const liveSocket = await connectUser(salon.owner);
    await terminateListener();
    await liveSocket.readMessage();

    await createStaffBooking(salon, "2027-03-09 09:00");

    expect(await liveSocket.readMessage()).toEqual({ type: "refetch", resources: ["Client", "Inbox", "Schedule"] });
  });
});
