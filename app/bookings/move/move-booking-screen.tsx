import { useState, type ReactNode } from "react";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { BookingRow } from "@/components/booking-row";
import { QueryContent } from "@/components/query-content";
import { SlotGridSkeleton } from "@/components/slot-picker/slot-grid";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { useMembership } from "@/hooks/use-account";
import { useListStaffQuery } from "@/lib/api/staff";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { filterManagedStaff } from "../filter-managed-staff";
import { StaffSlotPicker } from "../staff-slot-picker";
import { ConfirmMoveSheet } from "./confirm-move-sheet";

export function MoveBookingScreen({ navigation, route }: ScreenProps<"MoveBooking">): ReactNode {
  const { booking } = route.params;
  const membership = useMembership();
  const staffQuery = useListStaffQuery(membership.businessId);
  const staffMembers = filterManagedStaff(staffQuery.currentData?.items ?? [], membership);

  const currentSlot: SlotSelection = { startAt: booking.startAt, staffId: booking.staffId };
  const [target, setTarget] = useState(currentSlot);
  const [isConfirming, setIsConfirming] = useState(false);

  function selectSlot(slot: SlotSelection): void {
    setTarget(slot);
    setIsConfirming(true);
  }

  return (
    <Screen
      header={<Header title="Move booking" navigationButton="close" />}
      footer={
        <Button
          label="Choose any other time"
          icon="more-time"
          variant="secondary"
          requiresNetwork
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ListGroup>
        <BookingRow booking={booking} />
      </ListGroup>
      <QueryContent query={staffQuery} skeleton={<SlotGridSkeleton />}>
        {() => (
          <StaffSlotPicker
            serviceId={booking.serviceId}
            staffMembers={staffMembers}
            initialStaffId={booking.staffId}
            initialDate={toLocalDate(Date.parse(booking.startAt), membership.business.timeZone)}
            excludeBookingId={booking.id}
            currentSlot={currentSlot}
            onSelect={selectSlot}
          />
        )}
      </QueryContent>
      <ConfirmMoveSheet
        isOpen={isConfirming}
        booking={booking}
        target={target}
        staffMembers={staffMembers}
        onTargetChange={setTarget}
        onClose={() => setIsConfirming(false)}
        onMoved={() => goBackIfFocused(navigation)}
      />
    </Screen>
  );
}
