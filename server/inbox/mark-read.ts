import { and, eq, isNull, lte, sql, type SQL } from "drizzle-orm";
import { inboxItems, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { NotFoundError } from "@/server/http/errors";
import { publishChange } from "@/server/live/changes";
import type { MarkInboxReadInput } from "@/shared/schemas/inbox";

/** Throws `NotFoundError` unless the item belongs to `user`. */
async function requireOwnItem(db: Database, user: UserRow, itemId: string): Promise<typeof inboxItems.$inferSelect> {
  const [item] = await db
    .select()
    .from(inboxItems)
    .where(and(eq(inboxItems.id, itemId), eq(inboxItems.userId, user.id)));
  if (!item) throw new NotFoundError("inbox item", itemId);
  return item;
}

async function markMatchingItemsRead({ db, clock }: ServerContext, user: UserRow, condition?: SQL): Promise<void> {
  const { rowCount } = await db
    .update(inboxItems)
    .set({ readAt: clock.getNow() })
    .where(and(eq(inboxItems.userId, user.id), isNull(inboxItems.readAt), condition));
  if (rowCount) await publishChange(db, { scope: "inbox", userId: user.id });
}

export async function markItemRead(context: ServerContext, user: UserRow, itemId: string): Promise<void> {
  await requireOwnItem(context.db, user, itemId);
  await markMatchingItemsRead(context, user, eq(inboxItems.id, itemId));
}

/** Marks the items of `user` that match every given filter. Without filters, it marks all of them. */
export async function markInboxRead(
  context: ServerContext,
  user: UserRow,
  { businessId, bookingId, newestItemId }: MarkInboxReadInput,
): Promise<void> {
  const newestItem = newestItemId ? await requireOwnItem(context.db, user, newestItemId) : undefined;
  const condition = and(
    businessId ? eq(inboxItems.businessId, businessId) : undefined,
    bookingId
      ? sql`${inboxItems.eventId} in (select id from booking_events where booking_id = ${bookingId})`
      : undefined,
    newestItem && lte(inboxItems.sequenceNumber, newestItem.sequenceNumber),
  );
  await markMatchingItemsRead(context, user, condition);
}
