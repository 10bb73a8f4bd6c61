import { and, eq, isNotNull, isNull, or } from "drizzle-orm";
import { bookings, businesses, clients, inboxItems, savedBusinesses, staffMembers } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { runTransaction } from "@/server/db/run-transaction";
import { hasUndeliveredMessages } from "@/server/jobs/message-queue";
import { ERASED_CLIENT_NAME } from "@/shared/format/erased-names";
import { anonymizeStaffMembers } from "./erase-staff-data";

/** A client with an account keeps a row with only their `userId`, through which they see their own past appointments. */
async function eraseClientList(db: Database, businessId: string): Promise<void> {
  const hasNote = or(isNotNull(bookings.note), isNotNull(bookings.staffNote));
  await db
    .update(bookings)
    .set({ note: null, staffNote: null })
    .where(and(eq(bookings.businessId, businessId), hasNote));
  await db.delete(clients).where(and(eq(clients.businessId, businessId), isNull(clients.userId)));
  await db
    .update(clients)
    .set({
      name: ERASED_CLIENT_NAME,
      searchName: "",
      phone: null,
      email: null,
      note: null,
      blocked: false,
      noShowCount: 0,
    })
    .where(eq(clients.businessId, businessId));
}

async function eraseClosedBusiness(db: Database, businessId: string, now: Date): Promise<void> {
  // The lock is held by an account deletion or an overlapping run. The next run tries again.
  const [business] = await db
    .select()
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .for("no key update", { skipLocked: true });
  if (!business || (await hasUndeliveredMessages(db, businessId))) return;

  await eraseClientList(db, businessId);
  await anonymizeStaffMembers(db, eq(staffMembers.businessId, businessId));
  await db.update(staffMembers).set({ removedAt: now }).where(eq(staffMembers.businessId, businessId));
  await db.delete(inboxItems).where(eq(inboxItems.businessId, businessId));
  await db.delete(savedBusinesses).where(eq(savedBusinesses.businessId, businessId));
}

/**
 * Erases the clients and the team of each closed business whose notices are delivered or have finally failed.
 * The erasure marks all staff members as removed, so a closed business that has any other is still due.
 */
export async function eraseClosedBusinesses({ db, pools, clock }: ServerContext): Promise<void> {
  const dueBusinesses = await db
    .selectDistinct({ id: businesses.id })
    .from(businesses)
    .innerJoin(staffMembers, eq(staffMembers.businessId, businesses.id))
    .where(and(eq(businesses.active, false), isNull(staffMembers.removedAt)));
  for (const { id } of dueBusinesses) {
    await runTransaction(pools.erasure, (transaction) => eraseClosedBusiness(transaction, id, clock.getNow()));
  }
}
