import { eq, sql } from "drizzle-orm";
import { afterEach, describe, expect, it } from "vitest";
import { cancelBooking } from "@/dev/testing/change-booking";
import {
  buildAnonymousApi,
  buildEmail,
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
} from "@/dev/testing/fixtures";
import { endSmtpOutage, registerDevice, runMinuteCron, runScheduledJobs, waitForJobs } from "@/dev/testing/jobs";
import { readSubjects } from "@/dev/testing/messages";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { waitUntil } from "@/dev/testing/wait-until";
import { businesses, clients, rateLimitCounters, staffMembers } from "@/drizzle/schema";
import { DEFAULT_RATE_LIMITS } from "@/server/http/rate-limits";
import { hasUndeliveredMessages } from "./message-queue";

const EMAILS_PER_USER = 2;
const CONFIRMATION_SUBJECT = "Confirmed: Cut, Tue, 9 Mar at 15:00 · Willow Studio";
const ALERT_SUBJECT = "Booking created: Mia Kranz · Cut, Tue, 9 Mar at 15:00";

const server = await setUpTestServer({
  rateLimits: { ...DEFAULT_RATE_LIMITS, hourly: { ...DEFAULT_RATE_LIMITS.hourly, emailsPerUser: EMAILS_PER_USER } },
});
const { db } = server.context;

afterEach(async () => {
  server.mailbox.setState("up");
  await waitForJobs(server);
  await deleteJobs();
});

/** Returns the deleted rows, which unlike the `jobs` view include the payload. */
async function deleteJobs() {
  const { rows } = await db.execute(
    sql`select payload, last_error from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
  return rows;
}

async function bookWhileSmtpIsDown() {
  const salon = await createSalon(server);
  const client = await createUser(server);
  await registerDevice(salon.owner);
  server.mailbox.setState("down");
  const booking = await createClientBooking(salon, client, "2027-03-09 15:00");
  await waitForJobs(server);
  return { salon, client, booking };
}

async function bookWithRejectedAddress(responseCode: number) {
  const salon = await createSalon(server);
  const client = await createUser(server);
  server.mailbox.rejectRecipient(client.email, responseCode);
  const booking = await createClientBooking(salon, client, "2027-03-09 15:00");
  await waitForJobs(server);
  return { salon, client, booking };
}

describe("after an SMTP outage", () => {
  it("sends the emails of a booking that was made while push was down too", async () => {
    server.pushGateway.setFailing(true);
    const { salon, client } = await bookWhileSmtpIsDown();

    await endSmtpOutage(server);

    expect(await readSubjects(server, client)).toEqual([CONFIRMATION_SUBJECT]);
    expect(await readSubjects(server, salon.owner)).toEqual([ALERT_SUBJECT]);
  });

  it("sends the cancellation of a business that has closed", async () => {
    const { salon, client, booking } = await bookWhileSmtpIsDown();
    await cancelBooking(salon.owner, booking);
    await db
      .update(businesses)
      .set({ active: false, email: "", phone: "" })
      .where(eq(businesses.id, salon.business.id));

    await endSmtpOutage(server);

    expect(await readSubjects(server, client)).toContain("Cancelled: Cut, Tue, 9 Mar at 15:00 · Willow Studio");
  });

  it("ends the job of a client who has been erased", async () => {
    const { salon, client } = await bookWhileSmtpIsDown();
    await db.delete(clients).where(eq(clients.userId, client.id));

    await endSmtpOutage(server);

    expect(await readSubjects(server, client)).toEqual([]);
    expect(await hasUndeliveredMessages(db, salon.business.id)).toBe(false);
  });

  it("sends no alert to a staff member who has been removed", async () => {
    const salon = await createSalon(server);
    server.mailbox.setState("down");
    const employee = await createEmployee(salon);
    await createStaffBooking(salon, "2027-03-09 15:00", { staffId: employee.staffId });
    await waitForJobs(server);
    await db.update(staffMembers).set({ removedAt: new Date() }).where(eq(staffMembers.id, employee.staffId));

    await endSmtpOutage(server);

    expect(await readSubjects(server, employee)).toEqual([]);
  });
});

it("delivers pushes while a hanging SMTP server occupies every email worker", async () => {
  const salon = await createSalon(server);
  await registerDevice(salon.owner);
  const bookAt = async (time: string) => createClientBooking(salon, await createUser(server), `2027-03-09 ${time}`);
  server.mailbox.setState("hanging");
  await Promise.all(["09:00", "10:00", "11:00", "12:00", "13:00"].map(bookAt));
  await waitUntil(() => server.mailbox.countHangingConnections() >= 5);

  const booking = await bookAt("15:00");
  await waitUntil(() => server.pushGateway.listPushes().some(({ data }) => data.bookingId === booking.id));

  const { rows: timedOutJobs } = await db.execute(sql`select from graphile_worker.jobs where last_error is not null`);
  expect(timedOutJobs).toEqual([]);
});

describe("a rejected address", () => {
  it("does not stop another recipient's email", async () => {
    const { salon } = await bookWithRejectedAddress(450);

    expect(await readSubjects(server, salon.owner)).toEqual([ALERT_SUBJECT]);
  });

  it("leaves only ids and the SMTP status in the queue", async () => {
    const { client, booking } = await bookWithRejectedAddress(450);

    const { businessId, clientId } = booking;
    const payload = { businessId, clientId, actorId: client.id, type: "created", eventIds: [expect.any(String)] };
    expect(await deleteJobs()).toEqual([{ payload, last_error: "450" }]);
  });

  it.each([
    { responseCode: 450, isRetried: true },
    { responseCode: 550, isRetried: false },
  ])("with status $responseCode is retried: $isRetried", async ({ responseCode, isRetried }) => {
    const { salon } = await bookWithRejectedAddress(responseCode);

    expect(await hasUndeliveredMessages(db, salon.business.id)).toBe(isRetried);
  });

  it("is reported under the email field at sign-in", async () => {
    const email = buildEmail();
    server.mailbox.rejectRecipient(email, 550);

    const response = await buildAnonymousApi(server).post("/auth/code/request").send({ email });

    expect(response.body.error.details.fields).toEqual({
      email: "We can’t send email to this address. Check it for typos.",
    });
  });

  it("has its job deleted after the last attempt", async () => {
    await bookWithRejectedAddress(450);
    await db.execute(
      sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), max_attempts := 2)`,
    );
    await runScheduledJobs(server);

    await runMinuteCron(server);

    expect(await deleteJobs()).toEqual([]);
  });
});

describe("an email over the actor's hourly limit", () => {
  async function exceedLimit() {
    const salon = await createSalon(server);
    const client = { name: "Tom Reyes", email: buildEmail() };
    for (const time of ["13:00", "14:00"]) await createStaffBooking(salon, `2027-03-09 ${time}`, { client });
    await waitForJobs(server);
    await createStaffBooking(salon, "2027-03-09 15:00", { client });
    await waitForJobs(server);
    return client;
  }

  it("is not sent within the hour", async () => {
    const client = await exceedLimit();

    expect(await readSubjects(server, client)).toEqual([
      "Confirmed: Cut, Tue, 9 Mar at 13:00 · Willow Studio",
      "Confirmed: Cut, Tue, 9 Mar at 14:00 · Willow Studio",
    ]);
  });

  it("is sent once the hour has passed", async () => {
    const client = await exceedLimit();
    await db.update(rateLimitCounters).set({ expire: 1 });

    await runScheduledJobs(server);

    expect(await readSubjects(server, client)).toContain(CONFIRMATION_SUBJECT);
  });
});
