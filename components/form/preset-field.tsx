import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { ChipGrid } from "@/components/ui/chip-grid";
import { Field } from "@/components/ui/field";
import { Input } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import type { FormFieldProps } from "./form-field-props";

interface PresetFieldProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  presets: readonly number[];
  formatPreset: (value: number) => string;
  /** Adds an "Other" chip that reveals a number input in this unit. */
  customUnit?: "minutes" | "days" | "weeks" | "visits";
}

/** A whole number chosen from chips. */
export function PresetField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  presets,
  formatPreset,
  customUnit,
}: PresetFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [customText, setCustomText] = useState(presets.includes(value) ? null : String(value));
  const isCustom = customText !== null;

  function selectPreset(preset: number): void {
    setCustomText(null);
    onChange(preset);
  }

  function changeCustomText(text: string): void {
    setCustomText(text);
    onChange(text.trim() === "" ? NaN : Number(text));
  }

  const presetChips = presets.map((preset) => ({
    label: formatPreset(preset),
    accessibilityLabel: `${label}: ${formatPreset(preset)}`,
    isSelected: !isCustom && preset === value,
    onPress: () => selectPreset(preset),
  }));
  const customChip = {
    label: "Other",
    accessibilityLabel: `${label}: Other`,
    isSelected: isCustom,
    onPress: () => changeCustomText(customText ?? ""),
  };

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGrid chips={customUnit ? [...presetChips, customChip] : presetChips} />
      {isCustom && customUnit && (
        <Input
          ref={ref}
          label={`${label} in ${customUnit}`}
          inputMode="numeric"
          autoFocus={customText === ""}
          value={customText}
          onChangeText={changeCustomText}
          isInvalid={fieldState.invalid}
          trailing={<Text color="textSecondary">{customUnit}</Text>}
        />
      )}
    </Field>
  );
}
