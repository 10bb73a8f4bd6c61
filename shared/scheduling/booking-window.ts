import { millisecondsInMinute } from "date-fns/constants";
import { addDaysToDate, type LocalDate } from "./local-date";
import { toLocalDate } from "./time-zone";

/** The period in which clients can book. */
export interface BookingWindow {
  earliestStartMs: number;
  lastDate: LocalDate;
}

interface BookingWindowRules {
  timeZone: string;
  leadTimeMin: number;
  maxAdvanceDays: number;
}

export function getBookingWindow(rules: BookingWindowRules, now: Date): BookingWindow {
  return {
    earliestStartMs: now.getTime() + rules.leadTimeMin * millisecondsInMinute,
    lastDate: addDaysToDate(toLocalDate(now.getTime(), rules.timeZone), rules.maxAdvanceDays),
  };
}
