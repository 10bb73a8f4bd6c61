import { formatPhone } from "@/lib/format/phone";
import type { ClientProfile } from "@/shared/schemas/client";
import { classifySearchText } from "./classify-search-text";

type ClientFormValues = Record<"name" | "phone" | "email" | "note", string>;

const EMPTY_VALUES: ClientFormValues = { name: "", phone: "", email: "", note: "" };

/** Starts a new client from a search without results. The search field does not capitalize, so a name is capitalized. */
export function buildNewClientValues(searchText = ""): ClientFormValues {
  const fieldName = classifySearchText(searchText);
  if (fieldName !== "name") return { ...EMPTY_VALUES, [fieldName]: searchText };
  return { ...EMPTY_VALUES, name: searchText.replace(/(^|\s)\S/g, (wordStart) => wordStart.toUpperCase()) };
}

export function buildExistingClientValues(
  { name, phone, email, note }: ClientProfile,
  country: string,
): ClientFormValues {
  return { name, phone: phone ? formatPhone(phone, country) : "", email: email ?? "", note: note ?? "" };
}
