import { Pool } from "pg";
import { expect, it, onTestFinished } from "vitest";
import { createTemporaryDatabase } from "@/dev/database";
import { runTransaction } from "./run-transaction";

async function createPool() {
  const database = await createTemporaryDatabase();
  const pool = new Pool({ connectionString: database.url });
  // `end` resolves before the connections have closed, so dropping the database can still terminate one.
  pool.on("error", () => expect(pool.ending).toBe(true));
  onTestFinished(async () => {
    await pool.end();
    await database.drop();
  });
  return pool;
}

it("closes the connection after a query timeout", async () => {
  const pool = await createPool();

  const result = runTransaction(pool, (db) => db.$client.query({ text: "select pg_sleep(60)", query_timeout: 10 }));

  await expect(result).rejects.toThrow("Query read timeout");
  expect(pool.totalCount).toBe(0);
});

it("reuses the connection after any other failed query", async () => {
  const pool = await createPool();

  const result = runTransaction(pool, (db) => db.$client.query("select 1 / 0"));

  await expect(result).rejects.toThrow("division by zero");
  expect(pool.idleCount).toBe(1);
});
