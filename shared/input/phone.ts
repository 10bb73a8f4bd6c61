import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";

export const INVALID_PHONE_MESSAGE = "Enter a full phone number, with its area code";

/** Returns `text` in E.164 format, or null if it is no phone number. `country` applies to a national number. */
export function parsePhone(text: string, country: string | undefined): string | null {
  // Numbers copied from a contacts app carry invisible bidirectional formatting characters.
  const visibleText = text.replace(/\p{Cf}/gu, "");
  const defaultCountry = country !== undefined && isSupportedCountry(country) ? country : undefined;
  const phoneNumber = parsePhoneNumberFromString(visibleText, defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
