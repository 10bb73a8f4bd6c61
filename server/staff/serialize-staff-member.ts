import type { StaffMemberRow } from "@/drizzle/schema";
import type { PublicStaffMember, StaffMember } from "@/shared/schemas/staff";

export function serializePublicStaffMember({ id, name, title, colour, photoId }: StaffMemberRow): PublicStaffMember {
  return { id, name, title, colour, photoId };
}

export function serializeStaffMember(staffMember: StaffMemberRow): StaffMember {
  const { businessId, userId, email, phone, role, inviteStatus, bookable } = staffMember;
  return { ...serializePublicStaffMember(staffMember), businessId, userId, email, phone, role, inviteStatus, bookable };
}
