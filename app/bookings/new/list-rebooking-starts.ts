import { daysInWeek } from "date-fns/constants";
import { addDaysToDate } from "@/shared/scheduling/local-date";
import { toInstantMs, toLocalDate, toLocalTime } from "@/shared/scheduling/time-zone";

const WEEK_COUNTS = [1, 2, 4, 6, 8];

interface RebookingStart {
  weekCount: number;
  startAt: string;
}

/** Returns the weekday and wall-clock time of `previousStartAt` in later weeks, without those before `nowMs`. */
export function listRebookingStarts(previousStartAt: string, nowMs: number, timeZone: string): RebookingStart[] {
  const previousMs = Date.parse(previousStartAt);
  const time = toLocalTime(previousMs, timeZone);
  return WEEK_COUNTS.flatMap((weekCount) => {
    const date = addDaysToDate(toLocalDate(previousMs, timeZone), weekCount * daysInWeek);
    const startMs = toInstantMs(date, time, timeZone);
    return startMs < nowMs ? [] : { weekCount, startAt: new Date(startMs).toISOString() };
  });
}
