import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import type { StaffMember } from "@/shared/schemas/staff";
import { useStaffRemoval } from "../use-staff-removal";

export function NoBookingsState({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      shape="calendar"
      icon="check"
      title={title}
      message="There’s nothing to reassign or cancel."
      action={{ label: "Done", variant: "secondary", onPress: navigation.goBack }}
    />
  );
}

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
