import { daysInWeek } from "date-fns/constants";
import { formatDate, isSameYear } from "@/lib/format/date";
import { formatPhone } from "@/lib/format/phone";
import { normalizeSearchText } from "@/shared/input/search-text";
import { countDaysBetween, type LocalDate } from "@/shared/scheduling/local-date";
import type { Client } from "@/shared/schemas/client";

const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

const RECENCY_SECTIONS = [
  { maxDayCount: 0, label: "Today" },
  { maxDayCount: 7, label: "Past 7 days" },
  { maxDayCount: 30, label: "Past 30 days" },
  { maxDayCount: 90, label: "Past 90 days" },
];

/** Names a date inside a sentence: `yesterday`, `Monday` within a week, `Nov 20` this year, or `Nov 20, 2025`. */
export function formatVisitDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) < daysInWeek) {
    return ADJACENT_DAY_NAMES[dayCount] ?? formatDate(date, dayCount > 0 ? "shortWeekday" : "weekday");
  }
  return formatDate(date, isSameYear(date, today) ? "monthDay" : "monthDayYear");
}

/** Returns the letter under which `name` is sorted, or `#` if it starts with no letter. */
export function getLetterSection(name: string): string {
  return /^\p{L}/u.exec(normalizeSearchText(name))?.[0].toUpperCase() ?? "#";
}

export function getRecencySection(lastVisitDate: LocalDate | null, today: LocalDate): string {
  if (!lastVisitDate) return "No visits yet";
  const dayCount = countDaysBetween(lastVisitDate, today);
  return RECENCY_SECTIONS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.label ?? "Earlier";
}

export function formatContactLine({ phone, email }: Pick<Client, "phone" | "email">, country: string): string {
  return [phone && formatPhone(phone, country), email].filter(Boolean).join(" · ") || "No phone or email";
}
