import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  combineSlices,
  configureStore,
  createReducer,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { create as createHttpClient } from "axios";
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from "redux-remember";
import { api } from "@/lib/api/api";
import { persistCalendar } from "@/lib/calendar-cache/persist-calendar";
import type { SecureStorageAdapter } from "@/lib/device/secure-storage";
import { accountSlice } from "./account-slice";
import { appointmentTimeOffSlice } from "./appointment-time-off-slice";
import { bookingDraftSlice } from "./booking-draft-slice";
import { calendarSlice } from "./calendar-slice";
import { clientCacheSlice } from "./client-cache-slice";
import { clockSlice } from "./clock-slice";
import { connectionSlice } from "./connection-slice";
import { passkeyOfferSlice } from "./passkey-offer-slice";
import { pendingLinkSlice } from "./pending-link-slice";
import { preferencesSlice } from "./preferences-slice";
import { pushOfferSlice } from "./push-offer-slice";
import { pushPermissionSlice } from "./push-permission-slice";
import { sessionSlice } from "./session-slice";
import { setupChecklistSlice } from "./setup-checklist-slice";
import { PERSISTED_STATE_PREFIX, type StoreDependencies } from "./store-dependencies";

const REQUEST_TIMEOUT_MS = 8000;

const PERSISTED_SLICES = [
  accountSlice,
  appointmentTimeOffSlice,
  clientCacheSlice,
  clockSlice,
  passkeyOfferSlice,
  pendingLinkSlice,
  preferencesSlice,
  pushOfferSlice,
  sessionSlice,
  setupChecklistSlice,
] as const;

const rootReducer = combineSlices(
  api,
  bookingDraftSlice,
  calendarSlice,
  connectionSlice,
  pushPermissionSlice,
  ...PERSISTED_SLICES,
  {
    isRehydrated: createReducer(false, (builder) => builder.addCase(REMEMBER_REHYDRATED, () => true)),
  },
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, StoreDependencies, UnknownAction>;

export function createStore(apiBaseUrl: string, secureStorage: SecureStorageAdapter): EnhancedStore<RootState> {
  const httpClient = createHttpClient({ baseURL: apiBaseUrl, timeout: REQUEST_TIMEOUT_MS });
  const extraArgument: StoreDependencies = { httpClient, secureStorage };
  const persistedKeys = PERSISTED_SLICES.map(({ name }) => name);
  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    // The two development checks traverse every cached calendar on each action.
    middleware: (getDefault) =>
      getDefault({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(api.middleware),
    enhancers: (getDefault) =>
      getDefault().concat(rememberEnhancer(AsyncStorage, persistedKeys, { prefix: PERSISTED_STATE_PREFIX })),
  });
  void persistCalendar(store);
  return store;
}
