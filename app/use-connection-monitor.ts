import {
  addEventListener as addNetworkListener,
  configure as configureNetworkInfo,
} from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AccessibilityInfo, AppState, Platform } from "react-native";
import { useAppEnvironment } from "@/hooks/use-app-environment";
import { useIsOnline } from "@/hooks/use-is-online";
import { useAppDispatch } from "@/hooks/use-store";
import { api } from "@/lib/api/api";
import { useCheckHealthQuery } from "@/lib/api/health";
import { setInBackground, setOnline } from "@/lib/store/connection-slice";

const HEALTH_POLLING_INTERVAL_MS = 3000;

/** Detects going offline, polls until the server answers again, and refetches on reconnection and on foreground. */
export function useConnectionMonitor(): void {
  const { apiBaseUrl } = useAppEnvironment();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useCheckHealthQuery(undefined, {
    skip: isOnline,
    pollingInterval: HEALTH_POLLING_INTERVAL_MS,
    selectFromResult: () => ({}),
  });

  useEffect(() => {
    // By default NetInfo tests reachability against a third party.
    configureNetworkInfo({
      reachabilityUrl: `${apiBaseUrl}/health`,
      reachabilityTest: async ({ status }) => status === 200,
    });
    return addNetworkListener(({ isConnected }) => {
      if (isConnected === false) dispatch(setOnline(false));
    });
  }, [apiBaseUrl, dispatch]);

  useEffect(() => {
    dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
  }, [isOnline, dispatch]);

  useEffect(() => {
    // The banner is a live region, which iOS does not support.
    if (!isOnline && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility("You’re offline.");
  }, [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      dispatch(setInBackground(status === "background"));
      dispatch(status === "active" ? api.internalActions.onFocus() : api.internalActions.onFocusLost());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
