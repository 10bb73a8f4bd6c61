import { and, eq, sql } from "drizzle-orm";
import { businesses, type BusinessRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { isConstraintViolation } from "@/server/db/database-errors";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { runTransaction } from "@/server/db/run-transaction";
import { ConflictError, NotFoundError } from "@/server/http/errors";
import { buildNotifyCall, serializeChange, type BusinessScope } from "@/server/live/changes";
import { runInSequence } from "./run-in-sequence";

/** A transaction that holds the lock of `business`. No other write to its schedule runs until it ends. */
export interface ScheduleTransaction {
  db: Database;
  business: BusinessRow;
  /** The time at which the lock was acquired. */
  now: Date;
}

/** The same statement queues the live update, which saves a round trip while the lock is held. */
const getBusinessLockQuery = definePreparedQuery((db) =>
  db
    .select({ business: businesses, notification: buildNotifyCall(sql.placeholder("change")) })
    .from(businesses)
    .where(and(eq(businesses.id, sql.placeholder("businessId")), eq(businesses.active, true)))
    .for("no key update")
    .prepare("lock_business"),
);

/**
 * Runs a write to bookings, hours, staff or services. `operation` must read what it checks through the transaction,
 * since anything read before the lock can be out of date. The exclusion constraint is the second guard.
 * On commit, open apps refetch what `changeScope` covers.
 */
export async function runScheduleTransaction<Result>(
  context: ServerContext,
  businessId: string,
  operation: (transaction: ScheduleTransaction) => Promise<Result>,
  changeScope: BusinessScope = "business",
): Promise<Result> {
  const change = serializeChange({ scope: changeScope, businessId });

  async function runWithLock(db: Database): Promise<Result> {
    const [row] = await getBusinessLockQuery(db).execute({ businessId, change });
    if (!row) throw new NotFoundError("business", businessId);
    return operation({ db, business: row.business, now: context.clock.getNow() });
  }

  try {
    // Writes to one business wait in memory, so that a burst occupies one connection instead of the whole pool.
    return await runInSequence(businessId, () => runTransaction(context.pools.schedule, runWithLock));
  } catch (error) {
    if (!isConstraintViolation(error, "bookings_no_overlap")) throw error;
    throw new ConflictError("slot_taken", "booking overlaps a confirmed booking of the same staff member");
  }
}
