import type { ReactNode } from "react";
import { StaffAvatar } from "@/components/staff-avatar";
import { Badge } from "@/components/ui/badge";
import { PROFILE_AVATAR_SIZE, ProfileHeading } from "@/components/ui/profile-heading";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffStatus } from "../staff-status";
import { STAFF_STATUS_BADGES } from "../staff-status-badges";
import { StaffPhotoButton } from "./staff-photo-button";

export function ProfileSummary({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const status = getStaffStatus(staffMember);
  const badge = STAFF_STATUS_BADGES[status];
  const avatar =
    status === "accountDeleted" ? (
      <StaffAvatar staffMember={staffMember} size={PROFILE_AVATAR_SIZE} />
    ) : (
      <StaffPhotoButton staffMember={staffMember} />
    );
  return (
    <ProfileHeading avatar={avatar} name={staffMember.name} detail={staffMember.title}>
      {badge && <Badge {...badge} />}
    </ProfileHeading>
  );
}
