import { addDaysToDate, buildDateRange, getWeekday, type DateRange, type LocalDate } from "./local-date";

/** Returns the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  return buildDateRange(addDaysToDate(date, -((getWeekday(date) - firstWeekday + 7) % 7)), 7);
}

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const utcDate = new Date(date);
  return new Date(Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset)).toISOString().slice(0, 10);
}

export function getMonthRange(date: LocalDate): DateRange {
  return { firstDate: getMonthStart(date), lastDate: addDaysToDate(getMonthStart(date, 1), -1) };
}
