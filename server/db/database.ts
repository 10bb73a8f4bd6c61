import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type Client, type PoolClient } from "pg";
import type { Logger } from "pino";

const POOL_SIZE = 10;

/** Shorter than the app's 8 s request timeout, so that the app receives a 503 instead of no response. */
const CONNECTION_TIMEOUT_MS = 5000;

/** Runs queries on a pool or inside a transaction. */
export type Database = NodePgDatabase;

export interface DatabasePools {
  general: Pool;
  /** Reserved for transactions that wait for a business's lock, so that they cannot exhaust `general`. */
  schedule: Pool;
}

function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection is an uncaught exception. The pool replaces it on the next query.
  pool.on("connect", (client) => client.on("error", (error) => logger.warn({ error }, "database connection lost")));
  pool.on("error", (error) => logger.debug({ error }, "idle database connection removed"));
  return pool;
}

export function createPools(databaseUrl: string, logger: Logger): DatabasePools {
  return { general: createPool(databaseUrl, logger), schedule: createPool(databaseUrl, logger) };
}

export async function closePools(pools: DatabasePools): Promise<void> {
  await Promise.all([pools.general.end(), pools.schedule.end()]);
}

export function createDatabase(client: Pool | PoolClient | Client): Database {
  return drizzle({ client, casing: "snake_case" });
}
