import { millisecondsInDay } from "date-fns/constants";

/** A calendar date without a zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A range of dates that includes both ends. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the number of days from `fromDate` to `toDate`, negative if `toDate` is earlier. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function buildDateRange(firstDate: LocalDate, dayCount: number): DateRange {
  return { firstDate, lastDate: addDaysToDate(firstDate, dayCount - 1) };
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}
