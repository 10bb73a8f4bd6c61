import { useState, type ReactNode } from "react";
import { BookingRow } from "@/components/booking-row";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { Text } from "@/components/ui/text";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { isApiError } from "@/lib/api/api-error";
import { useCancelBookingMutation } from "@/lib/api/bookings";
import { useCancelFollowingBookingsMutation } from "@/lib/api/series";
import { formatInstantDate } from "@/lib/format/date";
import type { Booking } from "@/shared/schemas/booking";
import { NotifyBookedClientCard } from "../notify-booked-client-card";
import { SeriesScopeChoice } from "../series-scope-choice";
import { useFollowingVisits } from "../use-series-visits";
import { useStaleBookingPrompt } from "../use-stale-booking-prompt";

interface CancelBookingPanelProps {
  booking: Booking;
  /** Returns to the booking's detail. */
  onClose: () => void;
  onCancelled: () => void;
}

export function CancelBookingPanel({ booking, onClose, onCancelled }: CancelBookingPanelProps): ReactNode {
  const { timeZone } = useMembership().business;
  const offerReload = useStaleBookingPrompt();
  const singleCancellation = useCancelBookingMutation();
  const seriesCancellation = useCancelFollowingBookingsMutation();
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const [notifyClient, setNotifyClient] = useState(true);

  const { id: bookingId, version } = booking;
  const [sendCancellation, { isLoading }] = includesFollowing ? seriesCancellation : singleCancellation;
  const followingVisits = useFollowingVisits(booking);
  const lastVisit = followingVisits.at(-1);
  const visitsLabel = `${followingVisits.length + 1} visits`;

  async function submitCancellation(): Promise<void> {
    const { error } = await sendCancellation({ bookingId, version, notifyClient });
    if (isApiError(error, "stale")) {
      onClose();
      return offerReload(bookingId);
    }
    if (error) return showErrorToast(error);
    onCancelled();
    showToast({ message: includesFollowing ? `${visitsLabel} are cancelled.` : "The booking is cancelled." });
  }

  return (
    <>
      <Text variant="heading" role="heading">
        {includesFollowing ? `Cancel ${visitsLabel}?` : "Cancel this booking?"}
      </Text>
      <Text color="textSecondary">
        {includesFollowing ? "The times become" : "The time becomes"} free for others to book. This can’t be undone.
      </Text>
      <ListGroup>
        <BookingRow booking={booking} />
      </ListGroup>
      {lastVisit && (
        <SeriesScopeChoice
          followingTitle="This and all later visits"
          followingSubtitle={`${visitsLabel}, until ${formatInstantDate(lastVisit.startAt, timeZone, "short")}`}
          includesFollowing={includesFollowing}
          onChange={setIncludesFollowing}
        />
      )}
      <NotifyBookedClientCard booking={booking} isOn={notifyClient} onChange={setNotifyClient} />
      <Button
        label={includesFollowing ? `Yes, cancel ${visitsLabel}` : "Yes, cancel it"}
        variant="danger"
        requiresNetwork
        isPending={isLoading}
        onPress={submitCancellation}
      />
      <Button label={includesFollowing ? "Keep visits" : "Keep booking"} variant="secondary" onPress={onClose} />
    </>
  );
}
