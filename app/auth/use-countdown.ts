import { millisecondsInSecond } from "date-fns/constants";
import { useEffect, useState } from "react";

/** Counts down to 0 against the clock, because timers pause while the user is in another app. */
export function useCountdown(durationSec: number): { remainingSec: number; restartCountdown: () => void } {
  const [startMs, setStartMs] = useState(() => Date.now());
  const [nowMs, setNowMs] = useState(startMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);
  const elapsedSec = Math.max(0, Math.round((nowMs - startMs) / millisecondsInSecond));
  return { remainingSec: Math.max(0, durationSec - elapsedSec), restartCountdown: () => setStartMs(Date.now()) };
}
