import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { BookingRow } from "@/components/booking-row";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { ReassignableBooking } from "@/shared/schemas/reassignment";
import { ReassignForm } from "./reassign-form";
import type { BookingBatchActions } from "./use-booking-batch-actions";

interface ReassignSheetProps {
  isOpen: boolean;
  onClose: () => void;
  staffId: string;
  /** A single booking can also be opened or cancelled from the sheet. */
  bookings: ReassignableBooking[];
  actions: BookingBatchActions;
}

export function ReassignSheet({ isOpen, onClose, staffId, bookings, actions }: ReassignSheetProps): ReactNode {
  const navigation = useNavigation();
  const singleBooking = bookings.length === 1 ? bookings[0] : undefined;

  async function handleReassign(targetStaffId: string): Promise<void> {
    await actions.reassignBookings(bookings, targetStaffId);
    onClose();
  }

  async function handleCancel(): Promise<void> {
    onClose();
    await actions.cancelBookings(bookings);
  }

  function openBooking(bookingId: string): void {
    onClose();
    navigation.navigate("BookingDetail", { bookingId });
  }

  function moveBooking(booking: ReassignableBooking): void {
    onClose();
    navigation.navigate("MoveBooking", { booking });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={singleBooking ? "Who takes this booking?" : "Who takes these bookings?"}
    >
      {singleBooking ? (
        <ListGroup>
          <BookingRow booking={singleBooking} onPress={() => openBooking(singleBooking.id)} />
        </ListGroup>
      ) : (
        <Text color="textSecondary">The times don’t change. Bookings that don’t fit stay on the list.</Text>
      )}
      {singleBooking?.freeColleagues.length === 0 ? (
        <>
          <Notice tone="warning" icon="person-off" message="Nobody else on your team is free at this time." />
          <Button
            label="Find another time"
            icon="edit-calendar"
            requiresNetwork
            onPress={() => moveBooking(singleBooking)}
          />
        </>
      ) : (
        <ReassignForm
          key={singleBooking?.id}
          staffId={staffId}
          bookings={bookings}
          isPending={actions.isReassigning}
          onSubmit={handleReassign}
        />
      )}
      {singleBooking && <Button label="Cancel booking" variant="dangerText" requiresNetwork onPress={handleCancel} />}
    </Sheet>
  );
}
