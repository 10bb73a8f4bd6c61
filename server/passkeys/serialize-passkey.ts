import type { PasskeyRow } from "@/drizzle/schema";
import type { Passkey } from "@/shared/schemas/passkey";

export function serializePasskey({ id, name, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return { id, name, createdAt: createdAt.toISOString(), lastUsedAt: lastUsedAt?.toISOString() ?? null };
}
