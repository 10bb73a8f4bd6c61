import { daysInWeek } from "date-fns/constants";
import { formatDate, isSameYear } from "@/lib/format/date";
import { formatPhone } from "@/lib/format/phone";
import { formatTime } from "@/lib/format/time";
import { countDaysBetween, type LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Client, ClientSort } from "@/shared/schemas/client";
import type { StaffRole } from "@/shared/schemas/staff";

const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

/** Names a date inside a sentence: `yesterday`, `Monday` within a week, `Nov 20` this year, or `Nov 20, 2025`. */
export function formatVisitDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) < daysInWeek) {
    return ADJACENT_DAY_NAMES[dayCount] ?? formatDate(date, dayCount > 0 ? "shortWeekday" : "weekday");
  }
  return formatDate(date, isSameYear(date, today) ? "monthDay" : "monthDayYear");
}

/** Names the next visit, or the last one if there is no next or the list is sorted by it. Null means neither exists. */
export function formatVisitLine(
  { nextVisitAt, lastVisitAt }: Pick<Client, "nextVisitAt" | "lastVisitAt">,
  sort: ClientSort,
  today: LocalDate,
  timeZone: string,
): string | null {
  const formatDay = (instant: string): string => formatVisitDate(toLocalDate(Date.parse(instant), timeZone), today);
  if (lastVisitAt && (sort === "recent" || !nextVisitAt)) return `Last visit ${formatDay(lastVisitAt)}`;
  return nextVisitAt && `Next: ${formatDay(nextVisitAt)}, ${formatTime(nextVisitAt, timeZone)}`;
}

/** A staff member cannot see visits to colleagues. */
export function formatNoVisits(role: StaffRole): string {
  return role === "owner" ? "No visits yet" : "No visits with you yet";
}

export function formatContactLine({ phone, email }: Pick<Client, "phone" | "email">, country: string): string {
  return [phone && formatPhone(phone, country), email].filter(Boolean).join(" · ") || "No phone or email";
}
