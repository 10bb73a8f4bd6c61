import type { ReactNode } from "react";
import { View } from "react-native";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-add-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { FLOATING_SHADOW, RADII, SPACING } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import { defineStyles } from "@/hooks/use-theme";

interface NoBookingsCardProps {
  /** Ends the title: `today`, `on Tuesday` or `this week`. */
  periodLabel: string;
  isClosed: boolean;
}

/** Floats over an empty grid and lets touches through, so that every slot stays bookable. */
export function NoBookingsCard({ periodLabel, isClosed }: NoBookingsCardProps): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const nextAction = isOnline ? "Tap a time to add one." : "Reconnect to add one.";
  return (
    <View accessible style={styles.card}>
      <IconTile icon={isClosed ? "event-busy" : "event-available"} tone={isClosed ? "neutral" : "primary"} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{`${isClosed ? "Closed" : "No bookings"} ${periodLabel}`}</Text>
        <Text variant="secondary" color="textSecondary">
          {isClosed ? "Clients can’t book." : nextAction}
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
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
}));
