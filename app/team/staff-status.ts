import type { StaffMember } from "@/shared/schemas/staff";

export type StaffStatus = "owner" | "joined" | "invited" | "declined" | "notInvited" | "accountDeleted";

export function getStaffStatus(
  staffMember: Pick<StaffMember, "role" | "userId" | "email" | "inviteStatus">,
): StaffStatus {
  if (staffMember.role === "owner") return "owner";
  if (staffMember.userId) return "joined";
  if (staffMember.inviteStatus === "accepted") return "accountDeleted";
  if (!staffMember.email) return "notInvited";
  return staffMember.inviteStatus === "declined" ? "declined" : "invited";
}
