import type { UserRow } from "@/drizzle/schema";
import { requireStaffAccess } from "@/server/access/require-staff-access";
import { runStaffTransaction } from "@/server/access/run-staff-transaction";
import type { ServerContext } from "@/server/context";
import type { Hours, UpdateHoursInput } from "@/shared/schemas/hours";
import { changeWorkingTime } from "./change-working-time";
import { loadHours, replaceHours } from "./queries";

export async function getHours({ db }: ServerContext, user: UserRow, staffId: string): Promise<Hours> {
  await requireStaffAccess(db, user, staffId);
  return loadHours(db, staffId);
}

export async function updateHours(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  { acknowledgedBookingIds, ...hours }: UpdateHoursInput,
): Promise<Hours> {
  return runStaffTransaction(context, user, staffId, async (transaction) => {
    await changeWorkingTime(transaction, { staffId, acknowledgedBookingIds }, () =>
      replaceHours(transaction.db, staffId, hours),
    );
    return loadHours(transaction.db, staffId);
  });
}
