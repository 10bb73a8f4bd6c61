import { users, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { getFirstRow } from "@/server/db/get-first-row";

/** The caller must have verified `email`. */
export async function findOrCreateUser(
  { db, clock }: Pick<ServerContext, "db" | "clock">,
  email: string,
): Promise<UserRow> {
  return getFirstRow(
    await db
      .insert(users)
      .values({ email, createdAt: clock.getNow() })
      // The update changes nothing. Unlike `do nothing`, it returns the existing row.
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}
