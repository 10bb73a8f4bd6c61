import type { UserRow } from "@/drizzle/schema";
import { canManageStaffMember, requireMember } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import type { StaffMember } from "@/shared/schemas/staff";
import { listStaffMemberRows } from "./queries";
import { serializeStaffMember } from "./serialize-staff-member";

/** Only the owner receives the contact details of other people. */
export async function listStaffMembers(
  { db }: ServerContext,
  user: UserRow,
  businessId: string,
): Promise<StaffMember[]> {
  const member = await requireMember(db, user, businessId);
  const rows = await listStaffMemberRows(db, businessId);
  return rows.map((row) =>
    serializeStaffMember(canManageStaffMember(member, row.id) ? row : { ...row, email: null, phone: null }),
  );
}
