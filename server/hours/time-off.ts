import { and, eq, gt, inArray, type SQL } from "drizzle-orm";
import { timeOff, type TimeOffRow, type UserRow } from "@/drizzle/schema";
import { canManageStaffMember, findMember, requireOwner } from "@/server/access/membership";
import { requireStaffAccess } from "@/server/access/require-staff-access";
import { runStaffTransaction } from "@/server/access/run-staff-transaction";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { getFirstRow } from "@/server/db/get-first-row";
import { NotFoundError, ValidationError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getStaffMemberRow, listStaffMemberRows } from "@/server/staff/queries";
import { getDayInterval, toLocalDate } from "@/shared/scheduling/time-zone";
import { MAX_UPCOMING_TIME_OFF_COUNT, type SaveTimeOffInput, type TimeOff } from "@/shared/schemas/time-off";
import { changeWorkingTime } from "./change-working-time";

function serializeTimeOff({ id, staffId, startAt, endAt, reason }: TimeOffRow): TimeOff {
  return { id, staffId, startAt: startAt.toISOString(), endAt: endAt.toISOString(), reason };
}

function toColumnValues({ startAt, endAt, reason }: SaveTimeOffInput): Omit<TimeOffRow, "id" | "staffId"> {
  return { startAt: new Date(startAt), endAt: new Date(endAt), reason };
}

/** Matches the time off of `staffIds` that overlaps the local date of `now` or a later one. */
function isUpcomingTimeOff(staffIds: string[], now: Date, timeZone: string): SQL | undefined {
  const today = getDayInterval(toLocalDate(now.getTime(), timeZone), timeZone);
  return and(inArray(timeOff.staffId, staffIds), gt(timeOff.endAt, new Date(today.startMs)));
}

async function enforceTimeOffLimit({ db, business, now }: ScheduleTransaction, staffId: string): Promise<void> {
  const entryCount = await db.$count(timeOff, isUpcomingTimeOff([staffId], now, business.timeZone));
  if (entryCount > MAX_UPCOMING_TIME_OFF_COUNT) {
    throw new ValidationError({ startAt: `Plan at most ${MAX_UPCOMING_TIME_OFF_COUNT} periods of time off ahead` });
  }
}

/** Throws `NotFoundError` unless `user` is the staff member who takes the time off, or the owner. */
async function requireTimeOffAccess(db: Database, user: UserRow, timeOffId: string): Promise<TimeOffRow> {
  const [row] = await db.select().from(timeOff).where(eq(timeOff.id, timeOffId));
  if (!row) throw new NotFoundError("time off", timeOffId);
  const { businessId } = await getStaffMemberRow(db, row.staffId);
  const member = await findMember(db, user, businessId);
  if (!member || !canManageStaffMember(member, row.staffId)) throw new NotFoundError("time off", timeOffId);
  return row;
}

async function listUpcomingTimeOff(
  { db, clock }: ServerContext,
  staffIds: string[],
  timeZone: string,
): Promise<TimeOff[]> {
  const rows = await db
    .select()
    .from(timeOff)
    .where(isUpcomingTimeOff(staffIds, clock.getNow(), timeZone))
    .orderBy(timeOff.startAt, timeOff.endAt);
  return rows.map(serializeTimeOff);
}

export async function listTimeOff(context: ServerContext, user: UserRow, staffId: string): Promise<TimeOff[]> {
  const { business } = await requireStaffAccess(context.db, user, staffId);
  return listUpcomingTimeOff(context, [staffId], business.timeZone);
}

export async function listTeamTimeOff(context: ServerContext, user: UserRow, businessId: string): Promise<TimeOff[]> {
  const { business } = await requireOwner(context.db, user, businessId);
  const staffIds = (await listStaffMemberRows(context.db, businessId)).map(({ id }) => id);
  return listUpcomingTimeOff(context, staffIds, business.timeZone);
}

export async function createTimeOff(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  { acknowledgedBookingIds, ...input }: SaveTimeOffInput,
): Promise<TimeOff> {
  return runStaffTransaction(context, user, staffId, (transaction) =>
    changeWorkingTime(transaction, { staffId, acknowledgedBookingIds }, async () => {
      const values = { ...toColumnValues(input), staffId };
      const row = getFirstRow(await transaction.db.insert(timeOff).values(values).returning());
      await enforceTimeOffLimit(transaction, staffId);
      return serializeTimeOff(row);
    }),
  );
}

export async function updateTimeOff(
  context: ServerContext,
  user: UserRow,
  timeOffId: string,
  { acknowledgedBookingIds, ...input }: SaveTimeOffInput,
): Promise<TimeOff> {
  const { staffId } = await requireTimeOffAccess(context.db, user, timeOffId);
  return runStaffTransaction(context, user, staffId, (transaction) =>
    changeWorkingTime(transaction, { staffId, acknowledgedBookingIds }, async () => {
      const values = toColumnValues(input);
      const [updatedRow] = await transaction.db
        .update(timeOff)
        .set(values)
        .where(eq(timeOff.id, timeOffId))
        .returning();
      if (!updatedRow) throw new NotFoundError("time off", timeOffId);
      await enforceTimeOffLimit(transaction, staffId);
      return serializeTimeOff(updatedRow);
    }),
  );
}

/** Only adds working time, so no booking can be affected. */
export async function deleteTimeOff(context: ServerContext, user: UserRow, timeOffId: string): Promise<void> {
  const { staffId } = await requireTimeOffAccess(context.db, user, timeOffId);
  await runStaffTransaction(context, user, staffId, async ({ db }) => {
    await db.delete(timeOff).where(eq(timeOff.id, timeOffId));
  });
}
