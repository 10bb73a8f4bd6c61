import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { FormFieldProps } from "@/components/form/form-field-props";
import { TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";

interface ReasonCardProps<Values extends FieldValues, Output> extends Pick<
  FormFieldProps<Values, Output>,
  "control" | "name"
> {
  /** Common reasons, each entered with one tap. */
  presets: string[];
}

export function ReasonCard<Values extends FieldValues, Output>({
  control,
  name,
  presets,
}: ReasonCardProps<Values, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Card>
      <TextField control={control} name={name} label="Reason (optional)" hint="Clients never see this." />
      <ChipGroup>
        {presets.map((preset) => (
          <Chip key={preset} label={preset} isSelected={preset === value} onPress={() => onChange(preset)} />
        ))}
      </ChipGroup>
    </Card>
  );
}
