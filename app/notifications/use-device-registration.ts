import { useEffect } from "react";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useIsForeground } from "@/hooks/use-is-foreground";
import { useIsOnline } from "@/hooks/use-is-online";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useRegisterDeviceMutation } from "@/lib/api/device";
import type { PushAdapter } from "@/lib/device/push";
import { selectPushPermission, setPushPermission } from "@/lib/store/push-permission-slice";

/** Reports the current token and each different one after it, until the returned function is called. */
function watchToken(push: PushAdapter, onChange: (pushToken: string | null) => void): () => void {
  let isWatching = true;
  let reportedToken: string | null | undefined;

  function reportToken(pushToken: string | null): void {
    if (isWatching && pushToken !== reportedToken) onChange(pushToken);
    reportedToken = pushToken;
  }

  const unsubscribe = push.subscribeToTokens(reportToken);
  // Without a token the server sends emails instead, until the next attempt succeeds.
  push.getToken().then(reportToken, () => reportToken(null));
  return () => {
    isWatching = false;
    unsubscribe();
  };
}

/** Tells the server this phone's token, or null without permission, on each launch, foreground and reconnection. */
export function useDeviceRegistration(): void {
  const { push } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPushPermission);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [registerDevice] = useRegisterDeviceMutation();

  useEffect(() => {
    void push.configureDisplay();
  }, [push]);

  useEffect(() => {
    if (isForeground) void push.getPermission().then((current) => dispatch(setPushPermission(current)));
  }, [push, isForeground, dispatch]);

  useEffect(() => {
    if (permission === null || !isForeground || !isOnline) return;
    const { platform } = push;
    if (permission === "granted") return watchToken(push, (pushToken) => registerDevice({ platform, pushToken }));
    void registerDevice({ platform, pushToken: null });
  }, [push, permission, isForeground, isOnline, registerDevice]);
}
