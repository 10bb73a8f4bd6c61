import { StackActions, useNavigation } from "@react-navigation/native";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import { hideToast, showToast } from "@/components/ui/toast";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { formatTime } from "@/lib/format/time";
import type { Booking } from "@/shared/schemas/booking";
import type { Business } from "@/shared/schemas/business";
import type { BookingOutcome } from "./booking-success-screen";
import { useRefreshSlots } from "./use-refresh-slots";

interface ConfirmStepNavigation {
  /** Removes the steps from the stack, so that going back from the success screen cannot repeat them. */
  showSuccess: (booking: Booking, outcome: BookingOutcome) => void;
  /** Returns to the slots, which the rejected mutation has already invalidated. */
  showSlotTaken: (startAt: string) => void;
  /** Returns to step 2, which explains that the service is archived or the business has closed. */
  showServiceUnavailable: () => void;
}

export function useConfirmStepNavigation(business: Business): ConfirmStepNavigation {
  const navigation = useNavigation();
  const refreshSlots = useRefreshSlots();
  return {
    showSuccess(booking, outcome) {
      hideToast();
      playOutcomeHaptic("success");
      if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
      navigation.navigate("BookingSuccess", { appointment: { ...booking, business }, outcome });
    },
    showSlotTaken(startAt) {
      goBackIfFocused(navigation);
      const message = `Someone just booked ${formatTime(startAt, business.timeZone)}. Please choose another time.`;
      showToast({ title: "Slot taken", message, isError: true });
    },
    showServiceUnavailable() {
      void refreshSlots();
      goBackIfFocused(navigation);
    },
  };
}
