import { and, desc, eq } from "drizzle-orm";
import { passkeys, type PasskeyRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { NotFoundError } from "@/server/http/errors";

export function listPasskeyRows(db: Database, userId: string): Promise<PasskeyRow[]> {
  return db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(desc(passkeys.createdAt), passkeys.name);
}

export async function deletePasskey(db: Database, userId: string, passkeyId: string): Promise<void> {
  const { rowCount } = await db.delete(passkeys).where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)));
  if (rowCount === 0) throw new NotFoundError("passkey", passkeyId);
}
