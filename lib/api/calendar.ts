import { current, type Dispatch } from "@reduxjs/toolkit";
import type { AxiosRequestConfig } from "axios";
import { applyBooking } from "@/lib/calendar-cache/apply-booking";
import { selectIsMember } from "@/lib/store/account-slice";
import { cacheCalendar } from "@/lib/store/calendar-slice";
import { selectClockOffsetMs } from "@/lib/store/clock-slice";
import type { AppThunk, RootState } from "@/lib/store/store";
import type { Booking } from "@/shared/schemas/booking";
import { calendarSchema, type Calendar, type CalendarQuery } from "@/shared/schemas/calendar";
import { api } from "./api";

type CalendarRequest = CalendarQuery & { businessId: string };

interface QueryLifecycle {
  dispatch: Dispatch;
  getState: () => unknown;
  queryFulfilled: Promise<{ data: Calendar }>;
}

let requestCount = 0;

function buildRequest({ businessId, ...params }: CalendarRequest): AxiosRequestConfig {
  return { url: `/businesses/${businessId}/calendar`, params };
}

async function cacheResponse(
  { businessId, staffId }: CalendarRequest,
  { dispatch, getState, queryFulfilled }: QueryLifecycle,
): Promise<void> {
  const requestNumber = ++requestCount;
  const [result] = await Promise.allSettled([queryFulfilled]);
  const state = getState() as RootState;
  if (!selectIsMember(state, businessId)) return;

  if (result.status === "fulfilled") {
    const fetchedAtMs = Date.now() + selectClockOffsetMs(state);
    dispatch(cacheCalendar({ businessId, staffId, calendar: result.value.data, fetchedAtMs, requestNumber }));
  } else if (result.reason.error?.code === "not_found") {
    // The user may have been removed from the business. The refetched account then clears its cached days.
    dispatch(api.util.invalidateTags(["Account"]));
  }
}

export const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCalendar: build.query<Calendar, CalendarRequest>({
      query: buildRequest,
      responseSchema: calendarSchema,
      onQueryStarted: cacheResponse,
      providesTags: ["Schedule", "Staff", "Client"],
    }),
    /** Provides no tags, so a schedule change refetches only the dates that are on screen. */
    prefetchCalendar: build.query<Calendar, CalendarRequest>({
      query: buildRequest,
      responseSchema: calendarSchema,
      onQueryStarted: cacheResponse,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetCalendarQuery } = calendarApi;

/** Shows a saved booking in the loaded calendars at once, without waiting for their refetch. */
export function updateCalendarQueries(booking: Booking): AppThunk {
  return async (dispatch, getState) => {
    for (const request of calendarApi.util.selectCachedArgsForQuery(getState(), "getCalendar")) {
      dispatch(
        calendarApi.util.updateQueryData("getCalendar", request, (calendar) =>
          applyBooking(current(calendar), booking),
        ),
      );
    }
  };
}
