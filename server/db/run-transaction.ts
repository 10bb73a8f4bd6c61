import type { Pool, PoolClient } from "pg";
import { createDatabase, type Database } from "./database";
import { isDatabaseUnavailable } from "./database-errors";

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
  let hasTransactionEnded = false;
  try {
    await client.query("begin");
    const result = await operation(transaction);
    await client.query("commit");
    hasTransactionEnded = true;
    return result;
  } catch (error) {
    // After a timeout, a rollback would wait behind the unanswered query.
    if (isDatabaseUnavailable(error)) throw error;
    await client.query("rollback");
    hasTransactionEnded = true;
    throw error;
  } finally {
    // Passing true closes the connection instead of reusing it, which also rolls back its transaction.
    client.release(!hasTransactionEnded);
  }
}
