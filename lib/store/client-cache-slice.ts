import { createSlice } from "@reduxjs/toolkit";
import { appointmentsApi } from "@/lib/api/appointments";
import { savedBusinessesApi } from "@/lib/api/saved-businesses";
import type { Appointment } from "@/shared/schemas/booking";
import type { Business } from "@/shared/schemas/business";
import { clearSession } from "./session-slice";

/** Keeps the slice far below the 2 MB that Android can read from one AsyncStorage key. */
const MAX_CACHED_ITEM_COUNT = 50;

/** A list is absent until it has loaded once. */
interface ClientCacheState {
  upcomingAppointments?: Appointment[];
  savedBusinesses?: Business[];
}

const initialState: ClientCacheState = {};

/** A persisted copy of what the client's home shows, for a start without a network. */
export const clientCacheSlice = createSlice({
  name: "clientCache",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(clearSession, () => initialState)
      .addMatcher(appointmentsApi.endpoints.listAppointments.matchFulfilled, (state, { payload, meta }) => {
        const { period, businessId } = meta.arg.originalArgs;
        if (period !== "upcoming" || businessId) return;
        state.upcomingAppointments = payload.pages.flatMap(({ items }) => items).slice(0, MAX_CACHED_ITEM_COUNT);
      })
      .addMatcher(savedBusinessesApi.endpoints.listSavedBusinesses.matchFulfilled, (state, { payload }) => {
        state.savedBusinesses = payload.items.slice(0, MAX_CACHED_ITEM_COUNT);
      });
  },
  selectors: {
    selectCachedAppointments: (state) => state.upcomingAppointments,
    selectCachedBusinesses: (state) => state.savedBusinesses,
  },
});

export const { selectCachedAppointments, selectCachedBusinesses } = clientCacheSlice.selectors;
