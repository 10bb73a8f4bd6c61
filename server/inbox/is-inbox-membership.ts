import { and, eq, isNull, sql } from "drizzle-orm";
import { businesses, staffMembers } from "@/drizzle/schema";

/**
 * Selects the `staffMembers` rows whose inbox the placeholder `userId` may read: one for each business at which they
 * still work. The placeholder `businessId` narrows that to one business, unless it is null.
 */
export const isInboxMembership = and(
  eq(staffMembers.userId, sql.placeholder("userId")),
  isNull(staffMembers.removedAt),
  eq(businesses.active, true),
  eq(staffMembers.businessId, sql`coalesce(${sql.placeholder("businessId")}, ${staffMembers.businessId})`),
);
