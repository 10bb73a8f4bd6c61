import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { BusinessRow } from "@/drizzle/schema";
import { getDatePatterns, isDayFirstCountry, type DatePatterns } from "@/shared/format/date-patterns";
import { toLocalDate, toLocalTime } from "@/shared/scheduling/time-zone";

type Region = Pick<BusinessRow, "timeZone" | "country">;

const is12HourClockByCountry = new Map<string, boolean>();

/** The server does not know the recipient's clock setting, so it follows the convention of the business's country. */
function uses12HourClock(country: string): boolean {
  let is12HourClock = is12HourClockByCountry.get(country);
  if (is12HourClock === undefined) {
    const { language } = new Intl.Locale(`und-${country}`).maximize();
    const formatter = new Intl.DateTimeFormat(`${language}-${country}`, { hour: "numeric" });
    is12HourClock = formatter.resolvedOptions().hour12 === true;
    is12HourClockByCountry.set(country, is12HourClock);
  }
  return is12HourClock;
}

function formatDate(instant: string, { timeZone, country }: Region, style: keyof DatePatterns): string {
  const pattern = getDatePatterns(isDayFirstCountry(country))[style];
  return format(parseISO(toLocalDate(Date.parse(instant), timeZone)), pattern);
}

/** Returns `Tuesday, 9 March 2027` or `Tuesday, March 9, 2027`. */
export function formatLongDate(instant: string, region: Region): string {
  return formatDate(instant, region, "full");
}

/** Returns `14:30` or `2:30 PM`. */
export function formatTime(instant: string, { timeZone, country }: Region): string {
  const time = toLocalTime(Date.parse(instant), timeZone);
  return uses12HourClock(country) ? format(parseISO(`2000-01-01T${time}`), "h:mm a") : time;
}

/** Returns `Tue, 9 Mar at 14:30` or `Tue, Mar 9 at 2:30 PM`. */
export function formatDateTime(instant: string, region: Region): string {
  return `${formatDate(instant, region, "short")} at ${formatTime(instant, region)}`;
}

/** Returns `Los Angeles time` for `America/Los_Angeles`. */
export function formatTimeZone({ timeZone }: Region): string {
  return `${timeZone.replace(/.*\//, "").replaceAll("_", " ")} time`;
}
