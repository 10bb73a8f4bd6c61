import { millisecondsInMinute } from "date-fns/constants";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { toInstantMs, toLocalDate } from "@/shared/scheduling/time-zone";
import type { CalendarColumn, CalendarStaffMember } from "@/shared/schemas/calendar";
import { listColumnWorkingIntervals } from "./column-segments";
import type { GridMetrics } from "./grid-metrics";
import { getOffsetY } from "./timeline";

const MARGIN_BEFORE_NOW_MS = 90 * millisecondsInMinute;
const MARGIN_BEFORE_FIRST_START_MS = 15 * millisecondsInMinute;
const DEFAULT_START_TIME = "09:00";

export interface GridColumn {
  key: string;
  date: LocalDate;
  staffMember: CalendarStaffMember;
  /** Undefined for a date of the week view that has not loaded. */
  data: CalendarColumn | undefined;
}

/** Omits those who take no bookings and have none, such as a receptionist, unless that leaves nobody. */
export function listShownStaff(staff: CalendarStaffMember[], columns: CalendarColumn[]): CalendarStaffMember[] {
  const activeStaff = staff.filter(
    ({ id, bookable }) => bookable || columns.some(({ staffId, bookings }) => staffId === id && bookings.length > 0),
  );
  return activeStaff.length > 0 ? activeStaff : staff;
}

export function listGridColumns(
  dates: LocalDate[],
  staff: CalendarStaffMember[],
  columns: CalendarColumn[],
): GridColumn[] {
  return listShownStaff(staff, columns).flatMap((staffMember) =>
    dates.map((date) => ({
      key: `${date} ${staffMember.id}`,
      date,
      staffMember,
      data: columns.find((column) => column.date === date && column.staffId === staffMember.id),
    })),
  );
}

/** Returns the line under a staff member's name. */
export function summarizeColumn(column: CalendarColumn): string {
  if (column.bookings.length > 0) return `${column.bookings.length} booked`;
  if (column.isClosed) return "Closed";
  if (column.shifts.length === 0) return "Day off";
  return listColumnWorkingIntervals(column).length === 0 ? "Time off" : "Free";
}

/** Returns the scroll offset that shows the current time on today's day view, and else the start of the work. */
export function getInitialScrollY(columns: GridColumn[], nowMs: number, metrics: GridMetrics): number {
  const today = toLocalDate(nowMs, metrics.timeZone);
  if (columns.every(({ date }) => date === today)) return getOffsetY(nowMs - MARGIN_BEFORE_NOW_MS, today, metrics);

  const getScrollY = (startMs: number, date: LocalDate): number =>
    getOffsetY(startMs - MARGIN_BEFORE_FIRST_START_MS, date, metrics);
  const offsets = columns.flatMap(({ date, data }) =>
    data ? [...data.shifts, ...data.bookings].map(({ startAt }) => getScrollY(Date.parse(startAt), date)) : [],
  );
  if (offsets.length > 0) return Math.min(...offsets);
  return getScrollY(toInstantMs(today, DEFAULT_START_TIME, metrics.timeZone), today);
}
