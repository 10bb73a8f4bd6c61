import { pino } from "pino";
import { expect, it, onTestFinished } from "vitest";
import { createTemporaryDatabase } from "@/dev/database";
import { createPool } from "./database";
import { runTransaction } from "./run-transaction";

async function createTemporaryPool() {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, pino({ level: "error" }), 1);
  onTestFinished(async () => {
    await pool.end();
    await database.drop();
  });
  return pool;
}

it("closes the connection after a query timeout", async () => {
  const pool = await createTemporaryPool();

  const result = runTransaction(pool, (db) => db.$client.query({ text: "select pg_sleep(60)", query_timeout: 10 }));

  await expect(result).rejects.toThrow("Query read timeout");
  expect(pool.totalCount).toBe(0);
});

it("reuses the connection after any other failed query", async () => {
  const pool = await createTemporaryPool();

  const result = runTransaction(pool, (db) => db.$client.query("select 1 / 0"));

  await expect(result).rejects.toThrow("division by zero");
  expect(pool.idleCount).toBe(1);
});
