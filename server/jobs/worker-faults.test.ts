import { sql } from "drizzle-orm";
import { expect, inject, it, onTestFinished } from "vitest";
import { createTemporaryDatabase } from "@/dev/database";
import { startMailbox } from "@/dev/mailbox";
import { startDevServer, type DevServer } from "@/dev/server";
import { buildEmail, createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { runMinuteCron } from "@/dev/testing/jobs";
import { readSubjects } from "@/dev/testing/messages";
import { spawnServer } from "@/dev/testing/spawn-server";
import { TEST_NOW } from "@/dev/testing/test-time";
import { waitUntil } from "@/dev/testing/wait-until";
import { cleanUpJobs } from "./clean-up-jobs";

const CONFIRMATION_SUBJECT = "Confirmed: Cut, Tue, 9 Mar at 15:00 · Willow Studio";

async function createDatabaseUrl() {
  const database = await createTemporaryDatabase(inject("templateUrl"));
  onTestFinished(database.drop);
  return database.url;
}

function startServer(databaseUrl: string) {
  return startDevServer({ databaseUrl, clock: { getNow: () => new Date(TEST_NOW) }, cronItems: [] });
}

async function enqueueConfirmation(server: DevServer) {
  const client = { name: "Tom Reyes", email: buildEmail() };
  await createStaffBooking(await createSalon(server), "2027-03-09 15:00", { client });
  return client;
}

async function startHangingConfirmation(server: DevServer) {
  server.mailbox.setState("hanging");
  const client = await enqueueConfirmation(server);
  await waitUntil(() => server.mailbox.countHangingConnections() > 0);
  return client;
}

/** The `jobs` view is read-only, and graphile-worker has no function that sets the time of a lock. */
async function backdateLocks(server: DevServer, ageMin: number) {
  await server.context.db.execute(
    sql`update graphile_worker._private_jobs set locked_at = locked_at - ${ageMin} * interval '1 minute'`,
  );
}

/** Runs the production entry point until it connects to SMTP for a job, then kills it. */
async function killServerDuringEmail(databaseUrl: string) {
  const mailbox = await startMailbox();
  mailbox.setState("hanging");
  const serverProcess = await spawnServer({ DATABASE_URL: databaseUrl, SMTP_URL: mailbox.smtpUrl });
  try {
    await waitUntil(() => mailbox.countHangingConnections() > 0);
  } finally {
    await serverProcess.stop("SIGKILL");
    await mailbox.stop();
  }
}

it("sends the email of a killed server once its lock is 3 minutes old", async () => {
  const databaseUrl = await createDatabaseUrl();
  const firstServer = await startServer(databaseUrl);
  firstServer.mailbox.setState("down");
  const client = await enqueueConfirmation(firstServer);
  await firstServer.stop();
  await killServerDuringEmail(databaseUrl);
  const server = await startServer(databaseUrl);
  onTestFinished(server.stop);

  await backdateLocks(server, 3);
  await runMinuteCron(server);

  expect(await readSubjects(server, client)).toEqual([CONFIRMATION_SUBJECT]);
});

it("keeps the lock of a job that is still within its timeout", async () => {
  const server = await startServer(await createDatabaseUrl());
  onTestFinished(server.stop);
  await startHangingConfirmation(server);
  await backdateLocks(server, 1);

  await cleanUpJobs(server.context);

  const { rows: lockedJobs } = await server.context.db.execute(
    sql`select task_identifier from graphile_worker.jobs where locked_at < now() - interval '1 minute'`,
  );
  server.mailbox.setState("up");
  expect(lockedJobs).toContainEqual({ task_identifier: "send_client_email" });
});

it("finishes and records the email in progress before `stop` resolves", async () => {
  const databaseUrl = await createDatabaseUrl();
  const server = await startServer(databaseUrl);
  const client = await startHangingConfirmation(server);

  const stopped = server.stop();
  server.mailbox.setState("up");
  await stopped;

  const nextServer = await startServer(databaseUrl);
  onTestFinished(nextServer.stop);
  expect(server.mailbox.listEmails(client.email)).toMatchObject([{ subject: CONFIRMATION_SUBJECT }]);
  expect(await readSubjects(nextServer, client)).toEqual([]);
});

it("restarts a runner that could not record the result of a job", async () => {
  const server = await startServer(await createDatabaseUrl());
  onTestFinished(server.stop);
  await startHangingConfirmation(server);
  const connection = await server.context.pools.general.connect();
  await connection.query("begin; lock table graphile_worker._private_jobs in exclusive mode");
  server.mailbox.setState("up");
  await waitUntil(async () => {
    const { rows } = await server.context.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query like '%delete from%'`);
    return rows.length > 0;
  });
  await connection.query("rollback");
  connection.release();
  await backdateLocks(server, 3);

  const client = await enqueueConfirmation(server);
  await runMinuteCron(server);

  expect(await readSubjects(server, client)).toEqual([CONFIRMATION_SUBJECT]);
});
