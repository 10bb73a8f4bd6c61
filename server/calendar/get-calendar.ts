import type { StaffMemberRow, UserRow } from "@/drizzle/schema";
import { canManageStaffMember, requireMember, type Member } from "@/server/access/membership";
import { toOccupiedInterval } from "@/server/bookings/booking-times";
import { toBooking, type NamedBookingRow } from "@/server/bookings/serialize-booking";
import type { ServerContext } from "@/server/context";
import { ForbiddenError, NotFoundError } from "@/server/http/errors";
import { loadStaffSchedules, type StoredStaffSchedule } from "@/server/schedule/load-schedules";
import { serializePublicStaffMember } from "@/server/staff/serialize-staff-member";
import { listAutoBreaks } from "@/shared/scheduling/auto-break";
import { hasOverlap, isWithinAny, serializeInterval, sortIntervals } from "@/shared/scheduling/interval";
import { addDaysToDate, buildDateRange, listDates, type LocalDate } from "@/shared/scheduling/local-date";
import { getDateRangeInterval, getDayInterval } from "@/shared/scheduling/time-zone";
import { getWorkDay, listWorkingIntervals } from "@/shared/scheduling/working-time";
import type { Calendar, CalendarColumn, CalendarQuery } from "@/shared/schemas/calendar";
import { listCalendarStaffRows, listOverlappingBookings } from "./queries";

function filterVisibleStaff(
  staffRows: StaffMemberRow[],
  member: Member,
  staffId: string | undefined,
): StaffMemberRow[] {
  if (!staffId) return staffRows.filter(({ id }) => canManageStaffMember(member, id));
  const staffRow = staffRows.find(({ id }) => id === staffId);
  if (!staffRow || staffRow.removedAt) throw new NotFoundError("staff member", staffId);
  if (!canManageStaffMember(member, staffId)) {
    throw new ForbiddenError(`staff member ${member.staffId} cannot read the calendar of staff member ${staffId}`);
  }
  return [staffRow];
}

function buildColumn(schedule: StoredStaffSchedule, date: LocalDate, bookingRows: NamedBookingRow[]): CalendarColumn {
  const { staffId } = schedule;
  const day = getDayInterval(date, schedule.timeZone);
  const workDay = getWorkDay(schedule, date);
  // A booking can start on the previous date or end on the next.
  const workingIntervals = listWorkingIntervals(schedule, buildDateRange(addDaysToDate(date, -1), 3));
  const autoBreaks = listAutoBreaks(schedule.bookings, schedule.autoBreakRule).filter((range) =>
    hasOverlap(range, day),
  );
  return {
    staffId,
    date,
    isClosed: schedule.closedDates.includes(date),
    shifts: sortIntervals(workDay.shifts).map(serializeInterval),
    breaks: sortIntervals([...workDay.breaks, ...autoBreaks]).map((range) => ({
      ...serializeInterval(range),
      isAutomatic: autoBreaks.includes(range),
    })),
    timeOff: sortIntervals(schedule.timeOff)
      .filter((timeOff) => hasOverlap(timeOff, day))
      .map((timeOff) => ({ id: timeOff.id, ...serializeInterval(timeOff), reason: timeOff.reason })),
    bookings: bookingRows
      .filter((row) => row.staffId === staffId && hasOverlap(toOccupiedInterval(row), day))
      .map((row) => toBooking(row, { isInWorkingTime: isWithinAny(toOccupiedInterval(row), workingIntervals) })),
  };
}

/** A removed staff member has no working time, and a column only on the dates of their bookings. */
function reduceRemovedStaffToBookings({ timeZone, staff, columns }: Calendar): Calendar {
  const removedIds = staff.filter(({ isRemoved }) => isRemoved).map(({ id }) => id);
  const keptColumns = columns.flatMap((column) => {
    if (!removedIds.includes(column.staffId)) return column;
    return column.bookings.length > 0 ? { ...column, shifts: [], breaks: [], timeOff: [] } : [];
  });
  const keptStaffIds = new Set(keptColumns.map(({ staffId }) => staffId));
  return { timeZone, staff: staff.filter(({ id }) => keptStaffIds.has(id)), columns: keptColumns };
}

/** Returns one column per date and visible staff member, ordered by date and then by when the person was added. */
export async function getCalendar(
  { db }: ServerContext,
  user: UserRow,
  businessId: string,
  query: CalendarQuery,
): Promise<Calendar> {
  const member = await requireMember(db, user, businessId);
  const { timeZone } = member.business;
  const dateRange = buildDateRange(query.date, query.dayCount);
  const interval = getDateRangeInterval(dateRange, timeZone);
  const staffRows = filterVisibleStaff(await listCalendarStaffRows(db, businessId, interval), member, query.staffId);
  const staffIds = staffRows.map(({ id }) => id);

  const [bookingRows, schedules] = await Promise.all([
    listOverlappingBookings(db, staffIds, interval),
    loadStaffSchedules(db, { staffIds, timeZone, dateRange }),
  ]);
  const columns = listDates(dateRange).flatMap((date) =>
    schedules.map((schedule) => buildColumn(schedule, date, bookingRows)),
  );
  const staff = staffRows.map((row) => ({
    ...serializePublicStaffMember(row),
    bookable: row.bookable,
    isRemoved: row.removedAt !== null,
  }));
  return reduceRemovedStaffToBookings({ timeZone, staff, columns });
}
