import { and, eq, gte, lt } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import type { Member } from "@/server/access/membership";
import { listBookings } from "@/server/bookings/queries";
import { isVisibleBooking } from "@/server/clients/client-figures";
import type { Database } from "@/server/db/database";
import { loadStaffSchedules } from "@/server/schedule/load-schedules";
import { containsInterval, type Interval } from "@/shared/scheduling/interval";
import { addDaysToDate, buildDateRange } from "@/shared/scheduling/local-date";
import { toInstantMs, toLocalDate } from "@/shared/scheduling/time-zone";
import { listWorkingIntervals } from "@/shared/scheduling/working-time";
import type { Booking } from "@/shared/schemas/booking";
import { OUTSIDE_HOURS_DAY_COUNT } from "@/shared/schemas/home";

/** Returns the time in which a booking must start to be checked. */
function getCheckedInterval(now: Date, timeZone: string): Interval {
  const endDate = addDaysToDate(toLocalDate(now.getTime(), timeZone), OUTSIDE_HOURS_DAY_COUNT);
  return { startMs: now.getTime(), endMs: toInstantMs(endDate, "00:00", timeZone) };
}

/** Returns the length of `listOutsideHoursBookings` from booking times alone, which is several times faster. */
export async function countOutsideHoursBookings(
  db: Database,
  staffIds: string[],
  timeZone: string,
  now: Date,
): Promise<number> {
  const checked = getCheckedInterval(now, timeZone);
  // A booking on the last checked date can end on the next one.
  const dateRange = buildDateRange(toLocalDate(checked.startMs, timeZone), OUTSIDE_HOURS_DAY_COUNT + 1);
  const schedules = await loadStaffSchedules(db, { staffIds, timeZone, dateRange });

  return schedules.flatMap((schedule) => {
    const workingIntervals = listWorkingIntervals(schedule, dateRange);
    return schedule.bookings
      .filter(({ status, startMs }) => status === "confirmed" && startMs >= checked.startMs && startMs < checked.endMs)
      .filter((booking) => !workingIntervals.some((interval) => containsInterval(interval, booking)));
  }).length;
}

export async function listOutsideHoursBookings(db: Database, member: Member, now: Date): Promise<Booking[]> {
  const { startMs, endMs } = getCheckedInterval(now, member.business.timeZone);
  const isChecked = and(
    isVisibleBooking(member),
    eq(bookings.status, "confirmed"),
    gte(bookings.startAt, new Date(startMs)),
    lt(bookings.startAt, new Date(endMs)),
  );
  return (await listBookings(db, member.business, isChecked)).filter(({ isOutsideHours }) => isOutsideHours);
}
