import { useEffect } from "react";
import { useAppEnvironment } from "@/hooks/use-app-environment";
import { useIsForeground } from "@/hooks/use-is-foreground";
import { useIsOnline } from "@/hooks/use-is-online";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { api } from "@/lib/api/api";
import { createRefetchThrottle } from "@/lib/live/create-refetch-throttle";
import { openLiveConnection } from "@/lib/live/open-live-connection";
import { selectToken } from "@/lib/store/session-slice";

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { apiBaseUrl } = useAppEnvironment();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    const throttle = createRefetchThrottle((resources) => dispatch(api.util.invalidateTags(resources)));
    const closeConnection = openLiveConnection({
      apiBaseUrl,
      token,
      onStale: throttle.requestRefetch,
      // Refetching the account finds the cause: it shows the offline banner, refreshes the token or signs out.
      onDrop: () => dispatch(api.util.invalidateTags(["Account"])),
    });
    return () => {
      closeConnection();
      throttle.cancel();
    };
  }, [apiBaseUrl, token, isOnline, isForeground, dispatch]);
}
