import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADII, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = defineStyles((colors) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.card,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
