import type { UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { requireStaffAccess } from "./require-staff-access";

/** Runs `operation` under the business lock, if `user` still manages `staffId` once the lock is acquired. */
export async function runStaffTransaction<Result>(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  operation: (transaction: ScheduleTransaction) => Promise<Result>,
): Promise<Result> {
  const { business } = await requireStaffAccess(context.db, user, staffId);
  return runScheduleTransaction(context, business.id, async (transaction) => {
    await requireStaffAccess(transaction.db, user, staffId);
    return operation(transaction);
  });
}
