import type { BusinessRow, UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { getFirstRow } from "@/server/db/get-first-row";
import { loadWorkSchedules } from "@/server/schedule/load-schedules";
import { serializePublicStaffMember } from "@/server/staff/serialize-staff-member";
import { serializeInterval, sumMinutes } from "@/shared/scheduling/interval";
import { listDates, type DateRange } from "@/shared/scheduling/local-date";
import { getDateRangeInterval, toInstantMs, toLocalDate } from "@/shared/scheduling/time-zone";
import { listWorkingIntervals } from "@/shared/scheduling/working-time";
import type { Report, ReportQuery, ReportStaffMember } from "@/shared/schemas/report";
import { sumField } from "@/shared/sum-field";
import {
  getDayTotalsQuery,
  getRevenueQuery,
  getStaffTotalsQuery,
  getTopClientsQuery,
  getTopServicesQuery,
} from "./queries";
import { getComparisonInterval, getReportRange } from "./report-period";

/** Lists the staff members who can be booked now or have a booking in `dateRange`. */
async function listStaffFigures(
  db: Database,
  business: BusinessRow,
  dateRange: DateRange,
): Promise<ReportStaffMember[]> {
  const { id: businessId, timeZone } = business;
  const range = serializeInterval(getDateRangeInterval(dateRange, timeZone));
  const rows = await getStaffTotalsQuery(db).execute({ businessId, ...range });
  const staffIds = rows.filter(({ removedAt }) => !removedAt).map(({ id }) => id);
  const schedules = await loadWorkSchedules(db, { staffIds, timeZone, dateRange });

  return rows
    .filter(({ bookedMin, bookable, removedAt }) => bookedMin > 0 || (bookable && !removedAt))
    .map((row) => {
      const schedule = schedules.find(({ staffId }) => staffId === row.id);
      return {
        ...serializePublicStaffMember(row),
        isRemoved: row.removedAt !== null,
        revenueMinor: row.revenueMinor,
        bookedMin: row.bookedMin,
        workingMin: schedule ? sumMinutes(listWorkingIntervals(schedule, dateRange)) : 0,
      };
    });
}

export async function getReport(
  { db, clock }: ServerContext,
  user: UserRow,
  businessId: string,
  query: ReportQuery,
): Promise<Report> {
  const { business } = await requireOwner(db, user, businessId);
  const { timeZone, currency } = business;
  const now = clock.getNow();
  const today = toLocalDate(now.getTime(), timeZone);
  const { firstDate, lastDate } = getReportRange(query);
  const dates = listDates({ firstDate, lastDate });
  const dayStarts = dates.map((date) => new Date(toInstantMs(date, "00:00", timeZone)));
  const elapsedDates = { firstDate, lastDate: today < lastDate ? today : lastDate };
  const elapsedRange = serializeInterval(getDateRangeInterval(elapsedDates, timeZone));
  const comparisonRange = serializeInterval(getComparisonInterval(query, now.getTime(), timeZone));

  const [dayRows, previousRows, topServices, topClients, staff] = await Promise.all([
    getDayTotalsQuery(db).execute({ businessId, ...elapsedRange, dayStarts, now }),
    getRevenueQuery(db).execute({ businessId, ...comparisonRange }),
    getTopServicesQuery(db).execute({ businessId, ...elapsedRange }),
    getTopClientsQuery(db).execute({ businessId, ...elapsedRange }),
    listStaffFigures(db, business, elapsedDates),
  ]);
  const days = dates.map((date, index) => {
    const row = dayRows.find(({ dayIndex }) => dayIndex === index);
    return { date, revenueMinor: row?.revenueMinor ?? 0, visitCount: row?.visitCount ?? 0 };
  });

  return {
    firstDate,
    lastDate,
    currency,
    revenueMinor: sumField(dayRows, "revenueMinor"),
    previousRevenueMinor: getFirstRow(previousRows).revenueMinor,
    visitCount: sumField(dayRows, "visitCount"),
    bookingCount: sumField(dayRows, "bookingCount"),
    clientBookedCount: sumField(dayRows, "clientBookedCount"),
    noShowCount: sumField(dayRows, "noShowCount"),
    unmarkedCount: sumField(dayRows, "unmarkedCount"),
    days,
    staff,
    topServices,
    topClients,
  };
}
