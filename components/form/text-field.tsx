import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Field } from "@/components/ui/field";
import { Input, type InputProps } from "@/components/ui/input";
import type { FormFieldProps } from "./form-field-props";

export type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  InputProps & {
    /** Rewrites the text as the user types. */
    formatText?: (text: string) => string;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  formatText,
  ...input
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...input}
        ref={ref}
        value={value ?? ""}
        onChangeText={(text) => onChange(formatText?.(text) ?? text)}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}
