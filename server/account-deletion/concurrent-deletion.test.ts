import { sql, type SQL } from "drizzle-orm";
import type { Test } from "supertest";
import { expect, it } from "vitest";
import { buildBookingInput, createClientBooking, createSalon, createUser } from "@/dev/testing/fixtures";
import { searchDatabase } from "@/dev/testing/search-database";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { waitForBlockedQueries } from "@/dev/testing/wait-for-blocked-queries";
import { runTransaction } from "@/server/db/run-transaction";

const server = await setUpTestServer();

/** Holds the lock of `lockQuery` until each request, sent in order, waits for a lock. Returns their statuses. */
async function sendWhileLocked(lockQuery: SQL, requests: Test[]): Promise<number[]> {
  const statuses: Promise<number>[] = [];
  await runTransaction(server.context.pools.general, async (db) => {
    await db.execute(lockQuery);
    for (const request of requests) {
      statuses.push(request.then(({ status }) => status));
      await waitForBlockedQueries(server.context.pools.general, statuses.length);
    }
  });
  return Promise.all(statuses);
}

it("refuses a booking that reaches the database during the deletion", async () => {
  const salon = await createSalon(server);
  const user = await createUser(server);

  const statuses = await sendWhileLocked(sql`select from sessions where user_id = ${user.id} for update`, [
    user.api.delete("/me"),
    user.api.post("/bookings").send(buildBookingInput(salon, "2027-03-09 09:00")),
  ]);

  expect(statuses).toEqual([204, 401]);
  expect(await searchDatabase(server, [user.email])).toEqual([]);
});

it("cancels a first booking with a business that commits during the deletion", async () => {
  const salon = await createSalon(server);
  const user = await createUser(server);

  const statuses = await sendWhileLocked(sql`select from services where id = ${salon.service.id} for update`, [
    user.api.post("/bookings").send(buildBookingInput(salon, "2027-03-09 09:00")),
    user.api.delete("/me"),
  ]);

  expect(statuses).toEqual([201, 204]);
  expect((await salon.owner.api.get("/inbox")).body.items[0]).toMatchObject({
    type: "cancelled",
    clientName: "Former client",
  });
});

it("refuses a profile change that reaches the database during the deletion", async () => {
  const user = await createUser(server);

  const statuses = await sendWhileLocked(sql`select from sessions where user_id = ${user.id} for update`, [
    user.api.delete("/me"),
    user.api.patch("/me").send({ name: "Mia Lund" }),
  ]);

  expect(statuses).toEqual([204, 401]);
});

it("accepts two simultaneous deletions of one account", async () => {
  const { owner } = await createSalon(server);

  const statuses = await sendWhileLocked(sql`select from users where id = ${owner.id} for update`, [
    owner.api.delete("/me"),
    owner.api.delete("/me"),
  ]);

  expect(statuses).toEqual([204, 204]);
});

it("deletes two owners who are each other's clients without a deadlock", async () => {
  const [first, second] = [await createSalon(server), await createSalon(server)];
  await createClientBooking(first, second.owner, "2027-03-09 09:00");
  await createClientBooking(second, first.owner, "2027-03-09 10:00");

  const statuses = await sendWhileLocked(sql`select from businesses for no key update`, [
    first.owner.api.delete("/me"),
    second.owner.api.delete("/me"),
  ]);

  expect(statuses).toEqual([204, 204]);
});
