import { isApiError } from "@/lib/api/api-error";
import { useUpdateBookingMutation } from "@/lib/api/bookings";
import type { Booking } from "@/shared/schemas/booking";
import type { UpdateBookingInput } from "@/shared/schemas/booking-input";
import { useOutsideHoursPrompt } from "./use-outside-hours-prompt";
import { useStaleBookingPrompt } from "./use-stale-booking-prompt";

type BookingChanges = Omit<UpdateBookingInput, "version">;

interface BookingUpdate {
  /** Resolves to null if a prompt has told the user why nothing was saved. Rejects on any other error. */
  saveChanges: (changes: BookingChanges) => Promise<Booking | null>;
  /** The changes of the request in progress. */
  pendingChanges: BookingChanges | undefined;
}

export function useBookingUpdate({ id: bookingId, version }: Booking): BookingUpdate {
  const [updateBooking, { isLoading, originalArgs }] = useUpdateBookingMutation();
  const sendWithOutsideHoursPrompt = useOutsideHoursPrompt("Save anyway");
  const offerReload = useStaleBookingPrompt();

  async function saveChanges(changes: BookingChanges): Promise<Booking | null> {
    try {
      return await sendWithOutsideHoursPrompt((options) =>
        updateBooking({ ...changes, ...options, bookingId, version }).unwrap(),
      );
    } catch (error) {
      if (!isApiError(error, "stale")) throw error;
      await offerReload(bookingId);
      return null;
    }
  }

  return { saveChanges, pendingChanges: isLoading ? originalArgs : undefined };
}
