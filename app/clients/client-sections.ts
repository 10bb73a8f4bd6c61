import { normalizeSearchText } from "@/shared/input/search-text";
import { countDaysBetween, type LocalDate } from "@/shared/scheduling/local-date";

const RECENCY_SECTIONS = [
  { maxDayCount: 0, label: "Today" },
  { maxDayCount: 7, label: "Past 7 days" },
  { maxDayCount: 30, label: "Past 30 days" },
  { maxDayCount: 90, label: "Past 90 days" },
];

/** Returns the letter under which `name` is sorted, or `#` if it starts with no letter. */
export function getLetterSection(name: string): string {
  return /^\p{L}/u.exec(normalizeSearchText(name))?.[0].toUpperCase() ?? "#";
}

export function getRecencySection(lastVisitDate: LocalDate | null, today: LocalDate): string {
  if (!lastVisitDate) return "No visits yet";
  const dayCount = countDaysBetween(lastVisitDate, today);
  return RECENCY_SECTIONS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.label ?? "Earlier";
}
