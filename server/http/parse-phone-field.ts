import { INVALID_PHONE_MESSAGE, parsePhone } from "@/shared/input/phone";
import { ValidationError } from "./errors";

/** Converts `text` to E.164, or throws a `ValidationError` for `fieldPath`. */
export function parsePhoneField(fieldPath: string, text: string, country: string | undefined): string {
  const phone = parsePhone(text, country);
  if (!phone) throw new ValidationError({ [fieldPath]: INVALID_PHONE_MESSAGE });
  return phone;
}

/** As `parsePhoneField`, but null (clear the number) and undefined (keep it) pass through. */
export function parseOptionalPhoneField(
  fieldPath: string,
  text: string | null | undefined,
  country: string | undefined,
): string | null | undefined {
  return typeof text === "string" ? parsePhoneField(fieldPath, text, country) : text;
}
