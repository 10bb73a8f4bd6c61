import { useNavigation } from "@react-navigation/native";
import { toBookingBatch } from "@/app/bookings/to-booking-batch";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useConfirm } from "@/hooks/use-confirm";
import { isApiError } from "@/lib/api/api-error";
import { useCancelStaffBookingsMutation, useReassignBookingsMutation } from "@/lib/api/reassignment";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { formatCount } from "@/shared/format/count";
import type { Booking } from "@/shared/schemas/booking";
import type { ReassignableBooking } from "@/shared/schemas/reassignment";
import { listPhoneOnlyClients } from "./list-phone-only-clients";

export interface BookingBatchActions {
  isReassigning: boolean;
  isCancelling: boolean;
  /** True if the latest reassignment or cancellation succeeded. */
  hasSucceeded: boolean;
  reassignBookings: (bookings: Booking[], targetStaffId: string) => Promise<void>;
  /** Asks, cancels, and then lists the clients who got no notice. */
  cancelBookings: (bookings: ReassignableBooking[]) => Promise<void>;
}

function showBatchError(error: unknown): void {
  if (!isApiError(error, "stale")) return showErrorToast(error);
  showToast({
    message: "A booking was just changed, so nothing was saved. Check the list and try again.",
    isError: true,
  });
}

function describeCancellation(phoneOnlyClientCount: number): string {
  const sentences = [
    "We’ll tell each client who has the app or an email address.",
    phoneOnlyClientCount > 0 && `Next, you can call the ${formatCount(phoneOnlyClientCount, "client")} we can’t reach.`,
    "This can’t be undone.",
  ];
  return sentences.filter(Boolean).join(" ");
}

/** Changes bookings of `staffId`, and reports the result in a toast. */
export function useBookingBatchActions(staffId: string): BookingBatchActions {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [sendReassignment, reassignment] = useReassignBookingsMutation();
  const [sendCancellation, cancellation] = useCancelStaffBookingsMutation();

  async function reassignBookings(bookings: Booking[], targetStaffId: string): Promise<void> {
    const { data, error } = await sendReassignment({ ...toBookingBatch(bookings), staffId, targetStaffId });
    if (!data) return showBatchError(error);
    if (data.reassignedCount === 0) {
      return showToast({ message: "They’re no longer free then. Choose someone else.", isError: true });
    }
    playOutcomeHaptic("success");
    const remainder = data.skippedCount > 0 ? ` ${data.skippedCount} left to decide.` : "";
    showToast({ message: `${formatCount(data.reassignedCount, "booking")} reassigned.${remainder}` });
  }

  async function cancelBookings(bookings: ReassignableBooking[]): Promise<void> {
    const phoneOnlyClients = listPhoneOnlyClients(bookings);
    const countLabel = formatCount(bookings.length, "booking");
    const shouldCancel = await confirm({
      title: `Cancel ${countLabel}?`,
      message: describeCancellation(phoneOnlyClients.length),
      confirmLabel: `Cancel ${countLabel}`,
      cancelLabel: bookings.length === 1 ? "Keep it" : "Keep them",
      isDestructive: true,
    });
    if (!shouldCancel) return;
    const { error } = await sendCancellation({ ...toBookingBatch(bookings), staffId });
    if (error) return showBatchError(error);
    showToast({ message: `${countLabel} cancelled.` });
    if (phoneOnlyClients.length > 0) navigation.navigate("ClientsToCall", { clients: phoneOnlyClients });
  }

  return {
    isReassigning: reassignment.isLoading,
    isCancelling: cancellation.isLoading,
    hasSucceeded: reassignment.isSuccess || cancellation.isSuccess,
    reassignBookings,
    cancelBookings,
  };
}
