import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { usePushPermission } from "./use-push-permission";

/** Renders nothing unless the user has declined or denied notifications. */
export function PushOffNotice(): ReactNode {
  const { status, enablePush } = usePushPermission();
  if (status !== "off") return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Notifications are off."
      message="We’ll email you about bookings instead."
      action={{ label: "Turn on", onPress: enablePush }}
    />
  );
}
