import { isPhoneSearchText } from "@/shared/input/search-text";

/** Returns the field of a new client that `searchText` fills. */
export function classifySearchText(searchText: string): "name" | "phone" | "email" {
  if (searchText.includes("@")) return "email";
  return isPhoneSearchText(searchText) ? "phone" : "name";
}
