import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { formatDuration } from "@/shared/format/duration";
import type { TimeRange } from "@/shared/schemas/hours";
import { DateTimeButton, EndTimeButton } from "../editor/date-time-button";
import { changeRangeStart, getDurationMin } from "./shift-editing";

interface TimeRangeRowProps {
  label: string;
  range: TimeRange;
  onChange: (range: TimeRange) => void;
  /** Omitted if the range cannot be removed. */
  onRemove?: () => void;
}

/** The start and end of one shift or break. */
export function TimeRangeRow({ label, range, onChange, onRemove }: TimeRangeRowProps): ReactNode {
  const durationMin = getDurationMin(range);
  return (
    <Field label={durationMin > 0 ? `${label} · ${formatDuration(durationMin)}` : label}>
      <View style={styles.row}>
        <DateTimeButton
          mode="time"
          label={`${label} starts`}
          value={range.start}
          onChange={(start) => onChange(changeRangeStart(range, start))}
          style={styles.time}
        />
        <Text color="textSecondary" aria-hidden>
          –
        </Text>
        <EndTimeButton
          label={`${label} ends`}
          value={range.end}
          isInvalid={durationMin <= 0}
          onChange={(end) => onChange({ start: range.start, end })}
          style={styles.time}
        />
        {onRemove && (
          <IconButton
            icon="delete-outline"
            label={`Remove ${label.toLowerCase()}`}
            variant="plain"
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  time: { flex: 1 },
  removeButton: { marginLeft: -4, marginRight: -10 },
});
