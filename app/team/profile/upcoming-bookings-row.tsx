import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useListReassignableBookingsQuery } from "@/lib/api/reassignment";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffStatus } from "../staff-status";
import { summarizeUpcomingBookings } from "../team-summaries";
import { useIsSolo } from "../use-is-solo";

/** Warns about bookings outside hours, as after a sick day is added, and opens those first. */
export function UpcomingBookingsRow({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const staffId = staffMember.id;
  const navigation = useNavigation();
  const isSolo = useIsSolo();
  const { currentData: bookings } = useListReassignableBookingsQuery(staffId);
  const outsideHoursBookings = bookings?.items.filter(({ isOutsideHours }) => isOutsideHours) ?? [];
  // After an account deletion every booking needs a new staff member, whatever its hours.
  const outsideHoursCount = getStaffStatus(staffMember) === "accountDeleted" ? 0 : outsideHoursBookings.length;
  const scope = outsideHoursCount > 0 ? "outsideHours" : "all";
  return (
    <ListRow
      icon="swap-horiz"
      tone={outsideHoursCount > 0 ? "warning" : "primary"}
      title={isSolo ? "Your bookings" : "Reassign bookings"}
      subtitle={bookings ? summarizeUpcomingBookings(bookings.totalCount, outsideHoursCount) : "Change several at once"}
      onPress={() => navigation.navigate("ReassignBookings", { staffId, scope })}
    />
  );
}
