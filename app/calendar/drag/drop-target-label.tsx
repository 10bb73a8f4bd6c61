import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { FLOATING_SHADOW, RADII, SPACING, TONES } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { formatDate } from "@/lib/format/date";
import { formatTimeRange } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import { describeConflict } from "./describe-conflict";
import type { DropTarget } from "./resolve-drop-target";

/** States the target of a drag above the grid, because the finger covers the booking itself. */
export function DropTargetLabel({ target, timeZone }: { target: DropTarget; timeZone: string }): ReactNode {
  const { colors } = useTheme();
  const conflict = describeConflict(target);
  const time = `${formatDate(target.date, "shortWeekday")} ${formatTimeRange(target.startAt, target.endAt, timeZone)}`;
  return (
    <View
      accessible
      role="status"
      style={[styles.label, { backgroundColor: colors[conflict ? TONES[conflict.tone].foreground : "text"] }]}
    >
      <Text variant="label" color="background" align="center">
        {time} · {conflict?.label ?? getShortName(target.staffMember.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    bottom: "100%",
    marginBottom: 6,
    alignSelf: "center",
    maxWidth: "94%",
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.smallGap,
    borderRadius: RADII.hero,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
});
