import { sql } from "drizzle-orm";
import { sessions } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { matchesAnyId } from "@/server/db/matches-any-id";

/** The changes that one session may be told about. */
export interface Subscription {
  sessionId: string;
  userId: string;
  memberBusinessIds: string[];
  /** The businesses that the user has saved or booked with. */
  clientBusinessIds: string[];
}

const getSubscriptionsQuery = definePreparedQuery((db) =>
  db
    .select({
      sessionId: sessions.id,
      userId: sessions.userId,
      memberBusinessIds: sql<string[]>`array(
        select business_id::text from staff_members where user_id = sessions.user_id and removed_at is null
      )`,
      clientBusinessIds: sql<string[]>`array(
        select business_id::text from saved_businesses where user_id = sessions.user_id
        union all
        select business_id::text from clients where user_id = sessions.user_id
      )`,
    })
    .from(sessions)
    .where(matchesAnyId(sessions.id, "sessionIds"))
    .prepare("live_subscriptions"),
);

/** Returns the subscriptions by session id. A session that has ended has none. */
export async function loadSubscriptions(db: Database, sessionIds: string[]): Promise<Map<string, Subscription>> {
  const subscriptions = await getSubscriptionsQuery(db).execute({ sessionIds });
  return new Map(subscriptions.map((subscription) => [subscription.sessionId, subscription]));
}
