import type { LocalDate } from "@/shared/scheduling/local-date";
import type { CalendarColumn, CalendarStaffMember } from "@/shared/schemas/calendar";
import { listColumnWorkingIntervals } from "./column-segments";

export interface GridColumn {
  key: string;
  date: LocalDate;
  staffMember: CalendarStaffMember;
  /** Undefined for a date of the week view that has not loaded. */
  data: CalendarColumn | undefined;
}

/** Omits staff members who are not `bookable` and have no bookings, unless the result would be empty. */
export function listShownStaff(staff: CalendarStaffMember[], columns: CalendarColumn[]): CalendarStaffMember[] {
  const activeStaff = staff.filter(
    ({ id, bookable }) => bookable || columns.some(({ staffId, bookings }) => staffId === id && bookings.length > 0),
  );
  return activeStaff.length > 0 ? activeStaff : staff.filter(({ isRemoved }) => !isRemoved);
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
export function summarizeColumn({ staffMember, data: column }: Pick<GridColumn, "staffMember" | "data">): string {
  if (staffMember.isRemoved) return "Has left";
  if (!column) return "";
  if (column.bookings.length > 0) return `${column.bookings.length} booked`;
  if (column.isClosed) return "Closed";
  if (column.shifts.length === 0) return "Day off";
  return listColumnWorkingIntervals(column).length === 0 ? "Time off" : "Free";
}
