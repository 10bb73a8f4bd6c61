import type { UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import type { Service } from "@/shared/schemas/service";
import { listBusinessServices } from "./queries";

export async function listServices({ db }: ServerContext, user: UserRow, businessId: string): Promise<Service[]> {
  await requireMember(db, user, businessId);
  return listBusinessServices(db, businessId);
}
