import type { ReactNode } from "react";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { StaffAvatar } from "@/components/staff-avatar";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ListGroup } from "@/components/ui/list-group";
import { useMembership } from "@/hooks/use-account";
import { useCalendarColumns } from "@/hooks/use-calendar-columns";
import { formatTime } from "@/lib/format/time";
import { getOccupiedInterval, type BookingLength } from "@/shared/scheduling/schedule";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { PublicStaffMember } from "@/shared/schemas/staff";
import { CONFLICT_DAY_COUNT, describeSlotConflict } from "./describe-slot-conflict";

export interface PlannedBooking extends BookingLength {
  /** Set for a booking that is being moved, which does not conflict with itself. */
  bookingId?: string;
}

interface StaffChoiceListProps {
  slot: SlotSelection;
  booking: PlannedBooking;
  staffMembers: PublicStaffMember[];
  onSelect: (staffId: string) => void;
}

/** Lists `staffMembers`, each with whether `booking` fits their day at the start of `slot`. */
export function StaffChoiceList({ slot, booking, staffMembers, onSelect }: StaffChoiceListProps): ReactNode {
  const { timeZone } = useMembership().business;
  const startMs = Date.parse(slot.startAt);
  const { columns } = useCalendarColumns(toLocalDate(startMs, timeZone), CONFLICT_DAY_COUNT);

  function describeAvailability(staffId: string): string | undefined {
    const staffColumns = columns
      .filter((column) => column.staffId === staffId)
      .map((column) => ({ ...column, bookings: column.bookings.filter(({ id }) => id !== booking.bookingId) }));
    if (staffColumns.length < CONFLICT_DAY_COUNT) return undefined;
    const conflict = describeSlotConflict(staffColumns, getOccupiedInterval(startMs, booking), timeZone);
    return conflict?.reason ?? `Free at ${formatTime(startMs, timeZone)}`;
  }

  return (
    <ListGroup>
      {staffMembers.map((staffMember) => (
        <ChoiceRow
          key={staffMember.id}
          role="radio"
          leading={<StaffAvatar staffMember={staffMember} />}
          title={staffMember.name}
          subtitle={describeAvailability(staffMember.id) ?? staffMember.title}
          isChecked={staffMember.id === slot.staffId}
          onPress={() => onSelect(staffMember.id)}
        />
      ))}
    </ListGroup>
  );
}
