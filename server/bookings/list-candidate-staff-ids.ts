import { canManageStaffMember, type Member } from "@/server/access/membership";
import type { Database } from "@/server/db/database";
import { ForbiddenError, NotFoundError } from "@/server/http/errors";
import type { ServiceOffer } from "@/server/services/queries";
import { getStaffMemberRow } from "@/server/staff/queries";

/**
 * Resolves `staffSelection`, an id or `any`, to the staff members that the caller may book. A client (no `member`)
 * chooses among the service's bookable staff. The team can also choose someone who does not usually offer it.
 */
export async function listCandidateStaffIds(
  db: Database,
  service: ServiceOffer["service"],
  staffSelection: string,
  member: Member | undefined,
): Promise<string[]> {
  if (staffSelection === "any") return member?.role === "staff" ? [member.staffId] : service.staffIds;

  if (!service.staffIds.includes(staffSelection)) {
    const { businessId } = await getStaffMemberRow(db, staffSelection);
    if (businessId !== service.businessId) throw new NotFoundError("staff member", staffSelection);
    if (!member) return [];
  }
  if (member && !canManageStaffMember(member, staffSelection)) {
    throw new ForbiddenError(`staff member ${member.staffId} cannot book for staff member ${staffSelection}`);
  }
  return [staffSelection];
}
