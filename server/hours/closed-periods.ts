import { and, between, eq, gte, type SQL } from "drizzle-orm";
import { closedDates, type UserRow } from "@/drizzle/schema";
import { requireMember, requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { ValidationError } from "@/server/http/errors";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { addDaysToDate, listDates, type DateRange, type LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import {
  MAX_CLOSED_PERIOD_DAY_COUNT,
  MAX_UPCOMING_CLOSED_DATE_COUNT,
  type ClosedPeriod,
  type SaveClosedPeriodInput,
} from "@/shared/schemas/closed-period";
import { changeWorkingTime } from "./change-working-time";

/** Joins consecutive dates with the same reason. `rows` must be in ascending order. */
function groupClosedDates(rows: { date: LocalDate; reason: string | null }[]): ClosedPeriod[] {
  const periods: ClosedPeriod[] = [];
  for (const { date, reason } of rows) {
    const previous = periods.at(-1);
    if (previous?.reason === reason && addDaysToDate(previous.lastDate, 1) === date) {
      previous.lastDate = date;
    } else {
      periods.push({ firstDate: date, lastDate: date, reason });
    }
  }
  return periods;
}

function isClosedDateFrom(businessId: string, firstDate: LocalDate): SQL | undefined {
  return and(eq(closedDates.businessId, businessId), gte(closedDates.date, firstDate));
}

/** A date that is already closed takes the new reason. */
async function upsertClosedDates({ db, business, now }: ScheduleTransaction, period: ClosedPeriod): Promise<void> {
  const today = toLocalDate(now.getTime(), business.timeZone);
  if (period.lastDate < today) throw new ValidationError({ lastDate: "Choose today or a later date" });

  const { reason } = period;
  await db
    .insert(closedDates)
    .values(listDates(period).map((date) => ({ businessId: business.id, date, reason })))
    .onConflictDoUpdate({ target: [closedDates.businessId, closedDates.date], set: { reason } });
  const dateCount = await db.$count(closedDates, isClosedDateFrom(business.id, today));
  if (dateCount > MAX_UPCOMING_CLOSED_DATE_COUNT) {
    throw new ValidationError({ lastDate: `Plan at most ${MAX_UPCOMING_CLOSED_DATE_COUNT} closed days ahead` });
  }
}

async function deleteClosedDates({ db, business }: ScheduleTransaction, range: DateRange): Promise<void> {
  await db
    .delete(closedDates)
    .where(and(eq(closedDates.businessId, business.id), between(closedDates.date, range.firstDate, range.lastDate)));
}

/** Returns the periods that have not ended. One that is in progress includes its past dates. */
export async function listClosedPeriods(
  { db, clock }: ServerContext,
  user: UserRow,
  businessId: string,
): Promise<ClosedPeriod[]> {
  const { business } = await requireMember(db, user, businessId);
  const today = toLocalDate(clock.getNow().getTime(), business.timeZone);
  const rows = await db
    .select()
    .from(closedDates)
    .where(isClosedDateFrom(businessId, addDaysToDate(today, -MAX_CLOSED_PERIOD_DAY_COUNT)))
    .orderBy(closedDates.date);
  return groupClosedDates(rows).filter(({ lastDate }) => lastDate >= today);
}

/** Closes the dates of the period. The dates of `replacedRange` are reopened first, in the same transaction. */
export async function saveClosedPeriod(
  context: ServerContext,
  user: UserRow,
  businessId: string,
  { acknowledgedBookingIds, ...period }: SaveClosedPeriodInput,
  replacedRange?: DateRange,
): Promise<ClosedPeriod> {
  await requireOwner(context.db, user, businessId);
  await runScheduleTransaction(context, businessId, (transaction) =>
    changeWorkingTime(transaction, { acknowledgedBookingIds }, async () => {
      if (replacedRange) await deleteClosedDates(transaction, replacedRange);
      await upsertClosedDates(transaction, period);
    }),
  );
  return period;
}

/** Only adds working time, so no booking can be affected. */
export async function deleteClosedPeriod(
  context: ServerContext,
  user: UserRow,
  businessId: string,
  range: DateRange,
): Promise<void> {
  await requireOwner(context.db, user, businessId);
  await runScheduleTransaction(context, businessId, (transaction) => deleteClosedDates(transaction, range));
}
