import { StackActions, useNavigation } from "@react-navigation/native";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useConfirm } from "@/hooks/use-confirm";
import { isApiError } from "@/lib/api/api-error";
import { useListReassignableBookingsQuery } from "@/lib/api/reassignment";
import { useRemoveStaffMemberMutation } from "@/lib/api/staff";
import { getShortName } from "@/shared/format/name";
import type { StaffMember } from "@/shared/schemas/staff";

interface StaffRemoval {
  isPending: boolean;
  /** Asks, removes the person and returns to Team. If they have upcoming bookings, it opens those instead. */
  startRemoval: () => Promise<void>;
}

export function useStaffRemoval({ id: staffId, name }: StaffMember): StaffRemoval {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { currentData: upcomingBookings } = useListReassignableBookingsQuery(staffId);
  const [removeStaffMember, { isLoading }] = useRemoveStaffMemberMutation();

  function openReassignment(): void {
    navigation.navigate("ReassignBookings", { staffId, isRemoving: true });
  }

  async function startRemoval(): Promise<void> {
    if (upcomingBookings?.totalCount) return openReassignment();
    const shouldRemove = await confirm({
      title: `Remove ${name}?`,
      message:
        "They lose access at once and clients can’t book them. Past bookings keep their name. This can’t be undone.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!shouldRemove) return;

    const { error } = await removeStaffMember(staffId);
    if (isApiError(error, "has_future_bookings")) return openReassignment();
    if (error) return showErrorToast(error);
    navigation.dispatch(StackActions.popTo("Team"));
    showToast({ message: `${getShortName(name)} is no longer on your team.` });
  }

  return { isPending: isLoading, startRemoval };
}
