import { sql } from "drizzle-orm";
import type { ServerContext } from "@/server/context";
import { STALE_LOCK_AGE_MS } from "./job-timeouts";

/** Releases the jobs of killed workers, and deletes jobs that have used all their attempts. */
export async function cleanUpJobs({ db, logger }: ServerContext): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - ${STALE_LOCK_AGE_MS} * interval '1 millisecond'
    ))`);

  const { rows: failedJobs } = await db.execute(sql`
    select id, payload, last_error from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
    ))`);
  for (const job of failedJobs) logger.warn({ job }, "job deleted after its last attempt");
}
