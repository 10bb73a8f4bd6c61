import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { Card } from "./card";
import { Text } from "./text";

export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 0, padding: SPACING.gap, paddingRight: 4 } });
