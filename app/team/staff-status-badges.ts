import type { BadgeProps } from "@/components/ui/badge";
import type { StaffStatus } from "./staff-status";

export const STAFF_STATUS_BADGES: Record<StaffStatus, BadgeProps | undefined> = {
  owner: { label: "Owner", tone: "primary" },
  joined: undefined,
  invited: { label: "Invite sent", tone: "warning" },
  declined: { label: "Invite declined", tone: "danger" },
  notInvited: { label: "Not invited", tone: "neutral" },
  accountDeleted: { label: "Account deleted", tone: "danger" },
};
