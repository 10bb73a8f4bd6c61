import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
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
  reducers: {
    cacheUpcomingAppointments(state, action: PayloadAction<Appointment[]>) {
      state.upcomingAppointments = action.payload.slice(0, MAX_CACHED_ITEM_COUNT);
    },
    cacheSavedBusinesses(state, action: PayloadAction<Business[]>) {
      state.savedBusinesses = action.payload.slice(0, MAX_CACHED_ITEM_COUNT);
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
  selectors: {
    selectCachedAppointments: (state) => state.upcomingAppointments,
    selectCachedBusinesses: (state) => state.savedBusinesses,
  },
});

export const { cacheUpcomingAppointments, cacheSavedBusinesses } = clientCacheSlice.actions;
export const { selectCachedAppointments, selectCachedBusinesses } = clientCacheSlice.selectors;
