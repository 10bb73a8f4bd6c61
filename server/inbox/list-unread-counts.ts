import { eq, sql } from "drizzle-orm";
import { businesses, staffMembers } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { MAX_UNREAD_COUNT, type UnreadCount } from "@/shared/schemas/inbox";
import { isInboxMembership } from "./is-inbox-membership";

/** The `order by` makes the planner read the index instead of scanning the table until it reaches the limit. */
const getUnreadCountsQuery = definePreparedQuery((db) =>
  db
    .select({
      businessId: staffMembers.businessId,
      unreadCount: sql<number>`(
        select count(*)::int from (
          select from inbox_items
          where user_id = ${staffMembers.userId} and business_id = ${staffMembers.businessId} and read_at is null
          order by sequence_number desc
          limit ${sql.raw(String(MAX_UNREAD_COUNT))}
        ) as unread_items
      )`,
    })
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .where(isInboxMembership)
    .orderBy(staffMembers.sequenceNumber)
    .prepare("inbox_unread_counts"),
);

/** Returns a count for each business of `userId`, or only for `businessId`. */
export function listUnreadCounts(db: Database, userId: string, businessId?: string): Promise<UnreadCount[]> {
  return getUnreadCountsQuery(db).execute({ userId, businessId: businessId ?? null });
}
