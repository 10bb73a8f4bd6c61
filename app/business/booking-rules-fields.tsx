import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { PresetField } from "@/components/form/preset-field";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { formatLocalTime, omitDayPeriod } from "@/lib/format/time";
import { formatDuration, formatOptionalDuration } from "@/shared/format/duration";
import { formatCount } from "@/shared/format/count";
import { fromMinuteOfDay, toMinuteOfDay } from "@/shared/scheduling/local-time";
import { SLOT_STEPS_MIN } from "@/shared/schemas/business";
import type { BusinessForm } from "./use-edit-business-form";

function describeSlotStep(slotStepMin: number): string {
  const times = [0, 1, 2].map((index) => fromMinuteOfDay(toMinuteOfDay("09:00") + index * slotStepMin));
  return `Clients see ${times.map((time) => omitDayPeriod(formatLocalTime(time))).join(", ")} and so on.`;
}

export function BookingRulesFields({ form: { control } }: { form: BusinessForm }): ReactNode {
  const slotStepMin = useWatch({ control, name: "slotStepMin" });
  return (
    <Card>
      <PresetField
        control={control}
        name="slotStepMin"
        label="Offer a start time every"
        hint={describeSlotStep(slotStepMin)}
        presets={SLOT_STEPS_MIN}
        formatPreset={formatDuration}
      />
      <Divider />
      <PresetField
        control={control}
        name="leadTimeMin"
        label="Notice to book"
        hint="Clients can’t book a time that starts sooner than this."
        presets={[0, 60, 120, 1440]}
        formatPreset={formatOptionalDuration}
        customUnit="minutes"
      />
      <Divider />
      <PresetField
        control={control}
        name="cancelCutoffMin"
        label="Notice to cancel or reschedule"
        hint="After that, clients have to contact you."
        presets={[0, 120, 1440, 2880]}
        formatPreset={formatOptionalDuration}
        customUnit="minutes"
      />
      <Divider />
      <PresetField
        control={control}
        name="maxAdvanceDays"
        label="How far ahead clients can book"
        presets={[30, 90, 365]}
        formatPreset={(dayCount) => (dayCount === 365 ? "1 year" : formatCount(dayCount, "day"))}
        customUnit="days"
      />
    </Card>
  );
}
