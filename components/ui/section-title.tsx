import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "@/constants/theme";
import { Button, type ButtonProps } from "./button";
import { Text } from "./text";

type SectionAction = Pick<ButtonProps, "label" | "onPress" | "accessibilityLabel" | "requiresNetwork">;

/** The heading of a part of a screen, with an optional text button. */
export function SectionTitle({ title, action }: { title: string; action?: SectionAction }): ReactNode {
  return (
    <View style={styles.titleRow}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" size="inline" {...action} />}
    </View>
  );
}

/** The small capitalized label above a group, with an optional text button. */
export function SectionLabel({ label, action }: { label: string; action?: SectionAction }): ReactNode {
  return (
    <View style={[styles.labelRow, action && styles.labelRowWithAction]}>
      <Text variant="captionStrong" color="textSecondary" role="heading" style={styles.label}>
        {label}
      </Text>
      {action && <Button variant="text" size="inline" {...action} />}
    </View>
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
  labelRow: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, marginTop: SPACING.smallGap },
  // The button's touch target extends into the gaps above and below the row.
  labelRowWithAction: { marginTop: -6, marginBottom: -SPACING.gap },
  label: { flex: 1, letterSpacing: 0.5, textTransform: "uppercase" },
});
