import { pino } from "pino";
import { afterAll, expect, it } from "vitest";
import { createTemporaryDatabase } from "@/dev/database";
import { closePools, createPools } from "./database";

const database = await createTemporaryDatabase();
const pools = createPools(database.url, pino({ level: "error" }));
afterAll(async () => {
  await closePools(pools);
  await database.drop();
});

it.each([
  ["general", 6000],
  ["schedule", 6000],
  ["erasure", 120_000],
  ["jobs", 30_000],
])("limits a query of the %s pool to %i ms in the client and in PostgreSQL", async (poolName, expectedTimeoutMs) => {
  const pool = pools[poolName];

  const { rows } = await pool.query("select setting::int from pg_settings where name = 'statement_timeout'");

  expect({ clientTimeoutMs: pool.options.query_timeout, serverTimeoutMs: rows[0].setting }).toEqual({
    clientTimeoutMs: expectedTimeoutMs,
    serverTimeoutMs: expectedTimeoutMs,
  });
});
