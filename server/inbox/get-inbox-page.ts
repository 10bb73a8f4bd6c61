import { and, desc, eq, getTableColumns, lt, sql, type SQL } from "drizzle-orm";
import { bookingEvents, bookings, businesses, inboxItems, staffMembers, type UserRow } from "@/drizzle/schema";
import { bookingClientName } from "@/server/bookings/queries";
import type { ServerContext } from "@/server/context";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { PAGE_SIZE, toPage } from "@/server/http/lists";
import { sumUnreadCounts, type InboxPage, type InboxQuery } from "@/shared/schemas/inbox";
import { isInboxMembership } from "./is-inbox-membership";
import { listUnreadCounts } from "./list-unread-counts";

const cursorSequenceNumber = sql`case
  when ${sql.placeholder("cursor")}::uuid is null then ${Number.MAX_SAFE_INTEGER}::bigint
  else (select sequence_number from inbox_items where id = ${sql.placeholder("cursor")})
end`;

const staffIdAfter = sql`${bookingEvents.after} ->> 'staffId'`;
const replacedStaffId = sql`nullif(${bookingEvents.before} ->> 'staffId', ${staffIdAfter})`;

function selectStaffName<Name>(staffId: SQL): SQL<Name> {
  return sql`(select name from staff_members where id = (${staffId})::uuid)`;
}

/** Reads one page of each business from the index and merges them, so the cost is independent of the inbox's size. */
const getPageQuery = definePreparedQuery((db) => {
  const businessItems = db
    .select(getTableColumns(inboxItems))
    .from(inboxItems)
    .where(
      and(
        eq(inboxItems.userId, staffMembers.userId),
        eq(inboxItems.businessId, staffMembers.businessId),
        lt(inboxItems.sequenceNumber, cursorSequenceNumber),
      ),
    )
    .orderBy(desc(inboxItems.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .as("business_items");

  return db
    .select({
      id: businessItems.id,
      type: bookingEvents.type,
      businessId: businesses.id,
      bookingId: bookings.id,
      bookingCount: businessItems.bookingCount,
      before: bookingEvents.before,
      after: bookingEvents.after,
      clientName: bookingClientName,
      serviceName: bookings.serviceName,
      staffName: selectStaffName<string>(staffIdAfter),
      previousStaffName: selectStaffName<string | null>(replacedStaffId),
      canOpenBooking: sql<boolean>`${staffMembers.role} = 'owner' or ${staffMembers.id} = ${bookings.staffId}`,
      createdAt: bookingEvents.at,
      readAt: businessItems.readAt,
    })
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .crossJoinLateral(businessItems)
    .innerJoin(bookingEvents, eq(bookingEvents.id, businessItems.eventId))
    .innerJoin(bookings, eq(bookings.id, bookingEvents.bookingId))
    .where(isInboxMembership)
    .orderBy(desc(businessItems.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .prepare("inbox_page");
});

/** Lists the items of `user`, newest first. */
export async function getInboxPage(
  context: ServerContext,
  user: UserRow,
  { businessId, cursor }: InboxQuery,
): Promise<InboxPage> {
  const [rows, unreadCounts] = await Promise.all([
    getPageQuery(context.db).execute({ userId: user.id, businessId: businessId ?? null, cursor: cursor ?? null }),
    listUnreadCounts(context.db, user.id, businessId),
  ]);
  const items = rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  }));
  return { ...toPage(items), unreadCount: sumUnreadCounts(unreadCounts) };
}
