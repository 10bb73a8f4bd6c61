import { StackActions, useNavigation } from "@react-navigation/native";
import { useReloadPrompt } from "@/hooks/use-reload-prompt";

/** Returns a function that offers the latest version of a booking after the server has answered `stale`. */
export function useStaleBookingPrompt(): (bookingId: string) => Promise<void> {
  const navigation = useNavigation();
  const confirmReload = useReloadPrompt("booking");

  return async function offerReload(bookingId) {
    const shouldReload = await confirmReload();
    // The rejected mutation has invalidated the booking, so its detail shows the latest version.
    if (shouldReload) navigation.dispatch(StackActions.popTo("BookingDetail", { bookingId }));
  };
}
