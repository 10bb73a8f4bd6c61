import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { Pool } from "pg";
import { createTemporaryDatabase } from "@/dev/database";
import { createFakePushGateway } from "@/dev/fake-push-gateway";
import { startMailbox, type Mailbox } from "@/dev/mailbox";
import { DEV_CONFIG } from "@/dev/server";
import { startToolsServer } from "@/dev/tools-server";
import { createDatabase } from "@/server/db/database";
import type { ServerAddresses } from "./fixtures";

const SOURCE_ARGUMENTS = ["--import", "tsx", "server/index.ts"];

export interface ServerProcess extends ServerAddresses {
  childProcess: ChildProcess;
  /** Sends `signal` and resolves to the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** A temporary database and a mailbox for processes of the production entry point, which run on the system clock. */
export interface Deployment {
  databaseUrl: string;
  pool: Pool;
  mailbox: Mailbox;
  /** `variables` override the process's environment. */
  startProcess(variables?: Record<string, string>): Promise<ServerProcess>;
  stop(): Promise<void>;
}

/** Reads the port from the process's log. Its later output is discarded, so that the pipe never fills. */
function waitForPort(childProcess: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    function readOutput(output: Buffer): void {
      const port = /"port":(\d+)/.exec(String(output))?.[1];
      if (!port) return;
      childProcess.stdout?.off("data", readOutput);
      resolve(port);
    }
    childProcess.stdout?.on("data", readOutput);
    childProcess.once("exit", (exitCode) => reject(new Error(`server exited with code ${exitCode} before listening`)));
  });
}

async function spawnServer(
  nodeArguments: string[],
  toolsUrl: string,
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, nodeArguments, {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      AUTH_SECRET: DEV_CONFIG.authSecret,
      MAIL_FROM: DEV_CONFIG.mailFrom,
      PUBLIC_URL: DEV_CONFIG.publicUrl,
      PUSH_RELAY_URL: "",
      HOST: "127.0.0.1",
      PORT: "0",
      TRUST_PROXY: "0",
      RATE_LIMIT_PER_MIN: "10000000",
      ...variables,
    },
  });
  const exited = once(childProcess, "exit");
  return {
    url: `http://127.0.0.1:${await waitForPort(childProcess)}`,
    toolsUrl,
    childProcess,
    async stop(signal) {
      childProcess.kill(signal);
      await exited;
      return childProcess.exitCode;
    },
  };
}

/** `nodeArguments` select what Node runs: by default the TypeScript source. */
export async function startDeployment(nodeArguments = SOURCE_ARGUMENTS): Promise<Deployment> {
  const database = await createTemporaryDatabase();
  const pool = new Pool({ connectionString: database.url, max: 2 });
  const db = createDatabase(pool);
  const mailbox = await startMailbox();
  const sessionContext = { db, config: DEV_CONFIG, clock: { getNow: () => new Date() } };
  const toolsServer = await startToolsServer(sessionContext, mailbox, createFakePushGateway(pool));
  const serverProcesses: ServerProcess[] = [];

  return {
    databaseUrl: database.url,
    pool,
    mailbox,
    async startProcess(variables) {
      const addresses = { DATABASE_URL: database.url, SMTP_URL: mailbox.smtpUrl };
      const serverProcess = await spawnServer(nodeArguments, toolsServer.url, { ...addresses, ...variables });
      serverProcesses.push(serverProcess);
      return serverProcess;
    },
    async stop() {
      await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop("SIGKILL")));
      await Promise.all([toolsServer.stop(), mailbox.stop(), pool.end()]);
      await database.drop();
    },
  };
}
