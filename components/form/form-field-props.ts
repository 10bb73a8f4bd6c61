import type { Control, FieldPath, FieldValues } from "react-hook-form";

/** Connects a field to a react-hook-form form whose schema parses `Values` into `Output`. */
export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
