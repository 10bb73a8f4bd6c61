import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { useUpdateBookingMutation } from "@/lib/api/bookings";
import { useMoveFollowingBookingsMutation } from "@/lib/api/series";
import type { Booking } from "@/shared/schemas/booking";
import { useBookingChangePrompts } from "../use-booking-change-prompts";

interface MoveRequest {
  /** Resolves to null if a prompt has told the user why nothing was moved. Rejects on any other error. */
  sendMove: (target: SlotSelection, notifyClient: boolean) => Promise<Booking | null>;
  isPending: boolean;
}

export function useMoveRequest(booking: Booking, includesFollowing: boolean): MoveRequest {
  const { id: bookingId, version } = booking;
  const sendWithPrompts = useBookingChangePrompts(bookingId);
  const singleMove = useUpdateBookingMutation();
  const seriesMove = useMoveFollowingBookingsMutation();
  const [sendRequest, { isLoading }] = includesFollowing ? seriesMove : singleMove;

  function sendMove(target: SlotSelection, notifyClient: boolean): Promise<Booking | null> {
    // Without `staffId`, a following visit that a colleague has taken over stays with them.
    const staffId = target.staffId === booking.staffId ? undefined : target.staffId;
    return sendWithPrompts({ confirmLabel: "Move anyway", hasSeveralVisits: includesFollowing }, (options) =>
      sendRequest({ bookingId, version, startAt: target.startAt, staffId, notifyClient, ...options }).unwrap(),
    );
  }

  return { sendMove, isPending: isLoading };
}
