import { agent } from "supertest";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { startDatabaseProxy } from "@/dev/testing/database-proxy";
import { buildNumberedBooking, createDailySalon } from "@/dev/testing/load-fixtures";
import { startDeployment } from "@/dev/testing/start-deployment";
import { waitForBlockedQueries } from "@/dev/testing/wait-for-blocked-queries";

const POLL_OPTIONS = { timeout: 25_000 };

let deployment;
beforeEach(async () => {
  deployment = await startDeployment();
});
afterEach(() => deployment.stop());

async function queryColumn(statement) {
  return (await deployment.pool.query({ text: statement, rowMode: "array" })).rows.flat();
}

function listRecipients() {
  return [...new Set(deployment.mailbox.listEmails().map(({ to }) => to))].sort();
}

/** Holds the lock of `business`, so that writes to it wait. Returns the function that releases it. */
async function lockBusiness(business) {
  const client = await deployment.pool.connect();
  await client.query("begin");
  await client.query("select from businesses where id = $1 for update", [business.id]);
  return () => client.release(true);
}

/** Sends `request` at once and resolves to its status, or to the error's message if the connection fails. */
function getOutcome(request) {
  return request.then(
    ({ status }) => status,
    ({ message }) => message,
  );
}

function sendBooking(salon, slotIndex) {
  return getOutcome(salon.owner.api.post("/bookings").send(buildNumberedBooking(salon, slotIndex)));
}

describe("a server that is killed under load", () => {
  /** Kills the server after the tenth of 40 simultaneous bookings. Returns the addresses of the acknowledged ones. */
  async function killUnderLoad() {
    const server = await deployment.startProcess();
    const salon = await createDailySalon(server);
    const acknowledgedEmails = [];
    await Promise.all(
      Array.from({ length: 40 }, async (_, slotIndex) => {
        if ((await sendBooking(salon, slotIndex)) === 201) acknowledgedEmails.push(`client${slotIndex}@example.com`);
        if (acknowledgedEmails.length >= 10) await server.stop("SIGKILL");
      }),
    );
    return acknowledgedEmails;
  }

  function listBookedEmails() {
    return queryColumn("select email from bookings join clients on clients.id = client_id");
  }

  it("has stored every acknowledged booking", async () => {
    const acknowledgedEmails = await killUnderLoad();

    expect(acknowledgedEmails.length).toBeGreaterThanOrEqual(10);
    expect(await listBookedEmails()).toEqual(expect.arrayContaining(acknowledgedEmails));
  });

  it("leaves every confirmation for the next process to send", async () => {
    await killUnderLoad();
    await deployment.startProcess();

    // Ages the killed workers' locks and runs the cron task that releases them, instead of waiting three minutes.
    await deployment.pool.query(
      "update graphile_worker._private_jobs set locked_at = locked_at - interval '3 minutes'",
    );
    await deployment.pool.query("select graphile_worker.add_job('clean_up_jobs')");

    await expect.poll(listRecipients, POLL_OPTIONS).toEqual((await listBookedEmails()).sort());
  });
});

describe("a server that loses its database", () => {
  async function startProxiedServer() {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    return { server: await deployment.startProcess({ DATABASE_URL: proxy.url }), proxy };
  }

  it("answers with 503 while the database accepts connections but does not respond", async () => {
    const { server, proxy } = await startProxiedServer();
    await agent(server.url).get("/health").expect(200);

    proxy.setState("hanging");

    expect((await agent(server.url).get("/health")).status).toBe(503);
  });

  it("answers a booking in progress with 503", async () => {
    const { server, proxy } = await startProxiedServer();
    const salon = await createDailySalon(server);
    const releaseLock = await lockBusiness(salon.business);
    const status = sendBooking(salon, 0);
    await waitForBlockedQueries(deployment.pool, 1);

    proxy.setState("down");
    releaseLock();

    expect(await status).toBe(503);
  });

  it("books and sends email again once the database is back", async () => {
    const { server, proxy } = await startProxiedServer();
    const salon = await createDailySalon(server);
    proxy.setState("down");
    await agent(server.url).get("/health").expect(503);

    proxy.setState("up");

    expect(await sendBooking(salon, 0)).toBe(201);
    await expect.poll(listRecipients, POLL_OPTIONS).toEqual(["client0@example.com"]);
  });
});

it("finishes a request in progress after SIGTERM, then exits with code 0", async () => {
  const server = await deployment.startProcess();
  const salon = await createDailySalon(server);
  const releaseLock = await lockBusiness(salon.business);
  const status = sendBooking(salon, 0);
  await waitForBlockedQueries(deployment.pool, 1);

  const exitCode = server.stop("SIGTERM");
  await expect.poll(() => getOutcome(agent(server.url).get("/health")), POLL_OPTIONS).toContain("ECONNREFUSED");
  releaseLock();

  expect({ status: await status, exitCode: await exitCode }).toEqual({ status: 201, exitCode: 0 });
});

it("serves another business while 30 writes wait for one business's lock", async () => {
  const server = await deployment.startProcess();
  const [busySalon, otherSalon] = [await createDailySalon(server), await createDailySalon(server)];
  const releaseLock = await lockBusiness(busySalon.business);
  const waitingWrites = Promise.all(Array.from({ length: 30 }, (_, slotIndex) => sendBooking(busySalon, slotIndex)));
  await waitForBlockedQueries(deployment.pool, 1);

  const read = await otherSalon.owner.api.get(`/businesses/${otherSalon.business.id}/calendar?date=2027-03-09`);
  const writeStatus = await sendBooking(otherSalon, 0);
  releaseLock();

  expect([read.status, writeStatus]).toEqual([200, 201]);
  expect(await waitingWrites).toEqual(Array(30).fill(201));
});
