import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field";
import { SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { formatDayShifts } from "@/lib/format/weekly-hours";
import { removeItem, replaceItem } from "@/lib/forms/array-edits";
import { findShiftError } from "@/shared/scheduling/shift-validation";
import type { DayShift } from "@/shared/schemas/hours";
import { suggestBreak, suggestShift } from "./shift-editing";
import { applyShiftPreset, SHIFT_PRESETS } from "./shift-presets";
import { TimeRangeRow } from "./time-range-row";

interface ShiftCardProps {
  label: string;
  shift: DayShift;
  onChange: (shift: DayShift) => void;
  onRemove?: () => void;
}

function ShiftCard({ label, shift, onChange, onRemove }: ShiftCardProps): ReactNode {
  const styles = useStyles();
  const { breaks } = shift;
  const nextBreak = suggestBreak(shift);
  return (
    <Card>
      <TimeRangeRow
        label={label}
        range={shift}
        onChange={(range) => onChange({ ...range, breaks })}
        onRemove={onRemove}
      />
      {breaks.map((breakRange, index) => (
        <View key={index} style={styles.break}>
          <TimeRangeRow
            label={breaks.length > 1 ? `Break ${index + 1}` : "Break"}
            range={breakRange}
            onChange={(range) => onChange({ ...shift, breaks: replaceItem(breaks, index, range) })}
            onRemove={() => onChange({ ...shift, breaks: removeItem(breaks, index) })}
          />
        </View>
      ))}
      {nextBreak && (
        <Button
          label="Add break"
          accessibilityLabel={`Add break to ${label.toLowerCase()}`}
          icon="free-breakfast"
          variant="text"
          size="inline"
          onPress={() => onChange({ ...shift, breaks: [...breaks, nextBreak] })}
          style={styles.addBreakButton}
        />
      )}
    </Card>
  );
}

interface DayShiftsEditorProps {
  /** Names the day in the error message. */
  dayName: string;
  shifts: DayShift[];
  onChange: (shifts: DayShift[]) => void;
}

/** Edits the shifts and breaks of one working day. Its parent spaces the parts and has the page margin. */
export function DayShiftsEditor({ dayName, shifts, onChange }: DayShiftsEditorProps): ReactNode {
  const shiftError = findShiftError(shifts);
  const nextShift = suggestShift(shifts);
  const hasSeveralShifts = shifts.length > 1;
  return (
    <>
      <ChipScroller>
        {SHIFT_PRESETS.map((preset) => {
          const presetShifts = applyShiftPreset(shifts, preset);
          const label = formatDayShifts(presetShifts);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={label === formatDayShifts(shifts)}
              onPress={() => onChange(presetShifts)}
            />
          );
        })}
      </ChipScroller>
      {shifts.map((shift, index) => (
        <ShiftCard
          key={index}
          label={hasSeveralShifts ? `Shift ${index + 1}` : "Shift"}
          shift={shift}
          onChange={(newShift) => onChange(replaceItem(shifts, index, newShift))}
          onRemove={hasSeveralShifts ? () => onChange(removeItem(shifts, index)) : undefined}
        />
      ))}
      <FieldError message={shiftError ? `${dayName}: ${shiftError}` : undefined} />
      {nextShift && (
        <Button
          label="Add shift"
          icon="add"
          variant="secondary"
          size="compact"
          onPress={() => onChange([...shifts, nextShift])}
        />
      )}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  break: { paddingLeft: SPACING.gap, borderLeftWidth: 3, borderColor: colors.neutralFill },
  addBreakButton: { alignSelf: "flex-start", marginVertical: -SPACING.smallGap },
}));
