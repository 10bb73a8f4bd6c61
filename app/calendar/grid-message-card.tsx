import type { ReactNode } from "react";
import { View } from "react-native";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-add-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { FLOATING_SHADOW, RADII, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import type { GridMessage } from "./describe-grid";

/** Floats over the grid and lets touches through, so that every slot stays bookable. */
export function GridMessageCard({ icon, tone, title, subtitle }: GridMessage): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    position: "absolute",
    bottom: FLOATING_BUTTON_CLEARANCE,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    maxWidth: "90%",
    padding: SPACING.gap,
    paddingRight: SPACING.page,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
}));
