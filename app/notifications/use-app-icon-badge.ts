import { useEffect } from "react";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useListUnreadCountsQuery } from "@/lib/api/inbox";
import { sumUnreadCounts } from "@/shared/schemas/inbox";

/** Shows the unread items of all the user's businesses on the app icon. */
export function useAppIconBadge(): void {
  const { push } = useDeviceAdapters();
  const { data, fulfilledTimeStamp } = useListUnreadCountsQuery();
  // A push can set the badge in the background, so it is set again after each fetch, even to an unchanged count.
  useEffect(() => {
    if (data) void push.setBadgeCount(sumUnreadCounts(data.items));
  }, [push, data, fulfilledTimeStamp]);
}
