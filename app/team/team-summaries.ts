import { daysInWeek } from "date-fns/constants";
import { toLocalPeriod } from "@/app/hours/local-period";
import { formatDate } from "@/lib/format/date";
import { formatDateRange } from "@/lib/format/date-range";
import { formatDuration } from "@/shared/format/duration";
import { formatCount } from "@/shared/format/count";
import type { DayLoad } from "@/shared/scheduling/day-load";
import { countDaysBetween, type LocalDate } from "@/shared/scheduling/local-date";
import type { InstantRange } from "@/shared/schemas/common";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffStatus } from "./staff-status";

const MAX_LISTED_NAME_COUNT = 2;

/** Returns `Cut`, `Cut, Trim` or `Cut, Trim and 3 more`. */
export function summarizeNames(names: string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(", ");
  return `${names.slice(0, MAX_LISTED_NAME_COUNT).join(", ")} and ${names.length - MAX_LISTED_NAME_COUNT} more`;
}

export function summarizeTeam(team: StaffMember[]): string {
  if (team.length === 1) return "Just you so far";
  const size = formatCount(team.length, "person", "people");
  const inviteCount = team.filter((staffMember) => getStaffStatus(staffMember) === "invited").length;
  return inviteCount === 0 ? size : `${size} · ${formatCount(inviteCount, "invite")} waiting`;
}

/** Returns one or two phrases. `earlyFinishTime` is the formatted time at which time off ends the working day. */
export function summarizeLoad({ bookingCount, bookedMin, workingMin }: DayLoad, earlyFinishTime?: string): string[] {
  const bookings = bookingCount === 0 ? "No bookings" : formatCount(bookingCount, "booking");
  if (earlyFinishTime) return [bookings, `Off from ${earlyFinishTime}`];
  if (bookingCount === 0) return [bookings, `${formatDuration(workingMin)} free`];
  if (bookedMin === 0) return [`${bookings} outside hours`];
  return [bookings, `${formatDuration(bookedMin)} of ${formatDuration(workingMin)}`];
}

export function summarizeUpcomingBookings(totalCount: number, outsideHoursCount: number): string {
  if (outsideHoursCount > 0) return `${formatCount(outsideHoursCount, "booking")} outside hours`;
  return totalCount === 0 ? "No upcoming bookings" : formatCount(totalCount, "upcoming booking");
}

/** Describes the first entry of `timeOff` that starts after `today`, or returns null. The entries are earliest first. */
export function summarizeNextTimeOff(timeOff: InstantRange[], timeZone: string, today: LocalDate): string | null {
  const periods = timeOff.map((range) => toLocalPeriod(range, timeZone));
  const nextPeriod = periods.find(({ firstDate }) => firstDate > today);
  return nextPeriod ? `Time off: ${formatDateRange(nextPeriod, today)}` : null;
}

export function summarizeAbsence(nextWorkingDate: LocalDate | null, today: LocalDate): string {
  if (!nextWorkingDate) return "No hours in the coming weeks";
  const dayCount = countDaysBetween(today, nextWorkingDate);
  if (dayCount === 1) return "Back tomorrow";
  return `Back on ${formatDate(nextWorkingDate, dayCount < daysInWeek ? "weekday" : "short")}`;
}
