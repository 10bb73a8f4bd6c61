import { setTimeout as sleep } from "node:timers/promises";
import { Client } from "pg";
import type { ServerContext } from "@/server/context";
import { parseJson } from "@/shared/input/parse-json";
import { CHANGE_CHANNEL, changeSchema, type Change } from "./changes";

/** Identifies the connection in `pg_stat_activity`. */
export const LISTENER_APPLICATION_NAME = "dayleaf_change_listener";

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 15_000;

interface ChangeHandlers {
  onChange(change: Change): void;
  /** PostgreSQL does not replay the changes that were published while the connection was down. */
  onReconnect(): void;
}

interface ChangeListener {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Holds one LISTEN connection outside the pools, and replaces it whenever it drops. */
export function createChangeListener({ pools, logger }: ServerContext, handlers: ChangeHandlers): ChangeListener {
  let currentClient: Client | undefined;
  let probeTimer: NodeJS.Timeout | undefined;
  let reconnection: Promise<void> | undefined;
  let isStopped = false;

  function logFailure(error: unknown): void {
    logger.warn({ error }, "change listener connection failed");
  }

  async function connect(): Promise<void> {
    const client = new Client({ ...pools.general.options, application_name: LISTENER_APPLICATION_NAME });
    client.on("error", logFailure);
    client.on("notification", ({ payload = "" }) => {
      const change = parseJson(payload, changeSchema);
      if (change) handlers.onChange(change);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }

    currentClient = client;
    // A connection that only listens never detects a network that drops its packets.
    probeTimer = setInterval(() => client.query("select 1").catch(() => client.end()), PROBE_INTERVAL_MS);
    client.once("end", () => {
      clearInterval(probeTimer);
      reconnection = reconnect();
    });
  }

  async function reconnect(): Promise<void> {
    while (!isStopped) {
      try {
        await connect();
        handlers.onReconnect();
        return;
      } catch (error) {
        logFailure(error);
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  return {
    start: connect,
    async stop() {
      isStopped = true;
      await reconnection;
      await currentClient?.end();
    },
  };
}
