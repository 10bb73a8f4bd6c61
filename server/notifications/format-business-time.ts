import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { BusinessRow } from "@/drizzle/schema";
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

function formatDate(instant: string, { timeZone }: Region, pattern: string): string {
  return format(parseISO(toLocalDate(Date.parse(instant), timeZone)), pattern);
}

/** Returns `Tuesday, March 9, 2027`. */
export function formatLongDate(instant: string, region: Region): string {
  return formatDate(instant, region, "EEEE, MMMM d, yyyy");
}

/** Returns `14:30` or `2:30 PM`. */
export function formatTime(instant: string, { timeZone, country }: Region): string {
  const time = toLocalTime(Date.parse(instant), timeZone);
  return uses12HourClock(country) ? format(parseISO(`2000-01-01T${time}`), "h:mm a") : time;
}

/** Returns `Tue, Mar 9 at 14:30`. */
export function formatDateTime(instant: string, region: Region): string {
  return `${formatDate(instant, region, "EEE, MMM d")} at ${formatTime(instant, region)}`;
}

/** Returns `Los Angeles time` for `America/Los_Angeles`. */
export function formatTimeZone({ timeZone }: Region): string {
  return `${timeZone.replace(/.*\//, "").replaceAll("_", " ")} time`;
}
