import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { RADII, SPACING } from "@/constants/theme";
import { FOREST_GRADIENT } from "@/shared/brand";

/** The one emphasized card of a screen. Its content uses the `onForest` colors. */
export function ForestCard({ style, ...props }: ViewProps): ReactNode {
  return (
    <LinearGradient
      colors={FOREST_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gap, padding: 16, borderRadius: RADII.hero } });
