import { millisecondsInMinute } from "date-fns/constants";
import { useEffect } from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import { useToday } from "@/hooks/use-now";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { prefetchCalendar } from "@/lib/calendar-cache/prefetch-calendar";
import { selectMembership } from "@/lib/store/account-slice";

/** Keeps the current business's offline calendar fresh while the app is online and in the foreground. */
export function useCalendarPrefetch(): void {
  const dispatch = useAppDispatch();
  const membership = useAppSelector(selectMembership);
  const businessId = membership?.businessId;
  const today = useToday(membership?.business.timeZone ?? "UTC");
  const isOnline = useIsOnline();
  const isAppActive = useAppSelector((state) => state.api.config.focused);

  useEffect(() => {
    if (!businessId || !isOnline || !isAppActive) return;
    const controller = new AbortController();
    const refreshCache = (): void => void dispatch(prefetchCalendar(businessId, today, controller.signal));
    refreshCache();
    const timer = setInterval(refreshCache, millisecondsInMinute);
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }, [businessId, today, isOnline, isAppActive, dispatch]);
}
