/** The countries in which the month is written before the day, whether the year comes first or last. */
const MONTH_FIRST_COUNTRIES = new Set("AS CA CN FM GU HU JP KP KR LT MH MN MP PH PR PW TW UM US VI".split(" "));

const MONTH_FIRST_PATTERNS = {
  /** `Jan 14` */
  monthDay: "MMM d",
  /** `Jan 14, 2027` */
  monthDayYear: "MMM d, yyyy",
  /** `Thu, Jan 14` */
  short: "EEE, MMM d",
  /** `Thursday, January 14` */
  long: "EEEE, MMMM d",
  /** `Thursday, January 14, 2027` */
  full: "EEEE, MMMM d, yyyy",
};

export type DatePatterns = typeof MONTH_FIRST_PATTERNS;

const DAY_FIRST_PATTERNS: DatePatterns = {
  monthDay: "d MMM",
  monthDayYear: "d MMM yyyy",
  short: "EEE, d MMM",
  long: "EEEE, d MMMM",
  full: "EEEE, d MMMM yyyy",
};

export function isDayFirstCountry(country: string): boolean {
  return !MONTH_FIRST_COUNTRIES.has(country);
}

/** Returns the date-fns patterns that contain both a day and a month. */
export function getDatePatterns(isDayFirst: boolean): DatePatterns {
  return isDayFirst ? DAY_FIRST_PATTERNS : MONTH_FIRST_PATTERNS;
}
