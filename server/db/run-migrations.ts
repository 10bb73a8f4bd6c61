import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations as runJobQueueMigrations } from "graphile-worker";
import { Client } from "pg";
import { createDatabase } from "./database";

/** Relative to the project root, which is the working directory of every npm script. */
const MIGRATIONS_DIRECTORY = "drizzle/migrations";

/** Applies pending migrations. An advisory lock lets several processes start at the same time. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('dayleaf_migrations'))");
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runJobQueueMigrations({ connectionString: databaseUrl });
  } finally {
    await client.end();
  }
}
