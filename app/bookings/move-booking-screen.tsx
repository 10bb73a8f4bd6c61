import { useState, type ReactNode } from "react";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { BookingRow } from "@/components/booking-row";
import { QueryContent } from "@/components/query-content";
import { SlotGridSkeleton } from "@/components/slot-picker/slot-grid";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { Header } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useMembership } from "@/hooks/use-account";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { useListStaffQuery } from "@/lib/api/staff";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { formatDateTime, formatTime } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { filterManagedStaff } from "./filter-managed-staff";
import { NotifyClientSwitch } from "./notify-client-switch";
import { SlotChips } from "./slot-chips";
import { StaffSlotPicker } from "./staff-slot-picker";
import { useBookingUpdate } from "./use-booking-update";
import { useClientHasEmail } from "./use-client-has-email";

function getMoveErrorMessage(error: unknown): string {
  return isApiError(error, "slot_taken")
    ? "That overlaps another booking. Choose another time."
    : getErrorMessage(error);
}

export function MoveBookingScreen({ navigation, route }: ScreenProps<"MoveBooking">): ReactNode {
  const { booking } = route.params;
  const membership = useMembership();
  const { business } = membership;
  const { timeZone } = business;
  const staffQuery = useListStaffQuery(business.id);
  const { saveChanges, pendingChanges } = useBookingUpdate(booking);
  const hasEmail = useClientHasEmail(booking.id);

  const currentSlot: SlotSelection = { startAt: booking.startAt, staffId: booking.staffId };
  const [target, setTarget] = useState(currentSlot);
  const [isConfirming, setIsConfirming] = useState(false);
  const [notifyClient, setNotifyClient] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string>();
  const staffMembers = filterManagedStaff(staffQuery.currentData?.items ?? [], membership);

  function changeTarget(changes: Partial<SlotSelection>): void {
    setTarget({ ...target, ...changes });
    setErrorMessage(undefined);
    setIsConfirming(true);
  }

  async function submitMove(): Promise<void> {
    const movedBooking = await saveChanges({ ...target, notifyClient }).catch((error: unknown) =>
      setErrorMessage(getMoveErrorMessage(error)),
    );
    if (!movedBooking) return;
    playOutcomeHaptic("success");
    goBackIfFocused(navigation);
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
            initialDate={toLocalDate(Date.parse(booking.startAt), timeZone)}
            excludeBookingId={booking.id}
            currentSlot={currentSlot}
            onSelect={changeTarget}
          />
        )}
      </QueryContent>
      <Sheet title="Move to" isOpen={isConfirming} onClose={() => setIsConfirming(false)}>
        <SlotChips slot={target} staffMembers={staffMembers} onChange={changeTarget} />
        <FieldError message={errorMessage} />
        <Text variant="secondary" color="textSecondary">
          {`Instead of ${formatDateTime(booking.startAt, timeZone)} with ${getShortName(booking.staffName)}`}
        </Text>
        {booking.clientId && booking.clientName ? (
          <ListGroup>
            <NotifyClientSwitch
              clientName={booking.clientName}
              hasEmail={hasEmail}
              isOn={notifyClient}
              onChange={setNotifyClient}
            />
          </ListGroup>
        ) : null}
        <Button
          label={`Move to ${formatTime(target.startAt, timeZone)}`}
          requiresNetwork
          isDisabled={target.startAt === booking.startAt && target.staffId === booking.staffId}
          isPending={pendingChanges !== undefined}
          onPress={submitMove}
        />
      </Sheet>
    </Screen>
  );
}
