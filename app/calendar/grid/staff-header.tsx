import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { summarizeColumn, type GridColumn } from "@/app/calendar/layout/grid-columns";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { StaffAvatar } from "@/components/staff-avatar";
import { Touchable } from "@/components/ui/touchable";
import { defineStyles } from "@/hooks/use-theme";
import { getShortName } from "@/shared/format/name";
import { GridText } from "./grid-text";

const MIN_LARGE_AVATAR_COLUMN_WIDTH = 104;

interface StaffHeaderProps {
  columns: GridColumn[];
  metrics: GridMetrics;
  /** The horizontal scroll offset of the columns, which the header follows. */
  scrollX: SharedValue<number>;
  onPress: (staffId: string) => void;
}

export const StaffHeader = memo(function StaffHeader({
  columns,
  metrics,
  scrollX,
  onPress,
}: StaffHeaderProps): ReactNode {
  const styles = useStyles();
  const { axisWidth, columnWidth } = metrics;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View style={[styles.header, { paddingLeft: axisWidth }]}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.row, { width: columns.length * columnWidth }, scrollStyle]}>
          {columns.map(({ staffMember, data }) => {
            const summary = data ? summarizeColumn(data) : "";
            return (
              <Touchable
                key={staffMember.id}
                label={`${staffMember.name}, ${summary}`}
                accessibilityHint={staffMember.isRemoved ? "No longer on the team" : "Shows their week"}
                disabled={staffMember.isRemoved}
                onPress={() => onPress(staffMember.id)}
                style={[styles.cell, { width: columnWidth }]}
              >
                <StaffAvatar staffMember={staffMember} size={columnWidth < MIN_LARGE_AVATAR_COLUMN_WIDTH ? 22 : 30} />
                <View style={styles.text}>
                  <GridText variant="label">{getShortName(staffMember.name)}</GridText>
                  <GridText color="textSecondary">{summary}</GridText>
                </View>
              </Touchable>
            );
          })}
        </Animated.View>
      </View>
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.divider },
  viewport: { overflow: "hidden" },
  row: { flexDirection: "row" },
  cell: { flexDirection: "row", alignItems: "center", gap: 5, paddingLeft: 3, paddingVertical: 6 },
  text: { flex: 1 },
}));
