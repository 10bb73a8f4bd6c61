import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { PresetField } from "@/components/form/preset-field";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { formatDuration, formatOptionalDuration } from "@/shared/format/duration";
import { formatCount } from "@/shared/format/count";
import { SLOT_STEPS_MIN } from "@/shared/schemas/business";
import { describeNotice, describeSlotStep } from "./describe-booking-rules";
import type { BusinessForm } from "./use-edit-business-form";

export function BookingRulesFields({ form: { control } }: { form: BusinessForm }): ReactNode {
  const [slotStepMin, leadTimeMin, cancelCutoffMin] = useWatch({
    control,
    name: ["slotStepMin", "leadTimeMin", "cancelCutoffMin"],
  });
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
        hint={describeNotice("book", leadTimeMin)}
        presets={[0, 60, 120, 1440]}
        formatPreset={formatOptionalDuration}
        customUnit="minutes"
      />
      <Divider />
      <PresetField
        control={control}
        name="cancelCutoffMin"
        label="Notice to cancel or reschedule"
        hint={describeNotice("cancel", cancelCutoffMin)}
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
