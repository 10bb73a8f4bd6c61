import { useState } from "react";
import { showToast } from "@/components/ui/toast";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useIsOnline } from "@/hooks/use-is-online";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useDeleteSessionMutation } from "@/lib/api/auth";
import { selectPushPermission } from "@/lib/store/push-permission-slice";
import { clearSession } from "@/lib/store/session-slice";

interface SignOutControls {
  /** Resolves to false, after telling the user why, if the session has not ended. */
  signOut: () => Promise<boolean>;
  isSigningOut: boolean;
}

/**
 * Notifications name clients, so the phone signs out only once it can no longer receive them: the server has deleted
 * the session or, if the server is unreachable, the system has invalidated the push token.
 */
export function useSignOut(): SignOutControls {
  const { push } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isPushPermitted = useAppSelector(selectPushPermission) === "granted";
  const [deleteSession] = useDeleteSessionMutation();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function stopNotifications(): Promise<boolean> {
    const isSessionDeleted = isOnline && !(await deleteSession()).error;
    if (isSessionDeleted || !isPushPermitted) return true;
    return push.invalidateToken();
  }

  async function signOut(): Promise<boolean> {
    setIsSigningOut(true);
    const areNotificationsStopped = await stopNotifications();
    setIsSigningOut(false);
    if (areNotificationsStopped) {
      dispatch(clearSession());
    } else {
      showToast({
        title: "You’re still signed in",
        message: "Reconnect and try again, so that this phone stops getting your notifications.",
        isError: true,
      });
    }
    return areNotificationsStopped;
  }

  return { signOut, isSigningOut };
}
