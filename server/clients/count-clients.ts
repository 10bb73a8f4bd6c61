import { eq } from "drizzle-orm";
import { clients, type UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import type { ClientCount } from "@/shared/schemas/client";

export async function countClients({ db }: ServerContext, user: UserRow, businessId: string): Promise<ClientCount> {
  await requireMember(db, user, businessId);
  return { clientCount: await db.$count(clients, eq(clients.businessId, businessId)) };
}
