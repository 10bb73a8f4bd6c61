import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroup } from "@/components/ui/list-group";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { RADII, SPACING } from "@/constants/theme";

export function TeamSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.label}>
        <SkeletonBlock width={110} height={12} />
      </View>
      <ListGroup>
        {[0, 1, 2].map((index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={48} height={48} radius={RADII.pill} />
            <View style={styles.lines}>
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="30%" height={11} />
              <SkeletonBlock height={6} />
              <SkeletonBlock width="55%" height={11} />
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 10, paddingBottom: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingVertical: SPACING.page },
  lines: { flex: 1, gap: SPACING.smallGap },
});
