import { eq } from "drizzle-orm";
import { serviceAssignments } from "@/drizzle/schema";
import { ValidationError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { listStaffMemberRows } from "@/server/staff/queries";

export async function replaceServiceStaff(
  { db, business }: ScheduleTransaction,
  serviceId: string,
  staffIds: string[],
): Promise<void> {
  const teamIds = new Set((await listStaffMemberRows(db, business.id)).map(({ id }) => id));
  if (!staffIds.every((staffId) => teamIds.has(staffId))) {
    throw new ValidationError({ staffIds: "Choose only people who are on your team" });
  }
  await db.delete(serviceAssignments).where(eq(serviceAssignments.serviceId, serviceId));
  if (staffIds.length > 0)
    await db.insert(serviceAssignments).values(staffIds.map((staffId) => ({ serviceId, staffId })));
}
