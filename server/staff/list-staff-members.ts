import type { UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import type { StaffMember } from "@/shared/schemas/staff";
import { listStaffMemberRows } from "./queries";
import { serializeStaffMember } from "./serialize-staff-member";

export async function listStaffMembers(
  { db }: ServerContext,
  user: UserRow,
  businessId: string,
): Promise<StaffMember[]> {
  await requireMember(db, user, businessId);
  return (await listStaffMemberRows(db, businessId)).map(serializeStaffMember);
}
