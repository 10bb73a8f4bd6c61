import { createTemporaryDatabase } from "@/dev/database";
import { startDevServer, type DevServer, type DevServerOptions } from "@/dev/server";
import { TEST_NOW } from "./test-time";

export interface TestServer extends DevServer {
  databaseUrl: string;
  /** Sets the server's clock, which does not advance by itself, to an ISO 8601 instant. */
  setNow(instant: string): void;
}

export interface TestServerOptions extends Omit<DevServerOptions, "databaseUrl" | "clock" | "cronItems"> {
  /** A migrated database to copy, which is faster than migrating an empty one. */
  templateUrl?: string;
}

/** Starts the server on a temporary database, which `stop` drops. */
export async function startTestServer({ templateUrl, ...options }: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase(templateUrl);
  let now = TEST_NOW;
  const server = await startDevServer({
    ...options,
    databaseUrl: database.url,
    clock: { getNow: () => new Date(now) },
    // Cron follows system time and would run at an arbitrary point of a test. Tests call `runMinuteCron` instead.
    cronItems: [],
  });

  return {
    ...server,
    databaseUrl: database.url,
    setNow(instant) {
      now = instant;
    },
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
