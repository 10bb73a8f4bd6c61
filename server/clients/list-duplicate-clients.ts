import { eq, or } from "drizzle-orm";
import { clients, type UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { parsePhone } from "@/shared/input/phone";
import { normalizeSearchText } from "@/shared/input/search-text";
import type { Client, DuplicateClientQuery } from "@/shared/schemas/client";
import { listVisibleClients } from "./list-visible-clients";

const MAX_DUPLICATE_COUNT = 5;

/** Lists the clients that have the same name, phone number or email address. */
export async function listDuplicateClients(
  { db, clock }: ServerContext,
  user: UserRow,
  businessId: string,
  query: DuplicateClientQuery,
): Promise<Client[]> {
  const member = await requireMember(db, user, businessId);
  const phone = parsePhone(query.phone, member.business.country);
  const condition = or(
    query.name ? eq(clients.searchName, normalizeSearchText(query.name)) : undefined,
    query.email ? eq(clients.email, query.email.toLowerCase()) : undefined,
    phone ? eq(clients.phone, phone) : undefined,
  );
  if (!condition) return [];
  return listVisibleClients(db, { member, now: clock.getNow() }, { condition, limit: MAX_DUPLICATE_COUNT });
}
