import { sql, type Placeholder, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "@/server/db/database";

export const CHANGE_CHANNEL = "dayleaf_changes";

/** `bookings` covers bookings with their clients, reminders and inbox items. `business` covers anything in one. */
const businessScopeSchema = z.enum(["bookings", "business"]);

export const changeSchema = z.discriminatedUnion("scope", [
  z.object({ scope: businessScopeSchema, businessId: z.string() }),
  z.object({ scope: z.literal("inbox"), userId: z.string() }),
  // Reloads the user's subscriptions. Required when they join, save or remove a business, or a session of theirs ends.
  z.object({ scope: z.literal("subscription"), userId: z.string() }),
]);

export type BusinessScope = z.infer<typeof businessScopeSchema>;
export type Change = z.infer<typeof changeSchema>;

export function serializeChange(change: Change): string {
  return JSON.stringify(change);
}

/** PostgreSQL delivers `payload` to every server process when the transaction commits, and drops it on rollback. */
export function buildNotifyCall(payload: string | Placeholder): SQL {
  return sql`pg_notify(${CHANGE_CHANNEL}, ${payload})`;
}

/** Announces a write outside `runScheduleTransaction`, which announces its own. */
export async function publishChange(db: Database, change: Change): Promise<void> {
  await db.execute(sql`select ${buildNotifyCall(serializeChange(change))}`);
}
