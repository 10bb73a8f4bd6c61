import { randomBytes } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, gt } from "drizzle-orm";
import { sessions, type UserRow } from "@/drizzle/schema";
import { serializeUser } from "@/server/account/serialize-user";
import type { ServerContext } from "@/server/context";
import { getFirstRow } from "@/server/db/get-first-row";
import { UnauthorizedError } from "@/server/http/errors";
import { publishChange } from "@/server/live/changes";
import type { SignInResult } from "@/shared/schemas/auth";
import { computeKeyedHash } from "./compute-keyed-hash";
import { signSessionToken } from "./session-token";

export type SessionContext = Pick<ServerContext, "db" | "config" | "clock">;

const SESSION_IDLE_TIMEOUT_MS = 60 * millisecondsInDay;

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

export async function createSession({ db, config, clock }: SessionContext, user: UserRow): Promise<SignInResult> {
  const now = clock.getNow();
  const refreshToken = randomBytes(32).toString("base64url");
  const refreshTokenHash = computeKeyedHash(config.authSecret, refreshToken);
  const session = getFirstRow(
    await db
      .insert(sessions)
      .values({ userId: user.id, refreshTokenHash, expiresAt: getSessionExpiry(now) })
      .returning(),
  );
  return { token: await signSessionToken(session.id, config.authSecret, now), refreshToken, user: serializeUser(user) };
}

/** Extends the session of `refreshToken` and returns a new session token. */
export async function refreshSession({ db, config, clock }: SessionContext, refreshToken: string): Promise<string> {
  const now = clock.getNow();
  const refreshTokenHash = computeKeyedHash(config.authSecret, refreshToken);
  const [session] = await db
    .update(sessions)
    .set({ expiresAt: getSessionExpiry(now) })
    .where(and(eq(sessions.refreshTokenHash, refreshTokenHash), gt(sessions.expiresAt, now)))
    .returning();
  if (!session) throw new UnauthorizedError("refreshToken is unknown or expired");
  return signSessionToken(session.id, config.authSecret, now);
}

/** Signs `userId` out on one phone, which also removes its push token and closes its sockets. */
export async function deleteSession({ db }: SessionContext, userId: string, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  await publishChange(db, { scope: "subscription", userId });
}

/** Signs `userId` out on every phone, which also removes their push tokens and closes their sockets. */
export async function deleteAllSessions({ db }: SessionContext, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
  await publishChange(db, { scope: "subscription", userId });
}
