import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { PERSISTED_STATE_PREFIX } from "@/lib/store/store-dependencies";
import { parseJson } from "@/shared/input/parse-json";
import { cachedDaySchema, getDayKey, type CachedDay } from "./cached-day";

const CALENDAR_KEY_PREFIX = `${PERSISTED_STATE_PREFIX}calendar.`;

/** Android reads no value above 2 MB and stores 6 MB in all. A day with 300 bookings takes about 0.2 MB. */
const MAX_DAY_BYTES = 1_500_000;
const MAX_TOTAL_BYTES = 4_000_000;

type KeyValueStorage = Pick<AsyncStorageStatic, "getAllKeys" | "getItem" | "setItem" | "removeItem">;

interface CalendarStorage {
  /** Passes each valid stored day to `onDay`, earliest date first. */
  readDays(onDay: (day: CachedDay) => void): Promise<void>;
  /** Stores `days` and removes every other day. The latest dates are left out if the size limit requires it. */
  replaceDays(days: CachedDay[]): Promise<void>;
}

const byteCountCache = new WeakMap<CachedDay, number>();

function countBytes(day: CachedDay): number {
  const byteCount = byteCountCache.get(day) ?? new TextEncoder().encode(JSON.stringify(day)).length;
  byteCountCache.set(day, byteCount);
  return byteCount;
}

function filterDaysWithinLimits(days: CachedDay[]): Map<string, CachedDay> {
  const daysByKey = new Map<string, CachedDay>();
  let totalBytes = 0;
  for (const day of [...days].sort((first, second) => Date.parse(first.date) - Date.parse(second.date))) {
    const byteCount = countBytes(day);
    if (byteCount > MAX_DAY_BYTES || totalBytes + byteCount > MAX_TOTAL_BYTES) continue;
    totalBytes += byteCount;
    daysByKey.set(CALENDAR_KEY_PREFIX + getDayKey(day.businessId, day.date), day);
  }
  return daysByKey;
}

/** Stores each day under its own key. Call `readDays` first, and let each call finish before the next. */
export function createCalendarStorage(storage: KeyValueStorage): CalendarStorage {
  // A damaged value, or one in another app version's format, is listed as undefined, so that `replaceDays` removes it.
  const storedDays = new Map<string, CachedDay | undefined>();

  return {
    async readDays(onDay) {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(CALENDAR_KEY_PREFIX)).sort();
      for (const key of keys) storedDays.set(key, undefined);
      for (const key of keys) {
        const day = parseJson((await storage.getItem(key)) ?? "", cachedDaySchema);
        storedDays.set(key, day);
        if (day) onDay(day);
      }
    },

    async replaceDays(days) {
      const daysByKey = filterDaysWithinLimits(days);
      for (const key of storedDays.keys()) {
        if (daysByKey.has(key)) continue;
        await storage.removeItem(key);
        storedDays.delete(key);
      }
      for (const [key, day] of daysByKey) {
        if (storedDays.get(key) === day) continue;
        await storage.setItem(key, JSON.stringify(day));
        storedDays.set(key, day);
      }
    },
  };
}
