import { zodResolver } from "@hookform/resolvers/zod";
import { millisecondsInHour } from "date-fns/constants";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { Button } from "@/components/ui/button";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useCreateTimeOffMutation, useDeleteTimeOffMutation, useUpdateTimeOffMutation } from "@/lib/api/time-off";
import { serializeInterval } from "@/shared/scheduling/interval";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { getDayInterval } from "@/shared/scheduling/time-zone";
import type { InstantRange } from "@/shared/schemas/common";
import { saveTimeOffSchema } from "@/shared/schemas/time-off";
import { ReasonCard } from "../editor/reason-card";
import { useWorkingTimeChange } from "../editor/use-working-time-change";
import { WorkingTimeEditor } from "../editor/working-time-editor";
import { useStaffTitle } from "../use-staff-title";
import { TimeOffPeriodCard } from "./time-off-period-card";
import { REASON_PRESETS } from "./time-off-reasons";

const DELETE_CONFIRMATION = {
  title: "Delete this time off?",
  message: "Clients can book the working hours in it again.",
  confirmLabel: "Delete",
};

/** Returns one hour from `startAt`, or else the whole of `today`. */
function buildInitialRange(startAt: string | undefined, today: LocalDate, timeZone: string): InstantRange {
  if (!startAt) return serializeInterval(getDayInterval(today, timeZone));
  const startMs = Date.parse(startAt);
  return serializeInterval({ startMs, endMs: startMs + millisecondsInHour });
}

export function TimeOffFormScreen({ route }: ScreenProps<"TimeOffForm">): ReactNode {
  const { staffId, timeOff } = route.params;
  const { timeZone } = useMembership().business;
  const today = useToday(timeZone);
  const title = useStaffTitle(staffId, "time off") ?? "Time off";
  const [createTimeOff] = useCreateTimeOffMutation();
  const [updateTimeOff] = useUpdateTimeOffMutation();
  const [deleteTimeOff] = useDeleteTimeOffMutation();
  const change = useWorkingTimeChange();

  const form = useForm({
    resolver: zodResolver(saveTimeOffSchema),
    defaultValues: {
      ...(timeOff ?? buildInitialRange(route.params.startAt, today, timeZone)),
      reason: timeOff?.reason ?? "",
    },
  });
  const { control, formState } = form;
  const [startAt, endAt] = useWatch({ control, name: ["startAt", "endAt"] });

  function changeRange(range: InstantRange): void {
    form.setValue("startAt", range.startAt, { shouldDirty: true });
    form.setValue("endAt", range.endAt, { shouldDirty: true, shouldValidate: true });
  }

  const submit = createSubmitHandler(form, (values) =>
    change.submitChange({
      sendRequest: (acknowledgement) =>
        timeOff
          ? updateTimeOff({ ...values, ...acknowledgement, timeOffId: timeOff.id })
          : createTimeOff({ ...values, ...acknowledgement, staffId }),
      successMessage: "The time off is saved.",
    }),
  );

  function removeTimeOff(timeOffId: string): Promise<void> {
    return change.submitRemoval(DELETE_CONFIRMATION, {
      sendRequest: () => deleteTimeOff(timeOffId),
      successMessage: "The time off is deleted.",
    });
  }

  return (
    <WorkingTimeEditor
      title={title}
      change={change}
      conflictLabel="in this time off"
      isDirty={formState.isDirty}
      onSave={submit}
    >
      <TimeOffPeriodCard
        range={{ startAt, endAt }}
        timeZone={timeZone}
        error={formState.errors.endAt?.message ?? formState.errors.startAt?.message}
        onChange={changeRange}
      />
      <ReasonCard control={control} name="reason" presets={REASON_PRESETS} />
      {timeOff && (
        <Button
          label="Delete time off"
          variant="dangerText"
          requiresNetwork
          isDisabled={change.isPending}
          onPress={() => removeTimeOff(timeOff.id)}
        />
      )}
    </WorkingTimeEditor>
  );
}
