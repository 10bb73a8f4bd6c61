import type { UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import type { BusinessDetail } from "@/shared/schemas/business";
import { getLockedFields } from "./get-locked-fields";
import { serializeBusiness } from "./serialize-business";

export async function getBusiness(context: ServerContext, user: UserRow, businessId: string): Promise<BusinessDetail> {
  const { business } = await requireMember(context.db, user, businessId);
  const lockedFields = await getLockedFields(context.db, businessId, context.clock.getNow());
  return { ...serializeBusiness(business, context.config.publicUrl), ...lockedFields };
}
