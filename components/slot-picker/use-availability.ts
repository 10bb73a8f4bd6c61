import type { QueryState } from "@/components/query-content";
import { useFindFirstFreeDateQuery, useGetAvailabilityQuery, type SlotFilter } from "@/lib/api/availability";
import { addDaysToDate, countDaysBetween, type LocalDate } from "@/shared/scheduling/local-date";
import type { Availability, AvailabilityQuery } from "@/shared/schemas/availability";

const PAGE_DAY_COUNT = 14;

export type DayAvailability = Availability["days"][number];

export interface SlotSearch {
  filter: SlotFilter;
  today: LocalDate;
  /** The last date that can be booked. */
  lastDate: LocalDate;
}

/** Pages are counted from today, so that all dates of one page share a request. */
function getPageQuery({ filter, today }: SlotSearch, date: LocalDate): AvailabilityQuery {
  const pageIndex = Math.floor(countDaysBetween(today, date) / PAGE_DAY_COUNT);
  return { ...filter, date: addDaysToDate(today, pageIndex * PAGE_DAY_COUNT), dayCount: PAGE_DAY_COUNT };
}

export function useDayAvailability(search: SlotSearch, date: LocalDate): QueryState<DayAvailability> {
  const page = useGetAvailabilityQuery(getPageQuery(search, date));
  return { ...page, currentData: page.currentData?.days.find((day) => day.date === date) };
}

/** Finds the first date with a slot on or after `fromDate`. The data is null if no bookable date has one. */
export function useFirstFreeDate(search: SlotSearch, fromDate: LocalDate): QueryState<LocalDate | null> {
  const pageQuery = getPageQuery(search, fromDate);
  const page = useGetAvailabilityQuery(pageQuery);
  const freeDay = page.currentData?.days.find(({ date, slots }) => date >= fromDate && slots.length > 0);

  const needsLaterPages = page.currentData !== undefined && !freeDay;
  const laterPages = useFindFirstFreeDateQuery(
    { ...search.filter, firstDate: addDaysToDate(pageQuery.date, PAGE_DAY_COUNT), lastDate: search.lastDate },
    { skip: !needsLaterPages },
  );
  return needsLaterPages ? laterPages : { ...page, currentData: freeDay?.date };
}
