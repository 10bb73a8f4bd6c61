import { and, eq, inArray, lte, sql, type SQL } from "drizzle-orm";
import { bookings, clients } from "@/drizzle/schema";
import type { Member } from "@/server/access/membership";
import { isUpcomingBooking } from "@/server/bookings/queries";
import type { Database } from "@/server/db/database";
import type { Client } from "@/shared/schemas/client";

/** Who reads client records, and when. */
export interface ClientScope {
  member: Member;
  now: Date;
}

interface ClientSelection {
  condition: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
}

export const NAME_SORT_KEY = sql`${clients.searchName}, ${clients.id}`;

/** Matches the bookings that `member` may see: all for the owner, and their own for a staff member. */
export function isVisibleBooking(member: Member): SQL | undefined {
  return member.role === "owner" ? undefined : eq(bookings.staffId, member.staffId);
}

/** Includes confirmed bookings, because many businesses never mark a booking as completed. */
export function isStartedVisit({ member, now }: ClientScope): SQL | undefined {
  const isAttended = inArray(bookings.status, ["confirmed", "completed"]);
  return and(isVisibleBooking(member), isAttended, lte(bookings.startAt, now));
}

/** Builds a subquery that computes `aggregate` over the matching bookings of the enclosing query's client. */
function aggregateClientBookings(aggregate: SQL, condition: SQL | undefined): SQL {
  return sql`(select ${aggregate} from bookings where bookings.client_id = clients.id and ${condition})`;
}

export function selectLastVisitAt(scope: ClientScope): SQL<Date | null> {
  return aggregateClientBookings(sql`max(start_at)`, isStartedVisit(scope)).mapWith(bookings.startAt);
}

function selectNextVisitAt({ member, now }: ClientScope): SQL<Date | null> {
  const condition = and(isVisibleBooking(member), isUpcomingBooking(now));
  return aggregateClientBookings(sql`min(start_at)`, condition).mapWith(bookings.startAt);
}

function selectNoShowCount({ member }: ClientScope): SQL<number> {
  if (member.role === "owner") return sql`${clients.noShowCount}`.mapWith(Number);
  const condition = and(isVisibleBooking(member), eq(bookings.status, "no_show"));
  return aggregateClientBookings(sql`count(*)`, condition).mapWith(Number);
}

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
