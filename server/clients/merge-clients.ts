import { eq } from "drizzle-orm";
import { bookings, clients, type ClientRow, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { NotFoundError, ValidationError } from "@/server/http/errors";
import { replacePendingReminders } from "@/server/reminders/replace-reminders";
import { canMergeClients, mergeClientDetails } from "@/shared/clients/merge-client-details";
import type { ClientProfile, MergeClientsInput } from "@/shared/schemas/client";
import { MAX_NOTE_LENGTH } from "@/shared/schemas/common";
import { requireOwnerAccess, runClientTransaction } from "./client-access";
import { loadClientProfile } from "./get-client-profile";
import { getClientRow, updateClientRow } from "./queries";

function validateDuplicate(client: ClientRow, duplicate: ClientRow): void {
  if (duplicate.businessId !== client.businessId) throw new NotFoundError("client", duplicate.id);
  if (duplicate.id === client.id) throw new ValidationError({ duplicateId: "Choose a different client." });
  if (!canMergeClients(client, duplicate)) {
    throw new ValidationError({ duplicateId: "These clients have separate Dayleaf accounts and can’t be merged." });
  }
}

/**
 * Moves everything from the client `duplicateId` to the client `clientId` and deletes the duplicate. The bookings
 * still belong to the same person, so no booking event is recorded and nobody is notified.
 */
export function mergeClients(
  context: ServerContext,
  user: UserRow,
  clientId: string,
  { duplicateId, name }: MergeClientsInput,
): Promise<ClientProfile> {
  return runClientTransaction(context, user, clientId, async (transaction, access) => {
    const { db, now } = transaction;
    const { client, member } = access;
    requireOwnerAccess(access);
    const duplicate = await getClientRow(db, duplicateId);
    validateDuplicate(client, duplicate);
    const details = mergeClientDetails(client, duplicate, name);
    if (details.note && details.note.length > MAX_NOTE_LENGTH) {
      throw new ValidationError({ note: "Together their notes are too long. Shorten one, then merge again." });
    }

    await db.update(bookings).set({ clientId }).where(eq(bookings.clientId, duplicateId));
    // The duplicate is deleted first, because `userId` is unique within a business.
    await db.delete(clients).where(eq(clients.id, duplicateId));
    const mergedClient = await updateClientRow(db, client, {
      ...details,
      noShowCount: client.noShowCount + duplicate.noShowCount,
      createdAt: duplicate.createdAt < client.createdAt ? duplicate.createdAt : client.createdAt,
    });
    await replacePendingReminders(transaction, clientId);
    return loadClientProfile(db, { member, now }, mergedClient);
  });
}
