import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { summarizeColumn, type GridColumn } from "@/app/calendar/layout/grid-columns";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { StaffAvatar } from "@/components/staff-avatar";
import { Touchable } from "@/components/ui/touchable";
import { getShortName } from "@/shared/format/name";
import { GridText } from "./grid-text";

const MIN_LARGE_AVATAR_COLUMN_WIDTH = 104;

interface StaffHeaderProps {
  columns: GridColumn[];
  metrics: GridMetrics;
  /** The horizontal scroll offset of the columns, which the header follows. */
  scrollX: SharedValue<number>;
  onPress: (column: GridColumn) => void;
}

export const StaffHeader = memo(function StaffHeader({
  columns,
  metrics,
  scrollX,
  onPress,
}: StaffHeaderProps): ReactNode {
  const { columnWidth } = metrics;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View style={styles.viewport}>
      <Animated.View style={[styles.row, { width: columns.length * columnWidth }, scrollStyle]}>
        {columns.map((column) => {
          const { staffMember } = column;
          const summary = summarizeColumn(column);
          return (
            <Touchable
              key={staffMember.id}
              label={`${staffMember.name}, ${summary}`}
              accessibilityHint={staffMember.isRemoved ? undefined : "Shows options for this day"}
              disabled={staffMember.isRemoved}
              onPress={() => onPress(column)}
              style={[styles.cell, { width: columnWidth }]}
            >
              <StaffAvatar staffMember={staffMember} size={columnWidth < MIN_LARGE_AVATAR_COLUMN_WIDTH ? 22 : 30} />
              <View style={styles.text}>
                <GridText variant="label" style={styles.name}>
                  {getShortName(staffMember.name)}
                </GridText>
                <GridText color="textSecondary">{summary}</GridText>
              </View>
            </Touchable>
          );
        })}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  row: { flexDirection: "row" },
  cell: { flexDirection: "row", alignItems: "center", gap: 5, paddingLeft: 3, paddingVertical: 6 },
  text: { flex: 1 },
  name: { marginRight: 3 },
});
