import { afterEach, describe, expect, it, onTestFinished } from "vitest";
import { startDevServer } from "@/dev/server";
import { cancelBooking, moveBooking } from "@/dev/testing/change-booking";
import { endSmtpOutage, runMinuteCron, waitForJobs } from "@/dev/testing/jobs";
import { readPushes, readSubjects } from "@/dev/testing/messages";
import { bookAsClient, bookWithoutAccount, listReminders } from "@/dev/testing/reminder-scenarios";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { reminders } from "@/drizzle/schema";
import { scanReminders } from "./scan-reminders";

const server = await setUpTestServer();

const REMINDER_SUBJECT = "Reminder: Cut tomorrow at 15:00 · Willow Studio";

afterEach(async () => {
  server.mailbox.setState("up");
  await server.context.db.delete(reminders);
});

async function runCronAt(berlinTime: string) {
  server.setNow(parseBerlinTime(berlinTime));
  await runMinuteCron(server);
}

async function readReminderSubjects(client: { email: string }) {
  return (await readSubjects(server, client)).filter((subject) => subject.startsWith("Reminder"));
}

describe("the scan", () => {
  it("sends only the due reminder", async () => {
    const scenario = await bookAsClient(server);

    await runCronAt("2027-03-08 15:00");

    expect(await listReminders(scenario)).toEqual(["03-08 15:00 push sent", "03-09 13:00 push pending"]);
    expect(await readPushes(server, scenario.client)).toMatchObject([
      {
        title: "Reminder · Willow Studio",
        body: "Cut with Ana Silva tomorrow at 15:00 (Berlin time)",
        data: { audience: "client", type: "reminder", bookingId: scenario.booking.id },
      },
    ]);
  });

  it.each([
    { offsetMin: 60, scanTime: "14:15", expected: "03-09 14:00 push sent" },
    { offsetMin: 60, scanTime: "14:16", expected: "03-09 14:00 push skipped" },
    { offsetMin: 5, scanTime: "15:00", expected: "03-09 14:55 push skipped" },
  ])("at $scanTime leaves $expected for a booking at 15:00", async ({ offsetMin, scanTime, expected }) => {
    const scenario = await bookAsClient(server, { reminderOffsetsMin: [offsetMin] });

    await runCronAt(`2027-03-09 ${scanTime}`);

    expect(await listReminders(scenario)).toEqual([expected]);
  });

  it.each([
    { scanTime: "14:59", status: "pending" },
    { scanTime: "15:00", status: "skipped" },
  ])("at $scanTime leaves the SMS row of a booking at 15:00 $status", async ({ scanTime, status }) => {
    const scenario = await bookWithoutAccount(server, { phone: "0151 23456789" });

    await runCronAt(`2027-03-09 ${scanTime}`);

    expect(await listReminders(scenario)).toEqual([`03-08 15:00 sms ${status}`]);
  });

  it("sends a due reminder once if two servers scan at the same time", async () => {
    const { client } = await bookAsClient(server);
    const { databaseUrl, context } = server;
    const secondServer = await startDevServer({ databaseUrl, clock: context.clock, cronItems: [] });
    onTestFinished(() => secondServer.stop());
    server.setNow(parseBerlinTime("2027-03-08 15:00"));

    await Promise.all([server, secondServer, server, secondServer].map(({ context }) => scanReminders(context)));

    const pushes = [...(await readPushes(server, client)), ...(await readPushes(secondServer, client))];
    expect(pushes).toMatchObject([{ title: "Reminder · Willow Studio" }]);
  });
});

describe("a failed push", () => {
  it("marks the row failed", async () => {
    const scenario = await bookAsClient(server, { reminderOffsetsMin: [1440] });
    server.pushGateway.setFailing(true);

    await runCronAt("2027-03-08 15:00");

    expect(await listReminders(scenario)).toEqual(["03-08 15:00 push failed"]);
  });

  it("sends an email instead", async () => {
    const scenario = await bookAsClient(server, { reminderOffsetsMin: [1440] });
    server.pushGateway.setFailing(true);

    await runCronAt("2027-03-08 15:00");

    expect(await readReminderSubjects(scenario.client)).toEqual([REMINDER_SUBJECT]);
  });

  it("sends no second email if an email row covers the offset", async () => {
    const scenario = await bookAsClient(server, { reminderOffsetsMin: [1440], reminderChannels: ["push", "email"] });
    server.pushGateway.setFailing(true);

    await runCronAt("2027-03-08 15:00");

    expect(await listReminders(scenario)).toEqual(["03-08 15:00 email sent", "03-08 15:00 push failed"]);
    expect(await readReminderSubjects(scenario.client)).toEqual([REMINDER_SUBJECT]);
  });
});

describe.each(["email", "push"] as const)("the retried email of a reminder by %s", (channel) => {
  async function failFirstAttempt() {
    const scenario = await bookAsClient(server, { reminderChannels: [channel] });
    await waitForJobs(server);
    server.pushGateway.setFailing(true);
    server.mailbox.setState("down");
    await runCronAt("2027-03-08 15:00");
    return scenario;
  }

  it("arrives once, although another scan ran in between", async () => {
    const { client } = await failFirstAttempt();
    await runCronAt("2027-03-08 15:01");

    await endSmtpOutage(server);

    expect(await readReminderSubjects(client)).toEqual([REMINDER_SUBJECT]);
  });

  it("is dropped after a cancellation", async () => {
    const { client, booking } = await failFirstAttempt();
    await cancelBooking(client, booking);

    await endSmtpOutage(server);

    expect(await readReminderSubjects(client)).toEqual([]);
  });

  it("is dropped after a move", async () => {
    const { client, booking } = await failFirstAttempt();
    await moveBooking(client, booking, "2027-03-11 12:00");

    await endSmtpOutage(server);

    expect(await readReminderSubjects(client)).toEqual([]);
  });
});
