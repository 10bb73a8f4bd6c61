import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PagedSectionList } from "@/components/paged-section-list";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useDayLabel } from "@/hooks/use-day-label";
import { useNowMs } from "@/hooks/use-now";
import { useListInboxInfiniteQuery, useMarkInboxReadMutation, useMarkItemReadMutation } from "@/lib/api/inbox";
import { getTimeZoneLabel } from "@/lib/format/time";
import type { InboxItem } from "@/shared/schemas/inbox";
import { InboxNotices } from "./inbox-notices";
import { InboxRow } from "./inbox-row";

function MarkAllReadButton({ newestItem }: { newestItem: InboxItem }): ReactNode {
  const [markInboxRead, { isLoading }] = useMarkInboxReadMutation();
  const input = { businessId: newestItem.businessId, newestItemId: newestItem.id };
  return (
    <Button
      label="Mark all read"
      variant="text"
      size="inline"
      requiresNetwork
      isPending={isLoading}
      onPress={() => markInboxRead(input).unwrap().catch(showErrorToast)}
    />
  );
}

function EmptyInbox(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      shape="list"
      icon="notifications"
      title="Nothing here yet"
      message="New, changed and cancelled bookings appear here as they happen."
      action={{ label: "Share with clients", icon: "qr-code-2", onPress: () => navigation.navigate("BookingCode") }}
    />
  );
}

export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  const { business } = useMembership();
  const nowMs = useNowMs();
  const getDayLabel = useDayLabel("createdAt");
  const inboxQuery = useListInboxInfiniteQuery(business.id);
  const { currentData, refetch } = inboxQuery;
  const [markItemRead] = useMarkItemReadMutation();
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items) ?? [], [currentData]);
  const [newestItem] = items;
  const hasUnreadItems = Boolean(currentData?.pages[0]?.unreadCount);

  const openItem = useCallback(
    ({ id, readAt, canOpenBooking, bookingId }: InboxItem) => {
      if (readAt === null) void markItemRead(id);
      if (canOpenBooking) navigation.navigate("BookingDetail", { bookingId });
      else showToast({ message: "A colleague has this booking now.", isError: true });
    },
    [markItemRead, navigation],
  );

  return (
    <Screen
      layout={newestItem ? "fixed" : "scroll"}
      onRefresh={refetch}
      offlineMessage="Reconnect to see what’s new."
      header={
        <TabHeader title="Inbox" overline={getTimeZoneLabel(nowMs, business.timeZone) ?? undefined}>
          {newestItem && hasUnreadItems && <MarkAllReadButton newestItem={newestItem} />}
        </TabHeader>
      }
    >
      {newestItem ? (
        <PagedSectionList
          items={items}
          paging={inboxQuery}
          getSectionLabel={getDayLabel}
          renderRow={(item) => <InboxRow item={item} nowMs={nowMs} onPress={openItem} />}
          header={
            <View style={styles.notices}>
              <InboxNotices />
            </View>
          }
          onRefresh={refetch}
        />
      ) : (
        <>
          <InboxNotices />
          <QueryContent query={inboxQuery}>{() => <EmptyInbox />}</QueryContent>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.gap, paddingTop: 4 } });
