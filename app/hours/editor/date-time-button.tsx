import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { DateTimePicker } from "@/components/ui/date-time-picker";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import type { PickerProps } from "@/lib/device/date-time-picker";
import { formatDate } from "@/lib/format/date";
import { formatLocalTime } from "@/lib/format/time";

interface DateTimeButtonProps extends PickerProps {
  /** The title of the picker, and the name that a screen reader announces before the value. */
  label: string;
  /** Defaults to the formatted `value`. */
  valueLabel?: string;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A `DateTimeField` without a visible label or an icon, so that two fit side by side on a small phone. */
export function DateTimeButton({ label, valueLabel, isInvalid, style, ...picker }: DateTimeButtonProps): ReactNode {
  const styles = useStyles();
  const text =
    valueLabel ?? (picker.mode === "date" ? formatDate(picker.value, "short") : formatLocalTime(picker.value));
  return (
    <DateTimePicker title={label} {...picker}>
      {(openPicker) => (
        <Touchable
          label={`${label}, ${text}`}
          onPress={openPicker}
          style={[styles.button, isInvalid && styles.invalid, style]}
        >
          <Text align="center" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
            {text}
          </Text>
        </Touchable>
      )}
    </DateTimePicker>
  );
}

/** Picks the end of a range. A picker has no 24:00, so its midnight stands for the end of the day. */
export function EndTimeButton({ value, onChange, ...props }: Omit<DateTimeButtonProps, "mode">): ReactNode {
  const isEndOfDay = value === "24:00";
  return (
    <DateTimeButton
      {...props}
      mode="time"
      value={isEndOfDay ? "00:00" : value}
      valueLabel={isEndOfDay ? "Midnight" : undefined}
      onChange={(time) => onChange(time === "00:00" ? "24:00" : time)}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    justifyContent: "center",
    minHeight: SIZES.input,
    paddingHorizontal: 4,
    paddingVertical: SPACING.smallGap,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  value: { fontSize: 16 },
}));
