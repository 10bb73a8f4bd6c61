import { eq } from "drizzle-orm";
import { services, type UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { Service, UpdateServiceInput } from "@/shared/schemas/service";
import { getService } from "./queries";
import { replaceServiceStaff } from "./replace-service-staff";

export async function updateService(
  context: ServerContext,
  user: UserRow,
  serviceId: string,
  input: UpdateServiceInput,
): Promise<Service> {
  const { businessId } = await getService(context.db, serviceId);
  return runScheduleTransaction(context, businessId, async (transaction) => {
    const { db } = transaction;
    await requireOwner(db, user, businessId);

    const { staffIds, ...fields } = { ...(await getService(db, serviceId)), ...input };
    await db.update(services).set(fields).where(eq(services.id, serviceId));
    await replaceServiceStaff(transaction, serviceId, staffIds);
    return getService(db, serviceId);
  });
}
