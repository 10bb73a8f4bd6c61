import type { ReactNode } from "react";
import { usePushPermission } from "@/app/notifications/use-push-permission";
import { ListRow } from "@/components/ui/list-row";
import { useDeviceAdapters } from "@/hooks/use-app-environment";

export function BookingAlertsRow(): ReactNode {
  const { push } = useDeviceAdapters();
  const { status, enablePush } = usePushPermission();
  if (status === "on") {
    return (
      <ListRow
        icon="notifications-active"
        title="Booking alerts"
        subtitle="Notifications are on for this phone"
        onPress={push.openSettings}
      />
    );
  }
  return (
    <ListRow
      icon="notifications-off"
      tone="warning"
      title="Booking alerts"
      subtitle="By email until you turn on notifications"
      onPress={enablePush}
    />
  );
}
