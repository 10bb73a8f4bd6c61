import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { markPushOfferAnswered, selectIsPushOfferAnswered } from "@/lib/store/push-offer-slice";
import { selectPushPermission, setPushPermission } from "@/lib/store/push-permission-slice";
import type { RootState } from "@/lib/store/store";

/** `undecided` lasts until the user answers the card that explains notifications. */
type PushStatus = "unknown" | "undecided" | "on" | "off";

interface PushPermissionControls {
  status: PushStatus;
  /** Shows the system's dialog, or opens its settings if it no longer shows one. */
  enablePush: () => Promise<void>;
  declinePush: () => void;
}

function selectPushStatus(state: RootState): PushStatus {
  const permission = selectPushPermission(state);
  if (permission === null) return "unknown";
  if (permission === "granted") return "on";
  return permission === "requestable" && !selectIsPushOfferAnswered(state) ? "undecided" : "off";
}

export function usePushPermission(): PushPermissionControls {
  const { push } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPushPermission);

  return {
    status: useAppSelector(selectPushStatus),
    async enablePush() {
      if (permission === "denied") return push.openSettings();
      dispatch(setPushPermission(await push.requestPermission()));
      dispatch(markPushOfferAnswered());
    },
    declinePush: () => dispatch(markPushOfferAnswered()),
  };
}
