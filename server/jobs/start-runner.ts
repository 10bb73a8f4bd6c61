import { setTimeout as sleep } from "node:timers/promises";
import { Logger, parseCronItems, run, type CronItem, type Runner, type TaskList } from "graphile-worker";
import type { ServerContext } from "@/server/context";

const CONCURRENT_JOB_COUNT = 5;
/** Only retries wait for a poll. A new job wakes a worker through LISTEN/NOTIFY. */
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;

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
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: new Logger(() => (level, message, metadata) => {
      // `createTask` logs job failures. The library recovers from its other errors, so they are warnings.
      const isWarning = ["error", "warning"].includes(level) && !metadata?.failure;
      logger[isWarning ? "warn" : "debug"](message);
    }),
    // Without batching, the query that records a job's result is not awaited: `stop` can return before it, and a lost
    // connection is an unhandled rejection. With batching, a lost connection stops the runner instead.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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
