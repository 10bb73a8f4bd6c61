import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { Text } from "@/components/ui/text";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { isApiError } from "@/lib/api/api-error";
import { useCancelBookingMutation } from "@/lib/api/bookings";
import type { Booking } from "@/shared/schemas/booking";
import { formatStart } from "../format-start";
import { NotifyClientSwitch } from "../notify-client-switch";
import { useStaleBookingPrompt } from "../use-stale-booking-prompt";

interface CancelBookingPanelProps {
  booking: Booking;
  /** Returns to the booking's detail. */
  onClose: () => void;
}

export function CancelBookingPanel({ booking, onClose }: CancelBookingPanelProps): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useMembership().business;
  const promptReload = useStaleBookingPrompt();
  const [cancelBooking, { isLoading }] = useCancelBookingMutation();
  const [notifyClient, setNotifyClient] = useState(true);
  const { id: bookingId, version, serviceName, clientName } = booking;

  async function submitCancellation(): Promise<void> {
    const { error } = await cancelBooking({ bookingId, version, notifyClient });
    if (isApiError(error, "stale")) {
      onClose();
      return promptReload(bookingId);
    }
    if (error) return showErrorToast(error);
    navigation.goBack();
    showToast({ message: "The booking is cancelled." });
  }

  return (
    <>
      <Text variant="heading" role="heading">
        Cancel this booking?
      </Text>
      <Text color="textSecondary">
        {`${serviceName} for ${clientName ?? "a walk-in"} on ${formatStart(booking.startAt, timeZone)} comes off the calendar, and the time can be booked again. This can’t be undone.`}
      </Text>
      {clientName ? (
        <ListGroup>
          <NotifyClientSwitch clientName={clientName} isOn={notifyClient} onChange={setNotifyClient} />
        </ListGroup>
      ) : null}
      <Button
        label="Yes, cancel it"
        variant="danger"
        requiresNetwork
        isPending={isLoading}
        onPress={submitCancellation}
      />
      <Button label="Keep booking" variant="secondary" onPress={onClose} />
    </>
  );
}
