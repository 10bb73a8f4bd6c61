import { and, eq, sql } from "drizzle-orm";
import { clients, type ClientRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { getFirstRow } from "@/server/db/get-first-row";
import { NotFoundError } from "@/server/http/errors";
import { normalizeSearchText } from "@/shared/input/search-text";

type ClientValues = Omit<typeof clients.$inferInsert, "searchName">;

/** True for a client who has an email address, on the record or through an account. */
export const clientHasEmail = sql<boolean>`(${clients.email} is not null or ${clients.userId} is not null)`;

const getUserClientQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(clients)
    .where(and(eq(clients.userId, sql.placeholder("userId")), eq(clients.businessId, sql.placeholder("businessId"))))
    .prepare("user_client"),
);

export async function findUserClient(db: Database, userId: string, businessId: string): Promise<ClientRow | undefined> {
  const [client] = await getUserClientQuery(db).execute({ userId, businessId });
  return client;
}

export async function getClientRow(db: Database, clientId: string): Promise<ClientRow> {
  const [client] = await db.select().from(clients).where(eq(clients.id, clientId));
  if (!client) throw new NotFoundError("client", clientId);
  return client;
}

export async function insertClientRow(db: Database, values: ClientValues): Promise<ClientRow> {
  const searchName = normalizeSearchText(values.name);
  return getFirstRow(
    await db
      .insert(clients)
      .values({ ...values, searchName })
      .returning(),
  );
}

export async function updateClientRow(
  db: Database,
  client: ClientRow,
  changes: Partial<ClientValues>,
): Promise<ClientRow> {
  const searchName = normalizeSearchText(changes.name ?? client.name);
  return getFirstRow(
    await db
      .update(clients)
      .set({ ...changes, searchName })
      .where(eq(clients.id, client.id))
      .returning(),
  );
}
