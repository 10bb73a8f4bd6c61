import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { ListGroupCell } from "./ui/list-group-cell";
import { Notice } from "./ui/notice";
import { PullToRefresh } from "./ui/pull-to-refresh";
import { SectionLabel } from "./ui/section-title";
import { Skeleton, SkeletonRows } from "./ui/skeleton";

interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

interface SectionRow<Item> {
  item: Item;
  label: string | undefined;
  isFirst: boolean;
  isLast: boolean;
}

const SINGLE_PAGE: Paging = { hasNextPage: false, isFetching: false, isError: false, fetchNextPage: () => {} };

interface PagedSectionListProps<Item> {
  items: Item[];
  /** Omit it for a complete list. */
  paging?: Paging;
  /** Consecutive items with the same label form a section. An empty label shows no heading. */
  getSectionLabel: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  onRefresh: () => unknown;
}

function PagingFooter({ hasNextPage, isFetching, isError, fetchNextPage }: Paging): ReactNode {
  if (!hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {isError && !isFetching ? (
        <Notice tone="warning" message="The rest didn’t load." action={{ label: "Retry", onPress: fetchNextPage }} />
      ) : (
        <Skeleton>
          <SkeletonRows rowCount={2} />
        </Skeleton>
      )}
    </View>
  );
}

/** A virtualized list of grouped rows that loads its next page before the user reaches the end. */
export function PagedSectionList<Item extends { id: string }>({
  items,
  paging = SINGLE_PAGE,
  getSectionLabel,
  renderRow,
  header,
  onRefresh,
}: PagedSectionListProps<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<SectionRow<Item>>>(null);
  useScrollToTop(listRef);
  const rows = useMemo(() => {
    const labels = items.map(getSectionLabel);
    return items.map((item, index) => {
      const label = labels[index];
      return { item, label, isFirst: labels[index - 1] !== label, isLast: labels[index + 1] !== label };
    });
  }, [items, getSectionLabel]);

  // `onEndReached` fires once, and a page cannot be requested during a refetch, so the request waits in state.
  const [endReachedAtCount, setEndReachedAtCount] = useState<number>();
  const { hasNextPage, isFetching, isError, fetchNextPage } = paging;
  const shouldFetchNextPage = endReachedAtCount === items.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetchNextPage) fetchNextPage();
  }, [shouldFetchNextPage, fetchNextPage]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ item }) => item.id}
      getItemType={({ isFirst }) => (isFirst ? "sectionStart" : "row")}
      renderItem={({ item: { item, label, isFirst, isLast } }) => (
        <>
          {isFirst && label ? (
            <View style={styles.sectionLabel}>
              <SectionLabel label={label} />
            </View>
          ) : null}
          <ListGroupCell isFirst={isFirst} isLast={isLast}>
            {renderRow(item)}
          </ListGroupCell>
        </>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={<PagingFooter {...paging} />}
      onEndReached={() => setEndReachedAtCount(items.length)}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACING.page,
        paddingBottom: SPACING.page + bottomInset,
      }}
    />
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingVertical: SPACING.gap },
  footer: { paddingTop: SPACING.gap },
});
