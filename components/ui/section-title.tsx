import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "@/constants/theme";
import { Button, type ButtonProps } from "./button";
import { Text } from "./text";

interface SectionTitleProps {
  title: string;
  action?: Pick<ButtonProps, "label" | "onPress" | "accessibilityLabel" | "requiresNetwork">;
}

/** The heading of a part of a screen, with an optional text button. */
export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <View style={styles.titleRow}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" size="inline" {...action} />}
    </View>
  );
}

/** The small capitalized label above a group. */
export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="captionStrong" color="textSecondary" role="heading" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: SIZES.touchTarget,
    marginTop: -4,
    marginBottom: -SPACING.smallGap,
  },
  title: { flex: 1 },
  label: { marginTop: SPACING.smallGap, letterSpacing: 0.5, textTransform: "uppercase" },
});
