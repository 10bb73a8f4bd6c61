import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { PresetField } from "@/components/form/preset-field";
import { ChipGrid } from "@/components/ui/chip-grid";
import { Field } from "@/components/ui/field";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatDate } from "@/lib/format/date";
import { toggleItem } from "@/lib/forms/array-edits";
import { formatCount } from "@/shared/format/count";
import { getWeekRange } from "@/shared/scheduling/calendar-period";
import { getWeekday, listDates, type LocalDate } from "@/shared/scheduling/local-date";
import type { NewBookingValues } from "./new-booking-schema";

export function RecurrenceFields({ startDate }: { startDate: LocalDate }): ReactNode {
  const { control } = useFormContext<NewBookingValues>();
  const { value: extraWeekdays, onChange } = useController({ control, name: "recurrence.extraWeekdays" }).field;

  function toggleWeekday(weekday: number): void {
    if (weekday === getWeekday(startDate)) return;
    onChange(toggleItem(extraWeekdays, weekday));
  }

  return (
    <>
      <PresetField
        control={control}
        name="recurrence.intervalWeeks"
        label="Every"
        presets={[1, 2, 3, 4, 6]}
        formatPreset={(weekCount) => (weekCount === 1 ? "Week" : formatCount(weekCount, "week"))}
        customUnit="weeks"
      />
      <Field label="On" hint={`The first visit is on a ${formatDate(startDate, "weekday")}, so that day stays on.`}>
        <ChipGrid
          chips={listDates(getWeekRange(startDate, DEVICE_LOCALE.firstWeekday)).map((date) => ({
            role: "checkbox",
            label: formatDate(date, "shortWeekday"),
            accessibilityLabel: formatDate(date, "weekday"),
            isSelected: date === startDate || extraWeekdays.includes(getWeekday(date)),
            onPress: () => toggleWeekday(getWeekday(date)),
          }))}
        />
      </Field>
      <PresetField
        control={control}
        name="recurrence.visitCount"
        label="Ends after"
        presets={[4, 6, 8, 10, 12]}
        formatPreset={(visitCount) => formatCount(visitCount, "visit")}
        customUnit="visits"
      />
    </>
  );
}
