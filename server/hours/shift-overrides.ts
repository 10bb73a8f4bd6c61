import { and, eq, gte, type SQL } from "drizzle-orm";
import { shiftOverrides, type UserRow } from "@/drizzle/schema";
import { requireStaffAccess } from "@/server/access/require-staff-access";
import { runStaffTransaction } from "@/server/access/run-staff-transaction";
import type { ServerContext } from "@/server/context";
import { ValidationError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Acknowledgement, ShiftOverride } from "@/shared/schemas/hours";
import { changeWorkingTime } from "./change-working-time";

const MAX_UPCOMING_OVERRIDE_COUNT = 730;

function isUpcomingOverride(staffId: string, today: LocalDate): SQL | undefined {
  return and(eq(shiftOverrides.staffId, staffId), gte(shiftOverrides.date, today));
}

async function upsertShiftOverride(
  { db, business, now }: ScheduleTransaction,
  staffId: string,
  { date, shifts }: ShiftOverride,
): Promise<void> {
  const today = toLocalDate(now.getTime(), business.timeZone);
  if (date < today) throw new ValidationError({ date: "Choose today or a later date" });

  await db
    .insert(shiftOverrides)
    .values({ staffId, date, shifts })
    .onConflictDoUpdate({ target: [shiftOverrides.staffId, shiftOverrides.date], set: { shifts } });
  const overrideCount = await db.$count(shiftOverrides, isUpcomingOverride(staffId, today));
  if (overrideCount > MAX_UPCOMING_OVERRIDE_COUNT) {
    throw new ValidationError({ date: `Plan at most ${MAX_UPCOMING_OVERRIDE_COUNT} dates with different hours` });
  }
}

export async function listShiftOverrides(
  { db, clock }: ServerContext,
  user: UserRow,
  staffId: string,
): Promise<ShiftOverride[]> {
  const { business } = await requireStaffAccess(db, user, staffId);
  return db
    .select({ date: shiftOverrides.date, shifts: shiftOverrides.shifts })
    .from(shiftOverrides)
    .where(isUpcomingOverride(staffId, toLocalDate(clock.getNow().getTime(), business.timeZone)))
    .orderBy(shiftOverrides.date);
}

export async function saveShiftOverride(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  { acknowledgedBookingIds, ...shiftOverride }: ShiftOverride & Acknowledgement,
): Promise<ShiftOverride> {
  await runStaffTransaction(context, user, staffId, (transaction) =>
    changeWorkingTime(transaction, { staffId, acknowledgedBookingIds }, () =>
      upsertShiftOverride(transaction, staffId, shiftOverride),
    ),
  );
  return shiftOverride;
}

/** Restores the weekly shifts on `date`, which can leave bookings outside hours. */
export async function deleteShiftOverride(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  { date, acknowledgedBookingIds }: { date: LocalDate } & Acknowledgement,
): Promise<void> {
  await runStaffTransaction(context, user, staffId, (transaction) =>
    changeWorkingTime(transaction, { staffId, acknowledgedBookingIds }, async () => {
      await transaction.db
        .delete(shiftOverrides)
        .where(and(eq(shiftOverrides.staffId, staffId), eq(shiftOverrides.date, date)));
    }),
  );
}
