import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Store } from "@reduxjs/toolkit";
import { selectIsMember } from "@/lib/store/account-slice";
import { restoreDay, selectCachedDays } from "@/lib/store/calendar-slice";
import type { RootState } from "@/lib/store/store";
import { createCalendarStorage } from "./calendar-storage";

function waitUntil(store: Store<RootState>, predicate: (state: RootState) => boolean): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(): void {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

/** The app works online without the stored copy, and the next change repeats a failed write. */
function reportStorageError(error: unknown): void {
  console.warn("calendar storage failed", error);
}

/**
 * Restores the cached days at launch, then mirrors them to storage for as long as `store` exists.
 * Whatever removes a day from the store, such as signing out, therefore removes it from the phone.
 */
export async function persistCalendar(store: Store<RootState>): Promise<never> {
  const storage = createCalendarStorage(AsyncStorage);
  await waitUntil(store, (state) => state.isRehydrated);
  await storage
    .readDays((day) => {
      if (selectIsMember(store.getState(), day.businessId)) store.dispatch(restoreDay(day));
    })
    .catch(reportStorageError);

  while (true) {
    const days = selectCachedDays(store.getState());
    await storage.replaceDays(Object.values(days)).catch(reportStorageError);
    await waitUntil(store, (state) => selectCachedDays(state) !== days);
  }
}
