import type { Pool, PoolClient } from "pg";
import { createDatabase, type Database } from "./database";

/** One `Database` per connection, so that `definePreparedQuery` builds each query once per connection. */
const databaseByClient = new WeakMap<PoolClient, Database>();

/** Runs `operation` in a transaction that commits if it returns and rolls back if it throws. */
export async function runTransaction<Result>(
  pool: Pool,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const transaction = databaseByClient.get(client) ?? createDatabase(client);
  databaseByClient.set(client, transaction);
  try {
    await client.query("begin");
    const result = await operation(transaction);
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback");
    throw error;
  } finally {
    client.release();
  }
}
