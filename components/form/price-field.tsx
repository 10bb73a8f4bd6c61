import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Text } from "@/components/ui/text";
import { getCurrencySymbol } from "@/lib/format/price";
import { TextField, type TextFieldProps } from "./text-field";

/** Holds the price as text. The form's schema parses it with `buildPriceTextSchema`. */
export function PriceField<Values extends FieldValues, Output>({
  currency,
  ...props
}: TextFieldProps<Values, Output> & { currency: string }): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      leading={<Text color="textSecondary">{getCurrencySymbol(currency)}</Text>}
      {...props}
    />
  );
}
