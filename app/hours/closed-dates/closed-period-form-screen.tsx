import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/stack";
import { createSubmitHandler } from "@/components/form/create-submit-handler";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useDeleteClosedPeriodMutation, useSaveClosedPeriodMutation } from "@/lib/api/closed-periods";
import { formatDateRange } from "@/lib/format/date-range";
import { addDaysToDate, buildDateRange, type DateRange } from "@/shared/scheduling/local-date";
import { saveClosedPeriodSchema } from "@/shared/schemas/closed-period";
import { DateRangeFields } from "../editor/date-range-fields";
import { DayShortcuts } from "../editor/day-shortcuts";
import { ReasonCard } from "../editor/reason-card";
import { useWorkingTimeChange } from "../editor/use-working-time-change";
import { WorkingTimeEditor } from "../editor/working-time-editor";

const REASON_PRESETS = ["Public holiday", "Annual leave"];

export function ClosedPeriodFormScreen({ route }: ScreenProps<"ClosedPeriodForm">): ReactNode {
  const { closedPeriod, date } = route.params;
  const savedRange = closedPeriod && { firstDate: closedPeriod.firstDate, lastDate: closedPeriod.lastDate };
  const { businessId, business } = useMembership();
  const today = useToday(business.timeZone);
  const [saveClosedPeriod] = useSaveClosedPeriodMutation();
  const [deleteClosedPeriod] = useDeleteClosedPeriodMutation();
  const change = useWorkingTimeChange();

  const form = useForm({
    resolver: zodResolver(saveClosedPeriodSchema),
    defaultValues: {
      ...(savedRange ?? buildDateRange(date ?? addDaysToDate(today, 1), 1)),
      reason: closedPeriod?.reason ?? "",
    },
  });
  const { control, formState } = form;
  const [firstDate, lastDate] = useWatch({ control, name: ["firstDate", "lastDate"] });

  function changeRange(range: DateRange): void {
    form.setValue("firstDate", range.firstDate, { shouldDirty: true });
    form.setValue("lastDate", range.lastDate, { shouldDirty: true, shouldValidate: true });
  }

  const submit = createSubmitHandler(form, (values) =>
    change.submitChange({
      sendRequest: (acknowledgement) =>
        saveClosedPeriod({ ...values, ...acknowledgement, businessId, replacedRange: savedRange }),
      successMessage: `You’re closed ${formatDateRange(values, today)}.`,
    }),
  );

  function reopenDates(range: DateRange): Promise<void> {
    const rangeLabel = formatDateRange(range, today);
    return change.submitRemoval(
      {
        title: `Reopen ${rangeLabel}?`,
        message: "Clients can book everyone’s usual hours again.",
        confirmLabel: "Reopen",
        cancelLabel: "Stay closed",
      },
      { sendRequest: () => deleteClosedPeriod({ ...range, businessId }), successMessage: `You’re open ${rangeLabel}.` },
    );
  }

  return (
    <WorkingTimeEditor
      title={closedPeriod ? "Edit closed days" : "Add closed days"}
      change={change}
      conflictLabel="on a closed day"
      isDirty={formState.isDirty}
      onSave={submit}
    >
      <Card>
        <DateRangeFields
          range={{ firstDate, lastDate }}
          error={formState.errors.lastDate?.message ?? formState.errors.firstDate?.message}
          onChange={changeRange}
        />
        <DayShortcuts range={{ firstDate, lastDate }} onChange={changeRange} />
      </Card>
      <ReasonCard control={control} name="reason" presets={REASON_PRESETS} />
      {savedRange && (
        <Button
          label="Reopen these days"
          variant="dangerText"
          requiresNetwork
          isDisabled={change.isPending}
          onPress={() => reopenDates(savedRange)}
        />
      )}
    </WorkingTimeEditor>
  );
}
