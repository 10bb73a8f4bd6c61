import { toBookingBatch } from "@/app/bookings/to-booking-batch";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useConfirm } from "@/hooks/use-confirm";
import { isApiError } from "@/lib/api/api-error";
import { useCancelStaffBookingsMutation, useReassignBookingsMutation } from "@/lib/api/reassignment";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { formatCount } from "@/shared/format/count";
import type { Booking } from "@/shared/schemas/booking";

export interface BookingBatchActions {
  isReassigning: boolean;
  isCancelling: boolean;
  reassignBookings: (bookings: Booking[], targetStaffId: string) => Promise<void>;
  /** Asks before it cancels. */
  cancelBookings: (bookings: Booking[]) => Promise<void>;
}

function showBatchError(error: unknown): void {
  if (!isApiError(error, "stale")) return showErrorToast(error);
  showToast({
    message: "A booking was just changed, so nothing was saved. Check the list and try again.",
    isError: true,
  });
}

/** Changes bookings of `staffId`, and reports the result in a toast. */
export function useBookingBatchActions(staffId: string): BookingBatchActions {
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

  async function cancelBookings(bookings: Booking[]): Promise<void> {
    const countLabel = formatCount(bookings.length, "booking");
    const shouldCancel = await confirm({
      title: `Cancel ${countLabel}?`,
      message: "We’ll tell each client who has the app or an email address. This can’t be undone.",
      confirmLabel: `Cancel ${countLabel}`,
      cancelLabel: bookings.length === 1 ? "Keep it" : "Keep them",
      isDestructive: true,
    });
    if (!shouldCancel) return;
    const { error } = await sendCancellation({ ...toBookingBatch(bookings), staffId });
    if (error) showBatchError(error);
    else showToast({ message: `${countLabel} cancelled.` });
  }

  return {
    isReassigning: reassignment.isLoading,
    isCancelling: cancellation.isLoading,
    reassignBookings,
    cancelBookings,
  };
}
