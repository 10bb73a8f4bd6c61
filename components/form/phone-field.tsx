import { formatIncompletePhoneNumber, isSupportedCountry, parseIncompletePhoneNumber } from "libphonenumber-js";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { formatWithMask } from "react-native-mask-input";
import { TextField, type TextFieldProps } from "./text-field";

/**
 * Builds the mask from the typed digits, so it never cuts off a number. A mask adds no punctuation after the last
 * digit, so backspace always deletes a digit.
 */
function maskPhone(text: string, country: string): string {
  const digits = parseIncompletePhoneNumber(text);
  const template = formatIncompletePhoneNumber(digits, isSupportedCountry(country) ? country : undefined);
  const mask = [...template].map((character) => (/[\d+]/.test(character) ? /[\d+]/ : character));
  return formatWithMask({ text: digits, mask }).masked;
}

export function PhoneField<Values extends FieldValues, Output>({
  country,
  ...props
}: TextFieldProps<Values, Output> & { country: string }): ReactNode {
  return <TextField inputMode="tel" formatText={(text) => maskPhone(text, country)} {...props} />;
}
