import { services, type UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { getFirstRow } from "@/server/db/get-first-row";
import { ValidationError } from "@/server/http/errors";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { MAX_SERVICE_COUNT, type CreateServiceInput, type Service } from "@/shared/schemas/service";
import { getService, listBusinessServices } from "./queries";
import { replaceServiceStaff } from "./replace-service-staff";

export function createService(
  context: ServerContext,
  user: UserRow,
  businessId: string,
  { staffIds, ...fields }: CreateServiceInput,
): Promise<Service> {
  return runScheduleTransaction(context, businessId, async (transaction) => {
    const { db, business } = transaction;
    await requireOwner(db, user, businessId);
    if ((await listBusinessServices(db, businessId)).length >= MAX_SERVICE_COUNT) {
      throw new ValidationError({ name: `A business can have at most ${MAX_SERVICE_COUNT} services` });
    }

    const { id } = getFirstRow(
      await db
        .insert(services)
        .values({ ...fields, businessId, currency: business.currency })
        .returning(),
    );
    await replaceServiceStaff(transaction, id, staffIds);
    return getService(db, id);
  });
}
