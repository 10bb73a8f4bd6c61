import { lte } from "drizzle-orm";
import { passkeyChallenges, rateLimitCounters, sessions, signInCodes } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";

export async function purgeExpiredRows({ db, clock }: ServerContext): Promise<void> {
  const now = clock.getNow();
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await db.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now));
  // rate-limiter-flexible writes `expire` from system time.
  await db.delete(rateLimitCounters).where(lte(rateLimitCounters.expire, Date.now()));
}
