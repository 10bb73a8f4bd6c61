import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { clients } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import type { Client } from "@/shared/schemas/client";
import { selectLastVisitAt, selectNextVisitAt, selectNoShowCount, type ClientScope } from "./client-figures";

interface ClientSelection {
  condition: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
}

export const NAME_SORT_KEY = sql`${clients.searchName}, ${clients.id}`;

/** Returns the matching clients of the member's business, with the figures that the member may see. */
export async function listVisibleClients(
  db: Database,
  scope: ClientScope,
  { condition, orderBy = [NAME_SORT_KEY], limit }: ClientSelection,
): Promise<Client[]> {
  // Selecting the ids first lets PostgreSQL filter in an index, and compute figures only for the returned rows.
  const matchingIds = db
    .select({ id: clients.id })
    .from(clients)
    .where(and(eq(clients.businessId, scope.member.business.id), condition))
    .orderBy(...orderBy)
    .limit(limit);
  const rows = await db
    .select({
      id: clients.id,
      businessId: clients.businessId,
      userId: clients.userId,
      name: clients.name,
      phone: clients.phone,
      email: clients.email,
      blocked: clients.blocked,
      noShowCount: selectNoShowCount(scope),
      nextVisitAt: selectNextVisitAt(scope),
      lastVisitAt: selectLastVisitAt(scope),
    })
    .from(clients)
    .where(inArray(clients.id, matchingIds))
    .orderBy(...orderBy);
  return rows.map((row) => ({
    ...row,
    nextVisitAt: row.nextVisitAt?.toISOString() ?? null,
    lastVisitAt: row.lastVisitAt?.toISOString() ?? null,
  }));
}
