import { eq, getTableColumns, sql } from "drizzle-orm";
import type { RequestHandler } from "express";
import { sessions, users, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { UnauthorizedError } from "@/server/http/errors";
import { verifySessionToken, type SessionClaims } from "./session-token";

const MAX_CACHED_TOKEN_COUNT = 10_000;

const getSessionUserQuery = definePreparedQuery((db) =>
  db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder("sessionId")))
    .prepare("session_user"),
);

async function getSessionUser(db: Database, sessionId: string): Promise<UserRow> {
  const [user] = await getSessionUserQuery(db).execute({ sessionId });
  if (!user) throw new UnauthorizedError(`session ${sessionId} has ended`);
  return user;
}

/** Sets `request.user` and `request.sessionId` from the bearer token, or responds with 401. */
export function requireSession(context: ServerContext): RequestHandler {
  // WebCrypto verifies a signature on another thread, which takes as long as a query.
  const claimsByToken = new Map<string, SessionClaims>();

  async function getClaims(token: string, now: Date): Promise<SessionClaims> {
    const cachedClaims = claimsByToken.get(token);
    if (cachedClaims && now < cachedClaims.expiresAt) return cachedClaims;

    const claims = await verifySessionToken(token, context.config.authSecret, now);
    if (claimsByToken.size >= MAX_CACHED_TOKEN_COUNT) claimsByToken.clear();
    claimsByToken.set(token, claims);
    return claims;
  }

  return async (request, _response, next) => {
    const token = /^Bearer (.+)$/i.exec(request.get("Authorization") ?? "")?.[1];
    if (!token) throw new UnauthorizedError("Authorization header has no bearer token");
    request.sessionId = (await getClaims(token, context.clock.getNow())).sessionId;
    request.user = await getSessionUser(context.db, request.sessionId);
    next();
  };
}
