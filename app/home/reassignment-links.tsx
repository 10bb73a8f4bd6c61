import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useMembership } from "@/hooks/use-account";
import { useCachedStaff } from "@/hooks/use-calendar-cache";
import { getShortName } from "@/shared/format/name";
import type { Booking } from "@/shared/schemas/booking";

/** One row for each staff member in `bookings`, which are outside hours. Only an owner can reassign. */
export function ReassignmentLinks({ bookings }: { bookings: Booking[] }): ReactNode {
  const navigation = useNavigation();
  const { staffId: ownStaffId } = useMembership();
  const hasColleagues = useCachedStaff().length > 1;
  const staffNameById = new Map(bookings.map(({ staffId, staffName }) => [staffId, staffName]));
  if (!hasColleagues && bookings.length === 1) return null;

  return (
    <ListGroup>
      {[...staffNameById].map(([staffId, staffName]) => (
        <ListRow
          key={staffId}
          icon="swap-horiz"
          title={staffId === ownStaffId ? "Can’t be there?" : `${getShortName(staffName)} can’t be there?`}
          subtitle={hasColleagues ? "Reassign or cancel from one list" : "Cancel these together"}
          onPress={() => navigation.navigate("ReassignBookings", { staffId, scope: "outsideHours" })}
        />
      ))}
    </ListGroup>
  );
}
