import { formatPhone } from "@/lib/format/phone";
import { formatDateTime } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import type { Business } from "@/shared/schemas/business";
import type { DueText } from "@/shared/schemas/due-text";

/**
 * The date is absolute, because the client may read the text a day later. The fixed wording is ASCII: one character
 * outside the GSM alphabet, such as a curly apostrophe, cuts an SMS segment from 160 characters to 70.
 */
export function buildReminderText(text: DueText, business: Business): string {
  const start = formatDateTime(text.startAt, business.timeZone);
  return [
    `Hi ${getShortName(text.clientName)}, a reminder from ${business.name}:`,
    `${text.serviceName} with ${getShortName(text.staffName)} on ${start}.`,
    `Can't make it? Call ${formatPhone(business.phone, business.country)}.`,
  ].join(" ");
}
