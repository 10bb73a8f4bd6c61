import { and, eq, inArray, isNull } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { businesses, clients, staffMembers, type UserRow } from "@/drizzle/schema";
import { findUserClient, updateClientRow } from "@/server/clients/queries";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { replacePendingReminders } from "@/server/reminders/replace-reminders";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";

interface ProfileChange {
  before: UserRow;
  after: UserRow;
}

/** Lists the active businesses in which `userId` has a client record or a staff profile. */
async function listLinkedBusinessIds(db: Database, userId: string): Promise<string[]> {
  const linkedIds = union(
    db.select({ id: clients.businessId }).from(clients).where(eq(clients.userId, userId)),
    db
      .select({ id: staffMembers.businessId })
      .from(staffMembers)
      .where(and(eq(staffMembers.userId, userId), isNull(staffMembers.removedAt))),
  );
  const rows = await db
    .select({ id: businesses.id })
    .from(businesses)
    .where(and(inArray(businesses.id, linkedIds), eq(businesses.active, true)));
  return rows.map(({ id }) => id);
}

async function renameStaffMember(
  { db, business }: ScheduleTransaction,
  { before, after }: ProfileChange,
): Promise<void> {
  await db
    .update(staffMembers)
    .set({ name: after.name })
    .where(
      and(
        eq(staffMembers.userId, after.id),
        eq(staffMembers.businessId, business.id),
        // An owner without a name was given that of the business.
        eq(staffMembers.name, before.name || business.name),
        isNull(staffMembers.removedAt),
      ),
    );
}

async function updateClientRecord(transaction: ScheduleTransaction, { before, after }: ProfileChange): Promise<void> {
  const client = await findUserClient(transaction.db, after.id, transaction.business.id);
  if (!client) return;
  const name = client.name === before.name ? after.name : client.name;
  const phone = client.phone === before.phone ? after.phone : client.phone;
  await updateClientRow(transaction.db, client, { name, phone });
  // An SMS reminder exists only for a client record with a phone number.
  if (phone !== client.phone) await replacePendingReminders(transaction, client.id);
}

/**
 * Copies a changed name to the user's staff profiles and client records, and a changed phone number to the client
 * records. A value that differs from the user's previous one was entered for that business, so it stays.
 */
export async function propagateProfile(context: ServerContext, change: ProfileChange): Promise<void> {
  const { before, after } = change;
  if (before.name === after.name && before.phone === after.phone) return;
  for (const businessId of await listLinkedBusinessIds(context.db, after.id)) {
    await runScheduleTransaction(context, businessId, async (transaction) => {
      await renameStaffMember(transaction, change);
      await updateClientRecord(transaction, change);
    });
  }
}
