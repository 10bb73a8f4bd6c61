import { minutesInHour } from "date-fns/constants";
import { useState, type ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { ChipGrid } from "@/components/ui/chip-grid";
import { Text } from "@/components/ui/text";
import { toggleItem } from "@/lib/forms/array-edits";
import { formatDuration, formatLongDuration } from "@/shared/format/duration";
import { MAX_REMINDER_OFFSET_COUNT } from "@/shared/schemas/reminder";
import { summarizeOffsets } from "./reminder-summaries";

const PRESET_OFFSETS_MIN = [10080, 4320, 2880, 1440, 240, 120, 60, 30, 15];

/** Returns the distinct values in descending order, as the API stores them. */
function normalizeOffsets(offsetsMin: number[]): number[] {
  return [...new Set(offsetsMin)].sort((first, second) => second - first);
}

interface OffsetPickerProps {
  offsetsMin: number[];
  onChange: (offsetsMin: number[]) => void;
}

export function OffsetPicker({ offsetsMin, onChange }: OffsetPickerProps): ReactNode {
  // A stored offset that is not a preset keeps its chip after it is deselected.
  const [optionsMin] = useState(() => normalizeOffsets([...PRESET_OFFSETS_MIN, ...offsetsMin]));
  const isAtLimit = offsetsMin.length >= MAX_REMINDER_OFFSET_COUNT;

  return (
    <Card>
      <Text variant="bodyStrong" aria-live="polite">
        {summarizeOffsets(offsetsMin)}
      </Text>
      <ChipGrid
        chips={optionsMin.map((offsetMin) => ({
          role: "checkbox",
          label: offsetMin < minutesInHour ? formatDuration(offsetMin) : formatLongDuration(offsetMin),
          accessibilityLabel: summarizeOffsets([offsetMin]),
          isSelected: offsetsMin.includes(offsetMin),
          isDisabled: isAtLimit && !offsetsMin.includes(offsetMin),
          onPress: () => onChange(normalizeOffsets(toggleItem(offsetsMin, offsetMin))),
        }))}
      />
      <Text variant="secondary" color="textSecondary">
        {`Choose up to ${MAX_REMINDER_OFFSET_COUNT}. They also apply to appointments that are already booked.`}
      </Text>
    </Card>
  );
}
