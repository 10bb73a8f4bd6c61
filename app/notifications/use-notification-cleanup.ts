import { useEffect } from "react";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsSignedOut } from "@/lib/store/session-slice";

/** Removes the badge and the delivered notifications, which name clients, once nobody is signed in. */
export function useNotificationCleanup(): void {
  const { push } = useDeviceAdapters();
  const isSignedOut = useAppSelector(selectIsSignedOut);
  useEffect(() => {
    if (isSignedOut) void push.clearNotifications();
  }, [push, isSignedOut]);
}
