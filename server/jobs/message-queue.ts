import { sql } from "drizzle-orm";
import type { Database } from "@/server/db/database";
import type { MessageJob } from "./job-payloads";

/** With graphile-worker's exponential backoff, the last attempt runs about 28 hours after the first. */
const MAX_ATTEMPT_COUNT = 14;

/** Each job is flagged with its business's id, because the public `jobs` view has flags but no payloads. */
const ENQUEUE_JOBS_STATEMENT = {
  name: "enqueue_jobs",
  text: `
    select count(*) from graphile_worker.add_jobs(array(
      select (task, payload, null, null, $2::int, null, null, array[payload->>'businessId'])::graphile_worker.job_spec
      from json_to_recordset($1) as job(task text, payload json)
    ))`,
};

/** If `db` is a transaction, the jobs run only once it commits. */
export async function enqueueJobs(db: Database, jobs: MessageJob[]): Promise<void> {
  if (jobs.length === 0) return;
  await db.$client.query({ ...ENQUEUE_JOBS_STATEMENT, values: [JSON.stringify(jobs), MAX_ATTEMPT_COUNT] });
}

/** Returns true while a message of the business is waiting, being sent or due for another attempt. */
export async function hasUndeliveredMessages(db: Database, businessId: string): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select from graphile_worker.jobs
    where flags ? ${businessId} and (attempts < max_attempts or locked_at is not null)
    limit 1`);
  return rows.length > 0;
}
