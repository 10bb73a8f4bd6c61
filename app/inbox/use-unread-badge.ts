import { useListUnreadCountsQuery } from "@/lib/api/inbox";

const MAX_BADGE_COUNT = 99;

/** Returns the number of unread inbox items in a business as `3` or `99+`, or undefined if there are none. */
export function useUnreadBadge(businessId: string): string | undefined {
  const { unreadCount } = useListUnreadCountsQuery(undefined, {
    selectFromResult: ({ data }) => ({
      unreadCount: data?.items.find((item) => item.businessId === businessId)?.unreadCount ?? 0,
    }),
  });
  if (unreadCount === 0) return undefined;
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}
