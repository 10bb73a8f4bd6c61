import { parsePhone } from "@/shared/input/phone";
import { normalizeSearchText } from "@/shared/input/search-text";
import type { Contact } from "@/shared/schemas/booking-input";
import type { UpdateUserInput, User } from "@/shared/schemas/user";

/**
 * Returns what the next booking should be filled in with: a new phone number, and a name with corrected capitals or
 * accents. Any other name can be that of another person, such as the user's child. Returns null if nothing changed.
 */
export function getProfileChanges(user: User, contact: Contact, country: string): UpdateUserInput | null {
  const phone = parsePhone(contact.phone ?? "", country);
  const isNewPhone = Boolean(phone) && phone !== user.phone;
  const isCorrectedName =
    contact.name !== user.name && normalizeSearchText(contact.name) === normalizeSearchText(user.name);
  if (!isNewPhone && !isCorrectedName) return null;
  return { name: isCorrectedName ? contact.name : undefined, phone: isNewPhone ? phone : undefined };
}
