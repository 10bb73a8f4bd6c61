import type { CronItem } from "graphile-worker";

/** A failed run is not retried, because the next minute's run does the same work. The priority precedes messages. */
export const CRON_ITEMS: CronItem[] = [
  { task: "scan_reminders", match: "* * * * *", options: { maxAttempts: 1, priority: -1 } },
  { task: "clean_up_jobs", match: "* * * * *", options: { maxAttempts: 1, priority: -1 } },
  { task: "purge_expired_rows", match: "* * * * *", options: { maxAttempts: 1, priority: -1 } },
  { task: "erase_closed_businesses", match: "* * * * *", options: { maxAttempts: 1, priority: -1 } },
];
