import type { CronItem } from "graphile-worker";

const CRON_TASK_NAMES = ["scan_reminders", "clean_up_jobs", "purge_expired_rows", "erase_closed_businesses"];

/** A failed run is not retried, because the next minute's run does the same work. The priority precedes messages. */
export const CRON_ITEMS: CronItem[] = CRON_TASK_NAMES.map((task) => ({
  task,
  match: "* * * * *",
  options: { maxAttempts: 1, priority: -1 },
}));
