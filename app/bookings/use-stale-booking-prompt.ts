import { StackActions, useNavigation } from "@react-navigation/native";
import { useConfirm } from "@/hooks/use-confirm";

/** Returns a function that offers the latest version of a booking after the server has answered `stale`. */
export function useStaleBookingPrompt(): (bookingId: string) => Promise<void> {
  const navigation = useNavigation();
  const confirm = useConfirm();

  return async function promptReload(bookingId) {
    const shouldReload = await confirm({
      title: "This booking was just changed",
      message: "Your change wasn’t saved. Reload to see the latest, then try again.",
      confirmLabel: "Reload",
      cancelLabel: "Not now",
    });
    // The rejected mutation has invalidated the booking, so its detail shows the latest version.
    if (shouldReload) navigation.dispatch(StackActions.popTo("BookingDetail", { bookingId }));
  };
}
