import { and, desc, eq, isNotNull, isNull, sql, type SQL } from "drizzle-orm";
import { clients, type UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import { isVisibleBooking } from "@/server/bookings/booking-access";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { PAGE_SIZE, toPage } from "@/server/http/lists";
import type { Client, ClientListQuery } from "@/shared/schemas/client";
import type { List } from "@/shared/schemas/common";
import { buildSearchCondition } from "./build-search-condition";
import { isStartedVisit, selectLastVisitAt, type ClientScope } from "./client-figures";
import { listVisibleClients, NAME_SORT_KEY } from "./list-visible-clients";

const ROW_LIMIT = PAGE_SIZE + 1;
const CANDIDATE_VISIT_COUNT = 5 * PAGE_SIZE;

interface PageRequest {
  isMatch: SQL | undefined;
  cursor: string | undefined;
}

/** Builds a subquery that evaluates `sortKey` for the client `cursor`. */
function selectCursorKey({ member }: ClientScope, sortKey: SQL, cursor: string): SQL {
  return sql`(select ${sortKey} from clients where id = ${cursor} and business_id = ${member.business.id})`;
}

function listByName(db: Database, scope: ClientScope, { isMatch, cursor }: PageRequest): Promise<Client[]> {
  const isAfterCursor = cursor ? sql`(${NAME_SORT_KEY}) > ${selectCursorKey(scope, NAME_SORT_KEY, cursor)}` : undefined;
  return listVisibleClients(db, scope, { condition: and(isMatch, isAfterCursor), limit: ROW_LIMIT });
}

/**
 * Lists the clients with a visit, latest first. Sorting all clients costs one index lookup each, so the clients of the
 * latest visits are tried first: if they fill the page, no other client is on it.
 */
async function listVisitors(db: Database, scope: ClientScope, { isMatch, cursor }: PageRequest): Promise<Client[]> {
  const lastVisitAt = selectLastVisitAt(scope);
  const sortColumns = [lastVisitAt, clients.createdAt, clients.id];
  const sortKey = sql.join(sortColumns, sql`, `);
  // A comparison with a null `lastVisitAt` is never true.
  const isAfterCursor = cursor
    ? sql`(${sortKey}) < ${selectCursorKey(scope, sortKey, cursor)}`
    : isNotNull(lastVisitAt);
  const condition = and(isMatch, isAfterCursor);
  const ordering = { orderBy: sortColumns.map(desc), limit: ROW_LIMIT };

  const isVisit = and(isVisibleBooking(scope.member), isStartedVisit(scope.now));
  const isCandidate = sql`clients.id = any(array(
    select client_id from bookings
    where business_id = ${scope.member.business.id} and client_id is not null and ${isVisit}
      and start_at <= ${cursor ? selectCursorKey(scope, lastVisitAt, cursor) : scope.now}
    order by start_at desc
    fetch first ${CANDIDATE_VISIT_COUNT} rows with ties
  ))`;
  const candidates = await listVisibleClients(db, scope, { ...ordering, condition: and(isCandidate, condition) });
  return candidates.length === ROW_LIMIT ? candidates : listVisibleClients(db, scope, { ...ordering, condition });
}

/** Lists clients by their last visit, and then those without one by name. */
async function listByLastVisit(db: Database, scope: ClientScope, { isMatch, cursor }: PageRequest): Promise<Client[]> {
  const isMatchWithoutVisit = and(isMatch, isNull(selectLastVisitAt(scope)));
  if (cursor) {
    const [cursorClient] = await listVisibleClients(db, scope, { condition: eq(clients.id, cursor), limit: 1 });
    if (!cursorClient?.lastVisitAt) return listByName(db, scope, { isMatch: isMatchWithoutVisit, cursor });
  }

  const visitors = await listVisitors(db, scope, { isMatch, cursor });
  if (visitors.length === ROW_LIMIT) return visitors;
  return [...visitors, ...(await listByName(db, scope, { isMatch: isMatchWithoutVisit, cursor: undefined }))];
}

export async function listClients(
  { db, clock }: ServerContext,
  user: UserRow,
  businessId: string,
  { query, sort, cursor }: ClientListQuery,
): Promise<List<Client>> {
  const member = await requireMember(db, user, businessId);
  const isMatch = buildSearchCondition(query, member.business.country);
  const listPage = sort === "name" ? listByName : listByLastVisit;
  return toPage(await listPage(db, { member, now: clock.getNow() }, { isMatch, cursor }));
}
