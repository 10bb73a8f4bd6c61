/** A runner returns a fetched job to the database if no worker starts it within this time. */
export const MAX_LOCAL_QUEUE_WAIT_MS = 30_000;

export const JOB_TIMEOUT_MS = 60_000;

/** Twice as long as a running process can hold a job's lock. graphile-worker itself would wait for 4 hours. */
export const STALE_LOCK_AGE_MS = 2 * (MAX_LOCAL_QUEUE_WAIT_MS + JOB_TIMEOUT_MS);
