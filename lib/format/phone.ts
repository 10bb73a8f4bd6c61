import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Formats an E.164 number nationally if it belongs to `country`, and internationally otherwise. */
export function formatPhone(phone: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === country ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
