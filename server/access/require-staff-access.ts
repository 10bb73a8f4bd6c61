import type { UserRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { ForbiddenError } from "@/server/http/errors";
import { getStaffMemberRow } from "@/server/staff/queries";
import { canManageStaffMember, requireMember, type Member } from "./membership";

/** Returns the membership of `user`, who must be the staff member `staffId` or the owner of their business. */
export async function requireStaffAccess(db: Database, user: UserRow, staffId: string): Promise<Member> {
  const staffMember = await getStaffMemberRow(db, staffId);
  const member = await requireMember(db, user, staffMember.businessId);
  if (!canManageStaffMember(member, staffId)) {
    throw new ForbiddenError(`staff member ${member.staffId} cannot manage staff member ${staffId}`);
  }
  return member;
}
