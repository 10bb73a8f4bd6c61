import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ComponentType, type ReactNode } from "react";
import { Platform } from "react-native";
import type { Theme } from "@/constants/theme";
import { DEVICE_LOCALE } from "./device-locale";

export interface PickerProps {
  mode: "date" | "time";
  /** A `LocalDate`, or a `LocalTime` before 24:00, according to `mode`. */
  value: string;
  onChange: (value: string) => void;
}

type InlinePickerProps = PickerProps & { theme: Theme };

/** Android shows its pickers as dialogs. On iOS the app shows the picker in a sheet. */
export type DateTimePickerAdapter =
  | { presentation: "dialog"; openDialog: (props: PickerProps) => void }
  | { presentation: "inline"; InlinePicker: ComponentType<InlinePickerProps> };

/** Runs the picker in UTC, so that neither the phone's zone nor a clock change can shift the wall-clock value. */
function toNativeProps({ mode, value, onChange }: PickerProps): {
  mode: PickerProps["mode"];
  value: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, date: Date) => void;
} {
  return {
    mode,
    value: new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    timeZoneName: "UTC",
    onValueChange: (_event, date) =>
      onChange(mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16)),
  };
}

function IosPicker({ theme, ...props }: InlinePickerProps): ReactNode {
  const nativeProps = toNativeProps(props);
  // A wheel with 5-minute steps cannot show an initial 10:22. The step stays fixed while the wheel is open.
  const [minuteInterval] = useState<1 | 5>(nativeProps.value.getUTCMinutes() % 5 === 0 ? 5 : 1);
  return (
    <DateTimePicker
      {...nativeProps}
      display={props.mode === "date" ? "inline" : "spinner"}
      minuteInterval={minuteInterval}
      themeVariant={theme.name}
      accentColor={theme.colors.primary}
    />
  );
}

function openAndroidDialog(props: PickerProps): void {
  DateTimePickerAndroid.open({ ...toNativeProps(props), is24Hour: DEVICE_LOCALE.is24HourClock });
}

export const nativeDateTimePicker: DateTimePickerAdapter =
  Platform.OS === "android"
    ? { presentation: "dialog", openDialog: openAndroidDialog }
    : { presentation: "inline", InlinePicker: IosPicker };
