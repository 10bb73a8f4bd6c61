import { createSlice, isAnyOf, original, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { accountApi } from "@/lib/api/account";
import { bookingsApi } from "@/lib/api/bookings";
import { clientsApi } from "@/lib/api/clients";
import { applyBooking } from "@/lib/calendar-cache/apply-booking";
import { getDayKey, getOfflineDateRange, type CachedDay } from "@/lib/calendar-cache/cached-day";
import { listDates } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Calendar } from "@/shared/schemas/calendar";
import { clearSession } from "./session-slice";

interface CalendarState {
  /** Keyed by `getDayKey`. */
  days: Record<string, CachedDay>;
  /** The request that each day came from, so that a slow response never replaces a newer one. */
  requestNumbers: Record<string, number>;
}

interface CalendarResponse {
  businessId: string;
  /** Set if the request asked for one staff member's columns only. */
  staffId?: string;
  calendar: Calendar;
  fetchedAtMs: number;
  requestNumber: number;
}

const initialState: CalendarState = { days: {}, requestNumbers: {} };

function removeDays(state: CalendarState, shouldRemove: (day: CachedDay) => boolean): void {
  for (const [key, day] of Object.entries(state.days)) {
    if (!shouldRemove(day)) continue;
    delete state.days[key];
    delete state.requestNumbers[key];
  }
}

function hasBookingOfClient({ columns }: CachedDay, clientId: string): boolean {
  return columns.some(({ bookings }) => bookings.some((booking) => booking.clientId === clientId));
}

/** Returns the days without their draft proxies, which are slow to traverse and compare unequal by reference. */
function getPlainDays(state: CalendarState): CalendarState["days"] {
  return original(state)?.days ?? {};
}

const { createBooking, updateBooking, cancelBooking } = bookingsApi.endpoints;

/** The days that are kept for offline use. Other dates live only in the query cache. */
export const calendarSlice = createSlice({
  name: "calendar",
  initialState,
  reducers: {
    cacheCalendar(state, action: PayloadAction<CalendarResponse>) {
      const { businessId, staffId, calendar, fetchedAtMs, requestNumber } = action.payload;
      const offlineDateRange = getOfflineDateRange(toLocalDate(fetchedAtMs, calendar.timeZone));
      removeDays(state, ({ date }) => date < offlineDateRange.firstDate);

      for (const date of listDates(offlineDateRange)) {
        const key = getDayKey(businessId, date);
        const columns = calendar.columns.filter((column) => column.date === date);
        if (columns.length === 0 || requestNumber < (state.requestNumbers[key] ?? 0)) continue;

        const previousDay = getPlainDays(state)[key];
        const day = staffId
          ? previousDay && {
              ...previousDay,
              columns: previousDay.columns.flatMap((column) => (column.staffId === staffId ? columns : [column])),
            }
          : { ...calendar, columns, businessId, date, fetchedAtMs };
        if (!day) continue;
        state.days[key] = copyWithStructuralSharing(previousDay, day);
        state.requestNumbers[key] = requestNumber;
      }
    },
    restoreDay(state, { payload: day }: PayloadAction<CachedDay>) {
      state.days[getDayKey(day.businessId, day.date)] ??= day;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(clearSession, () => initialState)
      .addMatcher(accountApi.endpoints.getAccount.matchFulfilled, (state, { payload: { memberships } }) => {
        removeDays(state, (day) => !memberships.some(({ businessId }) => businessId === day.businessId));
      })
      .addMatcher(clientsApi.endpoints.eraseClient.matchFulfilled, (state, { meta }) => {
        // These days hold the client's name and phone number. `prefetchCalendar` loads them again.
        removeDays(state, (day) => hasBookingOfClient(day, meta.arg.originalArgs.clientId));
      })
      .addMatcher(
        isAnyOf(createBooking.matchFulfilled, updateBooking.matchFulfilled, cancelBooking.matchFulfilled),
        (state, { payload: booking }) => {
          for (const [key, day] of Object.entries(getPlainDays(state))) state.days[key] = applyBooking(day, booking);
        },
      );
  },
  selectors: { selectCachedDays: (state) => state.days },
});

export const { cacheCalendar, restoreDay } = calendarSlice.actions;
export const { selectCachedDays } = calendarSlice.selectors;
