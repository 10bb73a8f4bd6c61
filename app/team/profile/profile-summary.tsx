import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { ProfileHeading } from "@/components/ui/profile-heading";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffStatus } from "../staff-status";
import { STAFF_STATUS_BADGES } from "../staff-status-badges";
import { StaffPhotoButton } from "./staff-photo-button";

export function ProfileSummary({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const badge = STAFF_STATUS_BADGES[getStaffStatus(staffMember)];
  return (
    <ProfileHeading
      avatar={<StaffPhotoButton staffMember={staffMember} />}
      name={staffMember.name}
      detail={staffMember.title}
    >
      {badge && <Badge {...badge} />}
    </ProfileHeading>
  );
}
