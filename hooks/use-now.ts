import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";
import { selectClockOffsetMs } from "@/lib/store/connection-slice";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { useAppSelector } from "./use-store";

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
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
