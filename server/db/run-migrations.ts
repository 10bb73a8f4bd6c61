import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations as runJobQueueMigrations } from "graphile-worker";
import { Client } from "pg";
import { createDatabase } from "./database";

/** Relative to the project root, which is the working directory of every npm script. */
const MIGRATIONS_DIRECTORY = "drizzle/migrations";

const CONNECTION_TIMEOUT_MS = 10_000;

async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    // If the host has several addresses, the error has a code but no message.
    throw new Error(`cannot connect to DATABASE_URL: ${error.message || error.code}`, { cause: error });
  });
  return client;
}

/** Applies pending migrations. An advisory lock lets several processes start at the same time. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query("select pg_advisory_lock(hashtext('dayleaf_migrations'))");
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runJobQueueMigrations({ connectionString: databaseUrl });
  } finally {
    await client.end();
  }
}
