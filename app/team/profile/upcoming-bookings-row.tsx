import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useListReassignableBookingsQuery } from "@/lib/api/reassignment";
import { summarizeUpcomingBookings } from "../team-summaries";
import { useIsSolo } from "../use-is-solo";

/** Warns about bookings outside hours, as after a sick day is added, and opens those first. */
export function UpcomingBookingsRow({ staffId }: { staffId: string }): ReactNode {
  const navigation = useNavigation();
  const isSolo = useIsSolo();
  const { currentData: bookings } = useListReassignableBookingsQuery(staffId);
  const outsideHoursCount = bookings?.items.filter(({ isOutsideHours }) => isOutsideHours).length ?? 0;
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
