import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { RADII, SPACING } from "@/constants/theme";
import type { CalendarColumnsResult } from "@/hooks/use-calendar-columns";
import type { CalendarMode } from "./layout/grid-metrics";

const SKELETON_HOUR_COUNT = 8;
const SKELETON_BLOCK_HEIGHTS = [
  [140, 92, 68, 116],
  [44, 68, 116, 92, 68],
  [92, 164, 44, 92],
];

function GridSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <View style={styles.columns}>
          <View style={styles.axis}>
            {Array.from({ length: SKELETON_HOUR_COUNT }, (_, index) => (
              <SkeletonBlock key={index} width={30} height={10} />
            ))}
          </View>
          {SKELETON_BLOCK_HEIGHTS.map((blockHeights, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              <View style={styles.staffMember}>
                <SkeletonBlock width={30} height={30} radius={RADII.pill} />
                <SkeletonBlock width="45%" height={12} />
              </View>
              {blockHeights.map((height, index) => (
                <SkeletonBlock key={index} height={height} />
              ))}
            </View>
          ))}
        </View>
      </Skeleton>
    </View>
  );
}

/** Replaces the grid while none of its dates has data. */
export function CalendarPlaceholder({
  calendar,
  mode,
}: {
  calendar: CalendarColumnsResult;
  mode: CalendarMode;
}): ReactNode {
  if (calendar.status !== "error" && calendar.status !== "notCached") return <GridSkeleton />;
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {calendar.status === "error" ? (
        <ErrorState error={calendar.error} onRetry={calendar.refetch} />
      ) : (
        <EmptyState
          shape="calendar"
          icon="cloud-off"
          title={`This ${mode} isn’t saved offline`}
          message="It may have bookings. They’ll appear as soon as you’re back online."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, padding: SPACING.gap, overflow: "hidden" },
  columns: { flexDirection: "row", gap: SPACING.smallGap },
  axis: { gap: 86, paddingTop: 44 },
  column: { flex: 1, gap: SPACING.card },
  staffMember: { flexDirection: "row", alignItems: "center", gap: SPACING.smallGap },
  message: { flexGrow: 1, paddingHorizontal: SPACING.page, paddingBottom: 32 },
});
