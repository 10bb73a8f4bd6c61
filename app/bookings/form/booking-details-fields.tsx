import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { PresetField } from "@/components/form/preset-field";
import { PriceField } from "@/components/form/price-field";
import { TextField } from "@/components/form/text-field";
import { formatDuration } from "@/shared/format/duration";
import type { BookingFormValues } from "./booking-form-schema";

const DURATION_PRESETS_MIN = [15, 30, 45, 60, 90];

interface BookingDetailsFieldsProps {
  /** Is offered beside the presets. Null hides the duration, which only a confirmed booking can change. */
  initialDurationMin: number | null;
  currency: string;
  /** Shown directly under the price, where the keyboard does not cover it. */
  priceOptions?: ReactNode;
}

export function BookingDetailsFields({
  initialDurationMin,
  currency,
  priceOptions,
}: BookingDetailsFieldsProps): ReactNode {
  const { control } = useFormContext<BookingFormValues>();
  return (
    <>
      {initialDurationMin !== null && (
        <PresetField
          control={control}
          name="durationMin"
          label="Duration"
          presets={[...new Set([...DURATION_PRESETS_MIN, initialDurationMin])].sort((first, second) => first - second)}
          formatPreset={formatDuration}
          customUnit="minutes"
        />
      )}
      <PriceField control={control} name="priceMinor" label="Price" currency={currency} />
      {priceOptions}
      <TextField
        control={control}
        name="staffNote"
        label="Private note (optional)"
        hint="Clients never see this."
        multiline
      />
    </>
  );
}
