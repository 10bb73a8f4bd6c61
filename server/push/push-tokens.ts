import { and, eq, ne, sql } from "drizzle-orm";
import type { Pool } from "pg";
import { sessions } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { runTransaction } from "@/server/db/run-transaction";
import type { PushToken } from "./push-gateway";

const getDevicesQuery = definePreparedQuery((db) =>
  db
    .select({ id: sessions.id, pushToken: sessions.pushToken, pushPlatform: sessions.pushPlatform })
    .from(sessions)
    .where(eq(sessions.userId, sql.placeholder("userId")))
    .prepare("user_devices"),
);

/** Stores `token` on its session and removes it from any other, since a device serves one account at a time. */
export async function storePushToken(pool: Pool, userId: string, token: PushToken): Promise<void> {
  await runTransaction(pool, async (transaction) => {
    // Without the lock, two sessions that register one token at the same time violate its unique constraint.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${token.value}))`);
    await transaction
      .update(sessions)
      .set({ pushToken: null })
      .where(and(eq(sessions.pushToken, token.value), ne(sessions.id, token.sessionId)));
    await transaction
      .update(sessions)
      .set({ pushToken: token.value, pushPlatform: token.platform })
      .where(and(eq(sessions.id, token.sessionId), eq(sessions.userId, userId)));
  });
}

export async function listPushTokens(db: Database, userId: string): Promise<PushToken[]> {
  const rows = await getDevicesQuery(db).execute({ userId });
  return rows.flatMap(({ id, pushToken, pushPlatform }) =>
    pushToken && pushPlatform ? [{ value: pushToken, platform: pushPlatform, sessionId: id }] : [],
  );
}
