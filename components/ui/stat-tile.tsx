import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACING } from "@/constants/theme";
import { Card } from "./card";
import { Text } from "./text";

/** Below this window width, three tiles in a row need a smaller label to keep it on one line. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={[styles.tile, isNarrow && styles.narrowTile]}>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant={isNarrow ? "caption" : "secondary"} color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: SPACING.gap, paddingRight: 4 },
  narrowTile: { paddingLeft: 9, paddingRight: 2 },
});
