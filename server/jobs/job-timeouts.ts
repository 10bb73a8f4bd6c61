/** A runner returns a fetched job to the database if no worker starts it within this time. */
export const MAX_LOCAL_QUEUE_WAIT_MS = 30_000;

const JOB_TIMEOUT_MS = 60_000;

/** Twice as long as a running process can hold a job's lock. graphile-worker itself would wait for 4 hours. */
export const STALE_LOCK_AGE_MS = 2 * (MAX_LOCAL_QUEUE_WAIT_MS + JOB_TIMEOUT_MS);

class JobTimeoutError extends Error {}

/** Rejects if `work` has not settled within `JOB_TIMEOUT_MS`. It cannot cancel `work`. */
export function enforceJobTimeout(work: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new JobTimeoutError(`job exceeded ${JOB_TIMEOUT_MS} ms`)), JOB_TIMEOUT_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
