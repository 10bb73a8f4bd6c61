import type { Job, Task } from "graphile-worker";
import type { z } from "zod";
import type { ServerContext } from "@/server/context";
import { enforceJobTimeout } from "./job-timeouts";

type JobHandler<Payload> = (context: ServerContext, payload: Payload, job: Job) => Promise<void>;

/** Returns the SMTP status, else the error code, else the class name. */
function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  if ("responseCode" in error) return String(error.responseCode);
  if ("code" in error) return String(error.code);
  return error.cause ? getErrorCode(error.cause) : error.constructor.name;
}

/** Adapts `handleJob` to graphile-worker, which retries a job whose task throws. */
export function createTask<Payload>(
  context: ServerContext,
  payloadSchema: z.ZodType<Payload>,
  handleJob: JobHandler<Payload>,
): Task {
  return async (payload, { job }) => {
    try {
      await enforceJobTimeout(handleJob(context, payloadSchema.parse(payload), job));
    } catch (error) {
      context.logger.warn({ error, jobId: job.id, task: job.task_identifier, attempt: job.attempts }, "job failed");
      // The message is stored in `last_error`, and the original one can quote an email address.
      throw new Error(getErrorCode(error));
    }
  };
}
