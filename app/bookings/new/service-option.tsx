import { addMinutes } from "date-fns/addMinutes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { formatPrice } from "@/lib/format/price";
import { formatTime } from "@/lib/format/time";
import { formatDuration } from "@/shared/format/duration";
import type { Service } from "@/shared/schemas/service";
import type { SlotConflict } from "../describe-slot-conflict";

interface ServiceOptionProps {
  service: Service;
  startAt: string;
  /** True if selecting the service moves the start to a time at which it fits. */
  isStartProposed: boolean;
  conflict: SlotConflict | null;
  isSelected: boolean;
  onPress: () => void;
}

/** A service that does not fit stays selectable, since the user can then shorten it or choose another time. */
export function ServiceOption({
  service,
  startAt,
  isStartProposed,
  conflict,
  isSelected,
  onPress,
}: ServiceOptionProps): ReactNode {
  const { timeZone } = useMembership().business;
  const blockingConflict = isStartProposed ? null : conflict;
  const isTaken = blockingConflict?.code === "slot_taken";
  const isDimmed = isTaken && !isSelected;
  const textColor = isDimmed ? "textSecondary" : "text";
  const conflictColor = isTaken ? "danger" : "warning";
  const unselectedIcon = isTaken ? "block" : "radio-button-unchecked";

  const endTime = formatTime(addMinutes(startAt, service.durationMin).getTime(), timeZone);
  const endLabel = isStartProposed && conflict ? "needs a later start" : `ends ${endTime}`;
  const durationLabel = `${formatDuration(service.durationMin)} · ${endLabel}`;
  const priceLabel = formatPrice(service.priceMinor, service.currency);

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      label={[service.name, durationLabel, blockingConflict?.reason, priceLabel].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.row}
    >
      <Icon
        name={isSelected ? "check-circle" : unselectedIcon}
        size={24}
        color={isSelected ? "primary" : "inputBorder"}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={textColor}>
          {service.name}
        </Text>
        {!isDimmed && (
          <Text variant="secondary" color="textSecondary">
            {durationLabel}
          </Text>
        )}
        {blockingConflict && (
          <Text variant="secondary" color={isDimmed ? "textSecondary" : conflictColor}>
            {blockingConflict.reason}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong" color={textColor}>
        {priceLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingVertical: 11 },
  text: { flex: 1, gap: 1 },
});
