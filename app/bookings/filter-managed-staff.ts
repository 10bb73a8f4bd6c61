import type { StaffMember } from "@/shared/schemas/staff";
import type { Membership } from "@/shared/schemas/user";

/** The owner books for everyone. A staff member books only for themself. */
export function filterManagedStaff(staffMembers: StaffMember[], { role, staffId }: Membership): StaffMember[] {
  return role === "owner" ? staffMembers : staffMembers.filter(({ id }) => id === staffId);
}
