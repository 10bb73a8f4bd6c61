import { useState, type ReactNode } from "react";
import { StaffAvatar } from "@/components/staff-avatar";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { getShortName } from "@/shared/format/name";
import type { PublicStaffMember } from "@/shared/schemas/staff";

interface StaffChipsProps {
  staffMembers: PublicStaffMember[];
  /** A staff member's id, or `any`. */
  staffId: string;
  onChange: (staffId: string) => void;
}

/** Returns the short name, or the full name if a colleague has the same short name. */
function getDistinctName({ name }: PublicStaffMember, staffMembers: PublicStaffMember[]): string {
  const shortName = getShortName(name);
  const isShared = staffMembers.filter((other) => getShortName(other.name) === shortName).length > 1;
  return isShared ? name : shortName;
}

export function StaffChips({ staffMembers, staffId, onChange }: StaffChipsProps): ReactNode {
  // A preselected person comes first, so that their chip is in view.
  const [initialStaffId] = useState(staffId);
  const orderedStaffMembers = [
    ...staffMembers.filter(({ id }) => id === initialStaffId),
    ...staffMembers.filter(({ id }) => id !== initialStaffId),
  ];
  return (
    <ChipScroller>
      <Chip label="Any available" icon="groups" isSelected={staffId === "any"} onPress={() => onChange("any")} />
      {orderedStaffMembers.map((staffMember) => (
        <Chip
          key={staffMember.id}
          label={getDistinctName(staffMember, staffMembers)}
          accessibilityLabel={staffMember.name}
          leading={<StaffAvatar staffMember={staffMember} size={30} />}
          isSelected={staffMember.id === staffId}
          onPress={() => onChange(staffMember.id)}
        />
      ))}
    </ChipScroller>
  );
}
