import { and, eq, isNull } from "drizzle-orm";
import { clients, type ClientRow, type UserRow } from "@/drizzle/schema";
import { replacePendingReminders } from "@/server/reminders/replace-reminders";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { normalizeSearchText } from "@/shared/input/search-text";
import { updateClientRow } from "./queries";

/**
 * Links `user` to an unlinked client record if exactly one has their verified email and their name.
 * The name is required because family members often share an email address.
 * `contactName` is used if the account has no name yet.
 */
export async function linkMatchingClient(
  transaction: ScheduleTransaction,
  user: UserRow,
  contactName = "",
): Promise<ClientRow | undefined> {
  const { db, business } = transaction;
  const [match, secondMatch] = await db
    .select()
    .from(clients)
    .where(
      and(
        eq(clients.businessId, business.id),
        eq(clients.email, user.email),
        eq(clients.searchName, normalizeSearchText(user.name || contactName)),
        isNull(clients.userId),
      ),
    );
  if (!match || secondMatch) return undefined;

  const client = await updateClientRow(db, match, { userId: user.id });
  await replacePendingReminders(transaction, client.id);
  return client;
}
