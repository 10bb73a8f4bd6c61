import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type Client, type PoolClient } from "pg";
import type { Logger } from "pino";

const GENERAL_POOL_SIZE = 8;
const SCHEDULE_POOL_SIZE = 5;
const ERASURE_POOL_SIZE = 2;
const JOB_POOL_SIZE = 5;

/** Both are shorter than the app's 8 s request timeout, so that the app receives a 503 instead of no response. */
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 6000;

const ERASURE_QUERY_TIMEOUT_MS = 120_000;

/** A job whose result cannot be recorded runs again, so the queue waits longer than a request does. */
const JOB_QUERY_TIMEOUT_MS = 30_000;

/** PostgreSQL ends a transaction that is idle for this long, so a host that crashes does not keep a business locked. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Runs queries on a pool or inside a transaction. */
export type Database = NodePgDatabase & { $client: Pool | PoolClient | Client };

export interface DatabasePools {
  general: Pool;
  /** Reserved for transactions that wait for a business's lock, so that they cannot exhaust `general`. */
  schedule: Pool;
  /** Reserved for deleting accounts and erasing closed businesses, where one statement can rewrite years of bookings. */
  erasure: Pool;
  /** Reserved for the job queue's own queries. Each runner holds one connection to listen for new jobs. */
  jobs: Pool;
}

export function createPool(databaseUrl: string, logger: Logger, size: number, queryTimeoutMs?: number): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: size,
    // Lets `awaitPipelined` send a statement before the previous one has returned.
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // The first ends the wait for an unresponsive database. The second stops the abandoned statement in a working one.
    query_timeout: queryTimeoutMs,
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection is an uncaught exception. The pool replaces it on the next query.
  pool.on("connect", (client) => client.on("error", (error) => logger.warn({ error }, "database connection lost")));
  pool.on("error", (error) => logger.debug({ error }, "idle database connection removed"));
  return pool;
}

export function createPools(databaseUrl: string, logger: Logger): DatabasePools {
  return {
    general: createPool(databaseUrl, logger, GENERAL_POOL_SIZE, QUERY_TIMEOUT_MS),
    schedule: createPool(databaseUrl, logger, SCHEDULE_POOL_SIZE, QUERY_TIMEOUT_MS),
    erasure: createPool(databaseUrl, logger, ERASURE_POOL_SIZE, ERASURE_QUERY_TIMEOUT_MS),
    jobs: createPool(databaseUrl, logger, JOB_POOL_SIZE, JOB_QUERY_TIMEOUT_MS),
  };
}

export async function closePools(pools: DatabasePools): Promise<void> {
  await Promise.all([pools.general.end(), pools.schedule.end(), pools.erasure.end(), pools.jobs.end()]);
}

export function createDatabase(client: Pool | PoolClient | Client): Database {
  return drizzle({ client, casing: "snake_case" });
}
