import { eq } from "drizzle-orm";
import { clients, type ClientRow, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { NotFoundError } from "@/server/http/errors";
import type { ClientProfile } from "@/shared/schemas/client";
import { requireClientAccess } from "./client-access";
import { selectSpentMinor, selectUpcomingBookingCount, selectVisitCount, type ClientScope } from "./client-figures";
import { listVisibleClients } from "./list-visible-clients";

/** Returns `client` with figures that count only the bookings that the member may see. */
export async function loadClientProfile(db: Database, scope: ClientScope, client: ClientRow): Promise<ClientProfile> {
  const isClient = eq(clients.id, client.id);
  const [visibleClient] = await listVisibleClients(db, scope, { condition: isClient, limit: 1 });
  const [totals] = await db
    .select({
      visitCount: selectVisitCount(scope),
      spentMinor: selectSpentMinor(scope),
      upcomingBookingCount: selectUpcomingBookingCount(scope),
    })
    .from(clients)
    .where(isClient);
  if (!visibleClient || !totals) throw new NotFoundError("client", client.id);
  return { ...visibleClient, ...totals, note: client.note, createdAt: client.createdAt.toISOString() };
}

export async function getClientProfile(
  { db, clock }: ServerContext,
  user: UserRow,
  clientId: string,
): Promise<ClientProfile> {
  const { client, member } = await requireClientAccess(db, user, clientId);
  return loadClientProfile(db, { member, now: clock.getNow() }, client);
}
