import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useGetCalendarQuery } from "@/lib/api/calendar";
import { getDayKey, type CachedDay } from "@/lib/calendar-cache/cached-day";
import { selectCachedDays } from "@/lib/store/calendar-slice";
import { selectClockOffsetMs } from "@/lib/store/clock-slice";
import type { RootState } from "@/lib/store/store";
import { buildDateRange, listDates, type LocalDate } from "@/shared/scheduling/local-date";
import type { CalendarColumn, CalendarStaffMember } from "@/shared/schemas/calendar";
import { useMembership } from "./use-account";
import { useIsOnline } from "./use-is-online";
import { useAppSelector } from "./use-store";

export interface CalendarColumnsResult {
  /** `ready` if every date has data, even old data. Otherwise it tells why some dates have none. */
  status: "ready" | "loading" | "error" | "notCached";
  /** The columns of the dates that have data, ordered by date and then by staff member. */
  columns: CalendarColumn[];
  staff: CalendarStaffMember[];
  /** When the oldest of `columns` was fetched, by the server's clock. */
  fetchedAtMs: number | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** A day that was cached before `staffId` joined the team counts as missing. */
function selectCachedDay(
  state: RootState,
  businessId: string,
  date: LocalDate,
  staffId?: string,
): CachedDay | undefined {
  const day = selectCachedDays(state)[getDayKey(businessId, date)];
  return staffId === undefined || day?.staff.some(({ id }) => id === staffId) ? day : undefined;
}

/** Returns the current business's calendar from the offline cache at once, and keeps it up to date from the server. */
export function useCalendarColumns(firstDate: LocalDate, dayCount = 1, staffId?: string): CalendarColumnsResult {
  const { businessId } = useMembership();
  const isOnline = useIsOnline();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const { currentData, fulfilledTimeStamp, error, isFetching, refetch } = useGetCalendarQuery(
    { businessId, date: firstDate, dayCount, staffId },
    { refetchOnMountOrArgChange: true },
  );
  const dates = useMemo(() => listDates(buildDateRange(firstDate, dayCount)), [firstDate, dayCount]);
  const cachedDays = useAppSelector(
    (state) => dates.map((date) => selectCachedDay(state, businessId, date, staffId)),
    shallowEqual,
  );

  const columns = useMemo(
    () =>
      dates.flatMap((date, index) =>
        ((cachedDays[index] ?? currentData)?.columns ?? []).filter(
          (column) => column.date === date && (staffId === undefined || column.staffId === staffId),
        ),
      ),
    [dates, cachedDays, currentData, staffId],
  );
  const loadedStaff = (cachedDays.find(Boolean) ?? currentData)?.staff;
  const staff = useMemo(
    () => (loadedStaff ?? []).filter(({ id }) => staffId === undefined || id === staffId),
    [loadedStaff, staffId],
  );
  const queryFetchedAtMs = currentData && fulfilledTimeStamp && fulfilledTimeStamp + clockOffsetMs;
  const fetchTimesMs = cachedDays.flatMap((day) => day?.fetchedAtMs ?? queryFetchedAtMs ?? []);

  function getStatus(): CalendarColumnsResult["status"] {
    if (fetchTimesMs.length === dayCount) return "ready";
    if (!isOnline) return "notCached";
    return error && !isFetching ? "error" : "loading";
  }

  return {
    status: getStatus(),
    columns,
    staff,
    fetchedAtMs: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : undefined,
    error,
    isFetching,
    refetch,
  };
}
