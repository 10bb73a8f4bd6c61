import { eq, inArray, or } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import {
  businesses,
  clients,
  signInCodes,
  staffMembers,
  users,
  type BusinessRow,
  type UserRow,
} from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { runTransaction } from "@/server/db/run-transaction";
import { publishChange } from "@/server/live/changes";
import { closeBusiness } from "./close-business";
import { eraseClientData } from "./erase-client-data";
import { eraseStaffData } from "./erase-staff-data";

/** Lists the businesses, including closed ones, whose clients or staff refer to `user` by id or by email. */
async function listAffectedBusinessIds(db: Database, user: UserRow): Promise<string[]> {
  const rows = await union(
    db
      .select({ businessId: clients.businessId })
      .from(clients)
      .where(or(eq(clients.userId, user.id), eq(clients.email, user.email))),
    db
      .select({ businessId: staffMembers.businessId })
      .from(staffMembers)
      .where(or(eq(staffMembers.userId, user.id), eq(staffMembers.email, user.email))),
  );
  return rows.map(({ businessId }) => businessId);
}

/** Takes the lock of `runScheduleTransaction` on each business. The fixed order prevents deadlocks between deletions. */
function lockBusinesses(db: Database, businessIds: string[]): Promise<BusinessRow[]> {
  return db
    .select()
    .from(businesses)
    .where(inArray(businesses.id, businessIds))
    .orderBy(businesses.id)
    .for("no key update");
}

/** Returns false, with nothing written, if another business gained a reference to `user` before all locks were held. */
async function tryDeleteAccount(context: ServerContext, db: Database, user: UserRow): Promise<boolean> {
  const businessIds = await listAffectedBusinessIds(db, user);
  // Businesses come first, as in a booking, whose foreign keys lock the user. The user's lock blocks new references.
  const lockedBusinesses = await lockBusinesses(db, businessIds);
  await db.select({ id: users.id }).from(users).where(eq(users.id, user.id)).for("update");
  const currentBusinessIds = await listAffectedBusinessIds(db, user);
  if (!currentBusinessIds.every((businessId) => businessIds.includes(businessId))) return false;

  const now = context.clock.getNow();
  for (const business of lockedBusinesses) {
    const transaction = { db, business, now };
    if (business.ownerId === user.id) await closeBusiness(transaction, user);
    await eraseClientData(transaction, user);
    await eraseStaffData(transaction, user);
    await publishChange(db, { scope: "business", businessId: business.id });
  }

  await db.delete(signInCodes).where(eq(signInCodes.email, user.email));
  // Cascades to sessions, passkeys, saved businesses, inbox items and idempotency keys.
  await db.delete(users).where(eq(users.id, user.id));
  // Closes the sockets of the user's other phones, which signs them out.
  await publishChange(db, { scope: "subscription", userId: user.id });
  return true;
}

/** Deletes `user` as a client, staff member and owner in one transaction. */
export async function deleteAccount(context: ServerContext, user: UserRow): Promise<void> {
  const isDeleted = await runTransaction(context.pools.erasure, (db) => tryDeleteAccount(context, db, user));
  if (!isDeleted) await deleteAccount(context, user);
}
