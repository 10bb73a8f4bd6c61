import type { UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { parseOptionalPhoneField } from "@/server/http/parse-phone-field";
import { replacePendingReminders } from "@/server/reminders/replace-reminders";
import type { ClientProfile, UpdateClientInput } from "@/shared/schemas/client";
import { requireOwnerAccess, runClientTransaction } from "./client-access";
import { loadClientProfile } from "./get-client-profile";
import { updateClientRow } from "./queries";

export function updateClient(
  context: ServerContext,
  user: UserRow,
  clientId: string,
  input: UpdateClientInput,
): Promise<ClientProfile> {
  return runClientTransaction(context, user, clientId, async (transaction, access) => {
    const { db, business, now } = transaction;
    const { client: before, member } = access;
    if (input.blocked !== undefined) requireOwnerAccess(access);

    const phone = parseOptionalPhoneField("phone", input.phone, business.country);
    const after = await updateClientRow(db, before, { ...input, phone });
    const hasNewContactData = after.phone !== before.phone || after.email !== before.email;
    if (hasNewContactData) await replacePendingReminders(transaction, clientId);
    return loadClientProfile(db, { member, now }, after);
  });
}
