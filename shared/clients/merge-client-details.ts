import { parsePhoneNumberFromString } from "libphonenumber-js";
import type { ClientProfile } from "@/shared/schemas/client";

export type ClientDetails = Pick<ClientProfile, "userId" | "name" | "phone" | "email" | "note" | "blocked">;

const LABELLED_FIELDS = [
  ["name", "Other name"],
  ["phone", "Other phone"],
  ["email", "Other email"],
] as const;

function formatInternationalPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Records that are linked to different users belong to different people. */
export function canMergeClients(first: Pick<ClientDetails, "userId">, second: Pick<ClientDetails, "userId">): boolean {
  return first.userId === null || second.userId === null;
}

/**
 * Combines two records of one person. The phone and email of a record that is linked to a user take precedence, and
 * otherwise those of `client`. Each value that is replaced is appended to the note.
 */
export function mergeClientDetails(client: ClientDetails, duplicate: ClientDetails, name = client.name): ClientDetails {
  const [primary, secondary] = duplicate.userId ? [duplicate, client] : [client, duplicate];
  const contact = { name, phone: primary.phone ?? secondary.phone, email: primary.email ?? secondary.email };
  const replacedValueLines = LABELLED_FIELDS.flatMap(([field, label]) =>
    [client[field], duplicate[field]]
      .filter((value): value is string => value !== null && value !== contact[field])
      .map((value) => `${label}: ${field === "phone" ? formatInternationalPhone(value) : value}`),
  );
  const noteParts = new Set([client.note, duplicate.note, ...replacedValueLines]);
  return {
    ...contact,
    userId: primary.userId,
    note: [...noteParts].filter(Boolean).join("\n") || null,
    blocked: client.blocked || duplicate.blocked,
  };
}
