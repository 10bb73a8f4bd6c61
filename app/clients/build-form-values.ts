import { formatPhone } from "@/lib/format/phone";
import { isPhoneSearchText } from "@/shared/input/search-text";
import type { ClientProfile } from "@/shared/schemas/client";

export type ClientFormValues = Record<"name" | "phone" | "email" | "note", string>;

const EMPTY_VALUES: ClientFormValues = { name: "", phone: "", email: "", note: "" };

/** Starts a new client from a search without results. The search field does not capitalize, so a name is capitalized. */
export function buildNewClientValues(searchText = ""): ClientFormValues {
  if (isPhoneSearchText(searchText)) return { ...EMPTY_VALUES, phone: searchText };
  if (searchText.includes("@")) return { ...EMPTY_VALUES, email: searchText };
  return { ...EMPTY_VALUES, name: searchText.replace(/(^|\s)\S/g, (wordStart) => wordStart.toUpperCase()) };
}

export function buildClientValues({ name, phone, email, note }: ClientProfile, country: string): ClientFormValues {
  return { name, phone: phone ? formatPhone(phone, country) : "", email: email ?? "", note: note ?? "" };
}
