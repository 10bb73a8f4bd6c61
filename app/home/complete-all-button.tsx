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

const STALE_MESSAGE = "A booking was just changed, so none were marked. Check the list and try again.";

function getButtonLabel({ items, hasMore }: AttentionList): string {
  if (hasMore) return `Mark these ${items.length} completed`;
  return items.length === 1 ? "Mark completed" : "Mark all completed";
}

export function CompleteAllButton({ list }: { list: AttentionList }): ReactNode {
  const { items } = list;
  const { businessId, business } = useMembership();
  const confirm = useConfirm();
  const [completeBookings, { isLoading }] = useCompleteBookingsMutation();
  const countLabel = formatCount(items.length, "booking");

  function confirmCompletion(): Promise<boolean> {
    const total = formatPrice(sumField(items, "priceMinor"), business.currency);
    return confirm({
      title: `Mark ${countLabel} completed?`,
      message: `This adds ${total} to completed revenue. Clients aren’t notified, and you can undo it on each booking.`,
      confirmLabel: "Mark completed",
      cancelLabel: "Not yet",
    });
  }

  async function completeAllBookings(): Promise<void> {
    if (items.length > 1 && !(await confirmCompletion())) return;
    const { error } = await completeBookings({ ...toBookingBatch(items), businessId });
    if (!error) showToast({ message: `${countLabel} marked completed.` });
    else if (isApiError(error, "stale")) showToast({ message: STALE_MESSAGE, isError: true });
    else showErrorToast(error);
  }

  return (
    <Button
      label={getButtonLabel(list)}
      icon="done-all"
      requiresNetwork
      isPending={isLoading}
      onPress={completeAllBookings}
    />
  );
}
