import { useUpdateBookingMutation } from "@/lib/api/bookings";
import { useRepriceFollowingBookingsMutation } from "@/lib/api/series";
import type { Booking } from "@/shared/schemas/booking";
import type { UpdateBookingInput } from "@/shared/schemas/booking-input";
import { useBookingChangePrompts } from "./use-booking-change-prompts";

type BookingChanges = Omit<UpdateBookingInput, "version">;

interface BookingUpdate {
  /** Resolves to null if a prompt has told the user why nothing was saved. Rejects on any other error. */
  saveChanges: (changes: BookingChanges) => Promise<Booking | null>;
  /** As `saveChanges`, and gives the later visits of the series the same price. */
  repriceFollowing: (changes: BookingChanges & { priceMinor: number }) => Promise<Booking | null>;
  /** The changes of the request in progress. */
  pendingChanges: BookingChanges | undefined;
}

export function useBookingUpdate({ id: bookingId, version }: Booking): BookingUpdate {
  const [updateBooking, { isLoading, originalArgs }] = useUpdateBookingMutation();
  const [repriceFollowingBookings] = useRepriceFollowingBookingsMutation();
  const sendWithPrompts = useBookingChangePrompts(bookingId);

  function saveChanges(changes: BookingChanges): Promise<Booking | null> {
    return sendWithPrompts({ confirmLabel: "Save anyway" }, (options) =>
      updateBooking({ ...changes, ...options, bookingId, version }).unwrap(),
    );
  }

  function repriceFollowing(changes: BookingChanges & { priceMinor: number }): Promise<Booking | null> {
    return sendWithPrompts({ confirmLabel: "Save anyway" }, (options) =>
      repriceFollowingBookings({ ...changes, ...options, bookingId, version }).unwrap(),
    );
  }

  return { saveChanges, repriceFollowing, pendingChanges: isLoading ? originalArgs : undefined };
}
