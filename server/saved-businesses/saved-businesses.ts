import { and, eq, getTableColumns } from "drizzle-orm";
import { businesses, savedBusinesses, type UserRow } from "@/drizzle/schema";
import { serializeBusiness } from "@/server/businesses/serialize-business";
import { linkMatchingClient } from "@/server/clients/link-matching-client";
import { findUserClient } from "@/server/clients/queries";
import type { ServerContext } from "@/server/context";
import { buildPlaceholders } from "@/server/db/build-placeholders";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { publishChange } from "@/server/live/changes";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { Business } from "@/shared/schemas/business";

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(savedBusinesses)
    .values(buildPlaceholders("userId", "businessId", "createdAt"))
    .onConflictDoNothing()
    .prepare("insert_saved_business"),
);

export async function insertSavedBusiness({ db, business, now }: ScheduleTransaction, user: UserRow): Promise<void> {
  const { rowCount } = await getInsertQuery(db).execute({ userId: user.id, businessId: business.id, createdAt: now });
  if (rowCount) await publishChange(db, { scope: "subscription", userId: user.id });
}

export async function listSavedBusinesses({ db, config }: ServerContext, user: UserRow): Promise<Business[]> {
  const rows = await db
    .select(getTableColumns(businesses))
    .from(savedBusinesses)
    .innerJoin(businesses, eq(businesses.id, savedBusinesses.businessId))
    .where(and(eq(savedBusinesses.userId, user.id), eq(businesses.active, true)))
    .orderBy(savedBusinesses.createdAt, businesses.name);
  return rows.map((business) => serializeBusiness(business, config.publicUrl));
}

/** Saves the business and links the client record that its team already keeps for `user`, if there is one. */
export function saveBusiness(context: ServerContext, user: UserRow, businessId: string): Promise<void> {
  return runScheduleTransaction(context, businessId, async (transaction) => {
    await insertSavedBusiness(transaction, user);
    if (!(await findUserClient(transaction.db, user.id, businessId))) await linkMatchingClient(transaction, user);
  });
}

export async function removeSavedBusiness({ db }: ServerContext, user: UserRow, businessId: string): Promise<void> {
  await db
    .delete(savedBusinesses)
    .where(and(eq(savedBusinesses.userId, user.id), eq(savedBusinesses.businessId, businessId)));
  await publishChange(db, { scope: "subscription", userId: user.id });
}
