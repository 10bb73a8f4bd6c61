import type { UserRow } from "@/drizzle/schema";
import { requireStaffAccess } from "@/server/access/require-staff-access";
import type { ServerContext } from "@/server/context";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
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
  const { business } = await requireStaffAccess(context.db, user, staffId);
  return runScheduleTransaction(context, business.id, async (transaction) => {
    await changeWorkingTime(transaction, { staffId, acknowledgedBookingIds }, () =>
      replaceHours(transaction.db, staffId, hours),
    );
    return loadHours(transaction.db, staffId);
  });
}
