import { isApiError } from "@/lib/api/api-error";
import type { Booking } from "@/shared/schemas/booking";
import { useOutsideHoursPrompt, type OutsideHoursPrompt, type SendRequest } from "./use-outside-hours-prompt";
import { useStaleBookingPrompt } from "./use-stale-booking-prompt";

/**
 * Returns a function that sends a change to `bookingId` and prompts on `outside_hours` and `stale`. It resolves to null
 * if a prompt has told the user why nothing was saved, and rejects on any other error.
 */
export function useBookingChangePrompts(
  bookingId: string,
): (prompt: OutsideHoursPrompt, sendRequest: SendRequest<Booking>) => Promise<Booking | null> {
  const sendWithOutsideHoursPrompt = useOutsideHoursPrompt();
  const offerReload = useStaleBookingPrompt();

  return async function sendWithPrompts(prompt, sendRequest) {
    try {
      return await sendWithOutsideHoursPrompt(prompt, sendRequest);
    } catch (error) {
      if (!isApiError(error, "stale")) throw error;
      await offerReload(bookingId);
      return null;
    }
  };
}
