import type { UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { loadWorkSchedules } from "@/server/schedule/load-schedules";
import { addDaysToDate, buildDateRange, listDates } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { listWorkingIntervals } from "@/shared/scheduling/working-time";
import { MAX_DAY_COUNT } from "@/shared/schemas/common";
import type { NextWorkingDate } from "@/shared/schemas/staff";
import { listStaffMemberRows } from "./queries";

export async function listNextWorkingDates(
  { db, clock }: ServerContext,
  user: UserRow,
  businessId: string,
): Promise<NextWorkingDate[]> {
  const { timeZone } = (await requireOwner(db, user, businessId)).business;
  const today = toLocalDate(clock.getNow().getTime(), timeZone);
  const dateRange = buildDateRange(addDaysToDate(today, 1), MAX_DAY_COUNT);
  const dates = listDates(dateRange);
  const staffIds = (await listStaffMemberRows(db, businessId)).map(({ id }) => id);

  const schedules = await loadWorkSchedules(db, { staffIds, timeZone, dateRange });
  return schedules.map((schedule) => ({
    staffId: schedule.staffId,
    date: dates.find((date) => listWorkingIntervals(schedule, buildDateRange(date, 1)).length > 0) ?? null,
  }));
}
