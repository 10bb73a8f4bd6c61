import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { MonthGrid } from "@/components/ui/month-grid";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import type { DateTimePickerAdapter, PickerProps } from "@/lib/device/date-time-picker";
import { formatLocalTime } from "@/lib/format/time";

const HOURS = Array.from({ length: 24 }, (_, index) => String((index + 7) % 24).padStart(2, "0"));
const MINUTES = Array.from({ length: 12 }, (_, index) => String(index * 5).padStart(2, "0"));

/** Tests press the radios `Hour 09` and `Minute 30`, or a date such as `Tuesday, March 9`. */
function FakePicker({ mode, value, onChange }: PickerProps): ReactNode {
  if (mode === "date") return <MonthGrid selectedDate={value} onSelect={onChange} />;
  const [selectedHour, selectedMinute] = value.split(":");
  return (
    <View style={styles.picker}>
      <Text variant="display" align="center">
        {formatLocalTime(value)}
      </Text>
      <Field label="Hour">
        <ChipScroller>
          {HOURS.map((hour) => (
            <Chip
              key={hour}
              label={hour}
              accessibilityLabel={`Hour ${hour}`}
              isSelected={hour === selectedHour}
              onPress={() => onChange(`${hour}:${selectedMinute}`)}
            />
          ))}
        </ChipScroller>
      </Field>
      <Field label="Minute">
        <ChipScroller>
          {MINUTES.map((minute) => (
            <Chip
              key={minute}
              label={minute}
              accessibilityLabel={`Minute ${minute}`}
              isSelected={minute === selectedMinute}
              onPress={() => onChange(`${selectedHour}:${minute}`)}
            />
          ))}
        </ChipScroller>
      </Field>
    </View>
  );
}

export const fakeDateTimePicker: DateTimePickerAdapter = { presentation: "inline", InlinePicker: FakePicker };

const styles = StyleSheet.create({ picker: { alignSelf: "stretch", gap: SPACING.gap } });
