import { millisecondsInMinute } from "date-fns/constants";
import { calendarApi } from "@/lib/api/calendar";
import { selectIsMember } from "@/lib/store/account-slice";
import { selectCachedDays } from "@/lib/store/calendar-slice";
import { selectClockOffsetMs } from "@/lib/store/clock-slice";
import type { AppThunk, RootState } from "@/lib/store/store";
import { addDaysToDate, buildDateRange, listDates, type LocalDate } from "@/shared/scheduling/local-date";
import { getDayKey, getOfflineDateRange } from "./cached-day";

/** Keeps a large business's response small enough for the request timeout on a mobile network. */
const DAYS_PER_REQUEST = 4;
const MAX_AGE_MS = 10 * millisecondsInMinute;

function selectIsDayFresh(state: RootState, businessId: string, date: LocalDate): boolean {
  const day = selectCachedDays(state)[getDayKey(businessId, date)];
  return day !== undefined && Date.now() + selectClockOffsetMs(state) - day.fetchedAtMs < MAX_AGE_MS;
}

/** Fetches the offline dates that are missing or older than `MAX_AGE_MS`. It stops at the first failure. */
export function prefetchCalendar(businessId: string, today: LocalDate, signal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    const { firstDate, lastDate } = getOfflineDateRange(today);
    for (let date = firstDate; date <= lastDate; date = addDaysToDate(date, DAYS_PER_REQUEST)) {
      if (signal.aborted || !selectIsMember(getState(), businessId)) return;
      const requestDates = listDates(buildDateRange(date, DAYS_PER_REQUEST));
      if (requestDates.every((requestDate) => selectIsDayFresh(getState(), businessId, requestDate))) continue;

      const request = { businessId, date, dayCount: DAYS_PER_REQUEST };
      const { isError } = await dispatch(
        calendarApi.endpoints.prefetchCalendar.initiate(request, { subscribe: false, forceRefetch: true }),
      );
      if (isError) return;
    }
  };
}
