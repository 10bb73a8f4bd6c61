import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import type { StaffMember } from "@/shared/schemas/staff";
import { useStaffRemoval } from "../use-staff-removal";

export function ReadyToRemoveState({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const { isPending, startRemoval } = useStaffRemoval(staffMember);
  return (
    <EmptyState
      shape="calendar"
      icon="check"
      title="No bookings left"
      message={`You can now remove ${staffMember.name} from your team.`}
      action={{ label: "Finish removing", variant: "danger", requiresNetwork: true, isPending, onPress: startRemoval }}
    />
  );
}
