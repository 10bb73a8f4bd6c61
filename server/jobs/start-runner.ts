import { setTimeout as sleep } from "node:timers/promises";
import { Logger, parseCronItems, run, type CronItem, type Runner, type TaskList } from "graphile-worker";
import type { ServerContext } from "@/server/context";
import { MAX_LOCAL_QUEUE_WAIT_MS } from "./job-timeouts";

const CONCURRENT_JOB_COUNT = 5;
const FETCH_SIZE = 20;
const RESTART_DELAY_MS = 1000;

/**
 * A runner fetches once per interval, or at once after a full fetch. Fetching for every new job instead delays
 * the next booking of a burst. The poll interval equals it, because a notification during the delay is ignored.
 */
const FETCH_INTERVAL_MS = 100;

const BATCH_OPTIONS = {
  // Without these, the query that records a job's result is not awaited: `stop` can return before it, and a lost
  // connection is an unhandled rejection. With them, a lost connection stops the runner instead.
  completeJobBatchDelay: 0,
  failJobBatchDelay: 0,
  localQueue: {
    size: FETCH_SIZE,
    ttl: MAX_LOCAL_QUEUE_WAIT_MS,
    refetchDelay: { durationMs: FETCH_INTERVAL_MS, threshold: FETCH_SIZE - 1 },
  },
};

export interface JobRunner {
  /** Resolves once the jobs in progress have finished. */
  stop(): Promise<void>;
}

function runWorkers({ pools, logger }: ServerContext, taskList: TaskList, cronItems: CronItem[]): Promise<Runner> {
  return run({
    pgPool: pools.jobs,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: CONCURRENT_JOB_COUNT,
    pollInterval: FETCH_INTERVAL_MS,
    noHandleSignals: true,
    logger: new Logger(() => (level, message, metadata) => {
      // `createTask` logs job failures. The library recovers from its other errors, so they are warnings.
      const isWarning = ["error", "warning"].includes(level) && !metadata?.failure;
      logger[isWarning ? "warn" : "debug"](message);
    }),
    preset: { worker: BATCH_OPTIONS },
  });
}

/** Starts a graphile-worker runner, and starts it again whenever it stops by itself. */
export async function startRunner(
  context: ServerContext,
  taskList: TaskList,
  cronItems: CronItem[] = [],
): Promise<JobRunner> {
  let activeRunner: Runner | undefined;
  let isStopping = false;

  async function waitForExit(runner: Runner): Promise<void> {
    activeRunner = runner;
    runner.events.once("stop", () => (activeRunner = undefined));
    if (isStopping) await runner.stop();
    await runner.promise;
  }

  async function restartUntilStopped(): Promise<void> {
    while (!isStopping) {
      await sleep(RESTART_DELAY_MS);
      try {
        await waitForExit(await runWorkers(context, taskList, cronItems));
      } catch (error) {
        context.logger.warn({ error }, "job runner failed to restart");
      }
    }
  }

  const firstRunner = await runWorkers(context, taskList, cronItems);
  const stopped = waitForExit(firstRunner).then(restartUntilStopped);

  return {
    async stop() {
      isStopping = true;
      await activeRunner?.stop();
      await stopped;
    },
  };
}
