import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroup } from "@/components/ui/list-group";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { RADII, SPACING } from "@/constants/theme";
import { ORDERED_WEEKDAYS } from "@/lib/format/weekly-hours";

export function WeeklyGridSkeleton(): ReactNode {
  return (
    <ListGroup>
      {ORDERED_WEEKDAYS.map((weekday) => (
        <View key={weekday} style={styles.row}>
          <SkeletonBlock width={38} height={13} />
          <View style={styles.summary}>
            <SkeletonBlock width="50%" height={11} />
            <SkeletonBlock height={6} />
          </View>
          <SkeletonBlock width={50} height={30} radius={RADII.pill} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingVertical: SPACING.smallGap },
  summary: { flex: 1, gap: SPACING.smallGap },
});
