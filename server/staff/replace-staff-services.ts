import { eq } from "drizzle-orm";
import { serviceAssignments } from "@/drizzle/schema";
import { ValidationError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { listBusinessServices } from "@/server/services/queries";

export async function replaceStaffServices(
  { db, business }: ScheduleTransaction,
  staffId: string,
  serviceIds: string[],
): Promise<void> {
  const knownServiceIds = new Set((await listBusinessServices(db, business.id)).map(({ id }) => id));
  if (!serviceIds.every((serviceId) => knownServiceIds.has(serviceId))) {
    throw new ValidationError({ serviceIds: "Choose only services that your business offers" });
  }
  await db.delete(serviceAssignments).where(eq(serviceAssignments.staffId, staffId));
  if (serviceIds.length === 0) return;
  await db.insert(serviceAssignments).values(serviceIds.map((serviceId) => ({ serviceId, staffId })));
}
