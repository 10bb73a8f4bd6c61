import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";
import { selectClockOffsetMs } from "@/lib/store/clock-slice";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { useAppSelector } from "./use-store";

const TICK_INTERVAL_MS = 1000;

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

function emitTick(): void {
  for (const listener of tickListeners) listener();
}

/** Every row of a list can subscribe, so all subscribers share one timer. */
function subscribeToTicks(onTick: () => void): () => void {
  if (tickListeners.size === 0) tickTimer = setInterval(emitTick, TICK_INTERVAL_MS);
  tickListeners.add(onTick);
  return () => {
    tickListeners.delete(onTick);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

/** Returns the server's time, rounded down to the minute. The caller re-renders once a minute. */
export function useNowMs(): number {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor((Date.now() + offsetMs) / millisecondsInMinute) * millisecondsInMinute,
  );
}

/** Returns today's date in `timeZone` by the server's clock. The caller re-renders only at midnight. */
export function useToday(timeZone: string): LocalDate {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToTicks, () => toLocalDate(Date.now() + offsetMs, timeZone));
}
