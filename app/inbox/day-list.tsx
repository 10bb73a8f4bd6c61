import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { use, useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListGroupCell } from "@/components/ui/list-group-cell";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { SectionLabel } from "@/components/ui/section-title";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { formatRelativeDate } from "@/lib/format/date";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { groupByDay, type DayListEntry } from "./group-by-day";

interface DayListProps<Item> {
  items: Item[];
  /** Returns the instant that decides an item's day. Pass a stable function. */
  getInstant: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header: ReactNode;
  footer?: ReactElement;
  onRefresh: () => unknown;
  onEndReached?: () => void;
}

function formatHeading(date: LocalDate, today: LocalDate): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatRelativeDate(date, today, isThisYear ? "long" : "monthDayYear");
}

/** A virtualized list with one group for each day in the business's time zone. */
export function DayList<Item extends { id: string }>({
  items,
  getInstant,
  renderItem,
  header,
  footer,
  onRefresh,
  onEndReached,
}: DayListProps<Item>): ReactNode {
  const { timeZone } = useMembership().business;
  const today = useToday(timeZone);
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const listRef = useRef<FlashListRef<DayListEntry<Item>>>(null);
  useScrollToTop(listRef);
  const entries = useMemo(
    () => groupByDay(items, (item) => toLocalDate(Date.parse(getInstant(item)), timeZone)),
    [items, getInstant, timeZone],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: entry }) =>
        entry.type === "heading" ? (
          <View style={styles.heading}>
            <SectionLabel label={formatHeading(entry.date, today)} />
          </View>
        ) : (
          <ListGroupCell isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderItem(entry.item)}
          </ListGroupCell>
        )
      }
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      // A new item scrolls into view at the top of the list, and leaves a reader further down undisturbed.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 100 }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      onEndReached={onEndReached}
      contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom: SPACING.page + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingTop: 4 },
  heading: { paddingTop: SPACING.gap, paddingBottom: 10 },
});
