import type { ReactNode } from "react";
import { toBookingBatch } from "@/app/bookings/to-booking-batch";
import { Button } from "@/components/ui/button";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { useConfirm } from "@/hooks/use-confirm";
import { isApiError } from "@/lib/api/api-error";
import { useCompleteBookingsMutation } from "@/lib/api/home";
import { formatPrice } from "@/lib/format/price";
import { formatCount } from "@/shared/format/count";
import type { AttentionList } from "@/shared/schemas/home";
import { sumField } from "@/shared/sum-field";

const STALE_MESSAGE = "One of these bookings was just changed, so none were marked. Check the list and try again.";

export function CompleteAllButton({ list: { items, hasMore } }: { list: AttentionList }): ReactNode {
  const { businessId, business } = useMembership();
  const confirm = useConfirm();
  const [completeBookings, { isLoading }] = useCompleteBookingsMutation();

  async function completeAllBookings(): Promise<void> {
    const countLabel = formatCount(items.length, "booking");
    const total = formatPrice(sumField(items, "priceMinor"), business.currency);
    const isConfirmed = await confirm({
      title: `Mark ${countLabel} completed?`,
      message: `This adds ${total} to completed revenue. Clients aren’t notified, and you can undo it on each booking.`,
      confirmLabel: "Mark completed",
      cancelLabel: "Not yet",
    });
    if (!isConfirmed) return;

    const { error } = await completeBookings({ ...toBookingBatch(items), businessId });
    if (!error) showToast({ message: `${countLabel} marked completed.` });
    else if (isApiError(error, "stale")) showToast({ message: STALE_MESSAGE, isError: true });
    else showErrorToast(error);
  }

  return (
    <Button
      label={hasMore ? `Mark these ${items.length} completed` : "Mark all completed"}
      icon="done-all"
      requiresNetwork
      isPending={isLoading}
      onPress={completeAllBookings}
    />
  );
}
