import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";

export const INVALID_PHONE_MESSAGE = "Enter a full phone number, with its area code";

/** Returns `text` in E.164 format, or null if it is no phone number. `country` applies to a national number. */
export function parsePhone(text: string, country: string | undefined): string | null {
  // Numbers copied from a contacts app carry invisible bidirectional formatting characters.
  const visibleText = text.replace(/\p{Cf}/gu, "");
  const defaultCountry = country !== undefined && isSupportedCountry(country) ? country : undefined;
  // A number is often written with the international prefix 00, also where `country` dials another prefix.
  const candidates = [visibleText, visibleText.replace(/^00/, "+")];
  const phoneNumbers = candidates.map((candidate) => parsePhoneNumberFromString(candidate, defaultCountry));
  return phoneNumbers.find((phoneNumber) => phoneNumber?.isPossible())?.number ?? null;
}
