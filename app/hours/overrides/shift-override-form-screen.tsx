import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DateTimeField } from "@/components/ui/date-time-picker";
import { ListGroup } from "@/components/ui/list-group";
import { SectionLabel } from "@/components/ui/section-title";
import { SwitchRow } from "@/components/ui/switch";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import {
  useDeleteShiftOverrideMutation,
  useListShiftOverridesQuery,
  useSaveShiftOverrideMutation,
} from "@/lib/api/hours";
import { formatDate } from "@/lib/format/date";
import { formatDayShifts } from "@/lib/format/weekly-hours";
import { addDaysToDate, getWeekday, type LocalDate } from "@/shared/scheduling/local-date";
import { shiftOverrideSchema, type DayShift } from "@/shared/schemas/hours";
import { useWorkingTimeChange } from "../editor/use-working-time-change";
import { WorkingTimeEditor } from "../editor/working-time-editor";
import { DayShiftsEditor } from "../shifts/day-shifts-editor";
import { getWeekdayShifts, sortRanges, suggestDayShifts } from "../shifts/shift-editing";
import { useStaffTitle } from "../use-staff-title";
import { ColleagueHoursChips } from "./colleague-hours-chips";
import { ShiftOverrideNotice } from "./shift-override-notice";

export function ShiftOverrideFormScreen({ route }: ScreenProps<"ShiftOverrideForm">): ReactNode {
  const { staffId, weeklyShifts, shiftOverride } = route.params;
  const today = useToday(useMembership().business.timeZone);
  const initialDate = route.params.date ?? addDaysToDate(today, 1);
  const staffTitle = useStaffTitle(staffId, "hours") ?? "Change a day";
  const { currentData: savedOverrides } = useListShiftOverridesQuery(staffId);
  const [saveShiftOverride] = useSaveShiftOverrideMutation();
  const [deleteShiftOverride] = useDeleteShiftOverrideMutation();
  const change = useWorkingTimeChange();
  const [hasEditedShifts, setHasEditedShifts] = useState(false);

  const form = useForm({
    resolver: zodResolver(shiftOverrideSchema),
    defaultValues: shiftOverride ?? {
      date: initialDate,
      shifts: suggestDayShifts(weeklyShifts, getWeekday(initialDate)),
    },
  });
  const { control, formState } = form;
  const [date, shifts] = useWatch({ control, name: ["date", "shifts"] });
  const dayName = formatDate(date, "short");
  const usualShifts = getWeekdayShifts(weeklyShifts, getWeekday(date));
  const usualHoursLabel = usualShifts.length > 0 ? formatDayShifts(usualShifts) : "a day off";
  const hasSavedOverride = savedOverrides?.items.some((override) => override.date === date);

  function setShifts(newShifts: DayShift[]): void {
    setHasEditedShifts(true);
    form.setValue("shifts", newShifts, { shouldDirty: true });
  }

  function changeDate(newDate: LocalDate): void {
    form.setValue("date", newDate, { shouldDirty: true, shouldValidate: true });
    if (!hasEditedShifts) form.setValue("shifts", suggestDayShifts(weeklyShifts, getWeekday(newDate)));
  }

  const submit = createSubmitHandler(form, (values) =>
    change.submitChange({
      sendRequest: (acknowledgement) =>
        saveShiftOverride({ staffId, date: values.date, shifts: sortRanges(values.shifts), ...acknowledgement }),
      successMessage: `The hours for ${dayName} are saved.`,
    }),
  );

  function removeShiftOverride(): Promise<void> {
    return change.submitRemoval(
      { title: "Remove these hours?", message: `${dayName} goes back to ${usualHoursLabel}.`, confirmLabel: "Remove" },
      {
        sendRequest: (acknowledgement) => deleteShiftOverride({ staffId, date, ...acknowledgement }),
        successMessage: `${dayName} is back to ${usualHoursLabel}.`,
      },
    );
  }

  return (
    <WorkingTimeEditor
      title={shiftOverride ? dayName : staffTitle}
      change={change}
      conflictLabel="outside the new hours"
      isDirty={formState.isDirty}
      onSave={submit}
    >
      {!shiftOverride && (
        <Card>
          <DateTimeField
            mode="date"
            label="Date"
            hint={hasSavedOverride ? "This replaces the hours already set for this date." : "Only this date changes."}
            error={formState.errors.date?.message}
            value={date}
            onChange={changeDate}
          />
        </Card>
      )}
      <ListGroup>
        <SwitchRow
          icon="schedule"
          title="Working that day"
          subtitle={`Usually ${usualHoursLabel}`}
          isOn={shifts.length > 0}
          onChange={(isWorking) => setShifts(isWorking ? suggestDayShifts(weeklyShifts, getWeekday(date)) : [])}
        />
      </ListGroup>
      <ColleagueHoursChips staffId={staffId} weekday={getWeekday(date)} onSelect={setShifts} />
      {shifts.length > 0 && (
        <>
          <SectionLabel label="Hours" />
          <ShiftOverrideNotice staffId={staffId} date={date} />
          <DayShiftsEditor dayName={dayName} shifts={shifts} onChange={setShifts} />
        </>
      )}
      {shiftOverride && (
        <Button
          label="Go back to the usual hours"
          variant="dangerText"
          requiresNetwork
          isDisabled={change.isPending}
          onPress={removeShiftOverride}
        />
      )}
    </WorkingTimeEditor>
  );
}
