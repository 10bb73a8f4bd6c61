import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ChipGrid } from "@/components/ui/chip-grid";
import { Field } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import { getShortWeekdayName, getWeekdayName, ORDERED_WEEKDAYS } from "@/lib/format/weekly-hours";
import { toggleItem } from "@/lib/forms/array-edits";
import { formatCount } from "@/shared/format/count";
import { findShiftError } from "@/shared/scheduling/shift-validation";
import type { Shift } from "@/shared/schemas/hours";
import { DayShiftsEditor } from "../shifts/day-shifts-editor";
import { getWeekdayShifts, replaceWeekdayShifts } from "../shifts/shift-editing";

interface WeekdaySheetProps {
  isOpen: boolean;
  weekday: number;
  weeklyShifts: Shift[];
  /** Called for each edit, so dismissing the sheet loses nothing. */
  onChange: (weeklyShifts: Shift[]) => void;
  onClose: () => void;
}

export function WeekdaySheet({ isOpen, weekday, weeklyShifts, onChange, onClose }: WeekdaySheetProps): ReactNode {
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const dayName = getWeekdayName(weekday);
  const shifts = getWeekdayShifts(weeklyShifts, weekday);

  function handleClose(): void {
    setTargetWeekdays([]);
    onClose();
  }

  function handleDone(): void {
    if (targetWeekdays.length > 0) onChange(replaceWeekdayShifts(weeklyShifts, targetWeekdays, shifts));
    handleClose();
  }

  return (
    <Sheet title={dayName} isOpen={isOpen} onClose={handleClose} isContentDraggable={false}>
      <DayShiftsEditor
        dayName={dayName}
        shifts={shifts}
        onChange={(dayShifts) => onChange(replaceWeekdayShifts(weeklyShifts, [weekday], dayShifts))}
      />
      <Field label="Copy these hours to">
        <ChipGrid
          chips={ORDERED_WEEKDAYS.filter((target) => target !== weekday).map((target) => ({
            role: "checkbox",
            label: getShortWeekdayName(target),
            accessibilityLabel: `Copy to ${getWeekdayName(target)}`,
            isSelected: targetWeekdays.includes(target),
            onPress: () => setTargetWeekdays(toggleItem(targetWeekdays, target)),
          }))}
        />
      </Field>
      <Button
        label={targetWeekdays.length > 0 ? `Copy to ${formatCount(targetWeekdays.length, "day")}` : "Done"}
        isDisabled={findShiftError(shifts) !== null}
        onPress={handleDone}
      />
    </Sheet>
  );
}
