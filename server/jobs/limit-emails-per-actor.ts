import { addSeconds } from "date-fns/addSeconds";
import type { Task } from "graphile-worker";
import { z } from "zod";
import type { ServerContext } from "@/server/context";
import { RateLimitError } from "@/server/http/errors";
import { consumeHourlyLimit } from "@/server/http/rate-limits";
import { idSchema } from "@/shared/schemas/common";

const actorPayloadSchema = z.object({ businessId: idSchema, actorId: idSchema });

/**
 * Counts each email against the user who caused it, and postpones those over the limit to that user's next hour.
 * Postponing bounds the rate of abuse, yet loses nothing when a business closes and cancels every booking at once.
 */
export function limitEmailsPerActor(context: ServerContext, emailTask: Task): Task {
  return async (payload, helpers) => {
    const { businessId, actorId } = actorPayloadSchema.parse(payload);
    const { attempts, max_attempts: maxAttempts, task_identifier: taskName } = helpers.job;
    try {
      if (attempts === 1) await consumeHourlyLimit(context, "emailsPerUser", actorId);
    } catch (error) {
      if (!(error instanceof RateLimitError)) throw error;
      // The queue and the limiter run on system time, not on `context.clock`.
      const runAt = addSeconds(new Date(), error.retryAfterSec);
      await helpers.addJob(taskName, payload, { runAt, maxAttempts, flags: [businessId] });
      return;
    }
    await emailTask(payload, helpers);
  };
}
