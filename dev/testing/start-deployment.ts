import type { Pool } from "pg";
import { pino } from "pino";
import { createTemporaryDatabase } from "@/dev/database";
import { createFakePushGateway } from "@/dev/fake-push-gateway";
import { startMailbox, type Mailbox } from "@/dev/mailbox";
import { DEV_CONFIG } from "@/dev/server";
import { startToolsServer } from "@/dev/tools-server";
import { createDatabase, createPool } from "@/server/db/database";
import type { ServerAddresses } from "./fixtures";
import { spawnServer, type SpawnedServer } from "./spawn-server";

export type ServerProcess = SpawnedServer & ServerAddresses;

/** A temporary database and a mailbox for processes of the production entry point, which run on the system clock. */
interface Deployment {
  databaseUrl: string;
  pool: Pool;
  mailbox: Mailbox;
  /** `variables` override the process's environment. */
  startProcess(variables?: Record<string, string>): Promise<ServerProcess>;
  stop(): Promise<void>;
}

export async function startDeployment(nodeArguments?: string[]): Promise<Deployment> {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, pino({ level: "error" }), 2);
  const db = createDatabase(pool);
  const mailbox = await startMailbox();
  const sessionContext = { db, config: DEV_CONFIG, clock: { getNow: () => new Date() } };
  const toolsServer = await startToolsServer(sessionContext, mailbox, createFakePushGateway(pool));
  const serverProcesses: SpawnedServer[] = [];

  return {
    databaseUrl: database.url,
    pool,
    mailbox,
    async startProcess(variables) {
      const addresses = { DATABASE_URL: database.url, SMTP_URL: mailbox.smtpUrl };
      const serverProcess = await spawnServer({ ...addresses, ...variables }, nodeArguments);
      serverProcesses.push(serverProcess);
      return { ...serverProcess, toolsUrl: toolsServer.url };
    },
    async stop() {
      await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop("SIGKILL")));
      await Promise.all([toolsServer.stop(), mailbox.stop(), pool.end()]);
      await database.drop();
    },
  };
}
