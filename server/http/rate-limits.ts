import { secondsInHour, secondsInMinute } from "date-fns/constants";
import { getTableName } from "drizzle-orm";
import type { Request, RequestHandler } from "express";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { rateLimitCounters } from "@/drizzle/schema";
import { computeKeyedHash } from "@/server/auth/compute-keyed-hash";
import type { ServerContext } from "@/server/context";
import { RateLimitError } from "./errors";

export const DEFAULT_RATE_LIMITS = {
  /** Per user, or per IP address before sign-in. */
  requestsPerMin: 600,
  hourly: {
    signInCodesPerEmail: 5,
    signInCodesPerIp: 60,
    passkeyChallengesPerIp: 300,
    passkeyChallengesPerUser: 30,
    /** Emails that one user causes through bookings and invites. Further ones are postponed, not refused. */
    emailsPerUser: 500,
    businessesPerUser: 10,
    invitesPerUser: 100,
    inviteResendsPerStaffMember: 3,
    photoUploadsPerUser: 100,
  },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
type HourlyLimitName = keyof RateLimits["hourly"];

async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes ? new RateLimitError(Math.ceil(error.msBeforeNext / 1000)) : error;
  }
}

/** Limits requests per key. The count is in this process's memory, so it costs no query. */
export function limitRequestRate(rateLimits: RateLimits, getKey: (request: Request) => string): RequestHandler {
  const limiter = new RateLimiterMemory({ points: rateLimits.requestsPerMin, duration: secondsInMinute });
  return async (request, _response, next) => {
    await consumePoint(limiter, getKey(request));
    next();
  };
}

function createHourlyLimiter(context: ServerContext, limitName: HourlyLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pools.general,
    storeType: "pool",
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: context.rateLimits.hourly[limitName],
    duration: secondsInHour,
  });
}

/**
 * Counts one use of an hourly limit, or throws `RateLimitError`. The count is in PostgreSQL, shared by all processes,
 * under a hash of `key`. It uses the general pool, so call it outside transactions.
 */
export async function consumeHourlyLimit(
  context: ServerContext,
  limitName: HourlyLimitName,
  key: string,
): Promise<void> {
  await consumePoint(createHourlyLimiter(context, limitName), computeKeyedHash(context.config.authSecret, key));
}

/** Reverses `consumeHourlyLimit` for an operation that had no effect. */
export async function refundHourlyLimit(
  context: ServerContext,
  limitName: HourlyLimitName,
  key: string,
): Promise<void> {
  await createHourlyLimiter(context, limitName).reward(computeKeyedHash(context.config.authSecret, key));
}
