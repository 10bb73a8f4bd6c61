import { useNavigation } from "@react-navigation/native";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useConfirm } from "@/hooks/use-confirm";
import { isApiError } from "@/lib/api/api-error";
import { useDeleteServiceMutation, useUpdateServiceMutation } from "@/lib/api/services";
import { formatCount } from "@/shared/format/count";
import type { Service } from "@/shared/schemas/service";

interface ServiceRemoval {
  /** True from the request until the screen has closed. */
  isRemoving: boolean;
  /** Asks, deletes and closes the screen. If upcoming bookings block the deletion, it offers to archive instead. */
  removeService: (service: Service) => Promise<void>;
}

export function useServiceRemoval(): ServiceRemoval {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [deleteService, deletion] = useDeleteServiceMutation();
  const [updateService, archiving] = useUpdateServiceMutation();

  function finishRemoval(error: unknown, successMessage: string): void {
    if (error) return showErrorToast(error);
    goBackIfFocused(navigation);
    showToast({ message: successMessage });
  }

  async function offerArchive(service: Service, bookingCount: number): Promise<void> {
    const shouldArchive = await confirm({
      title: `“${service.name}” can’t be deleted yet`,
      message: `It has ${formatCount(bookingCount, "upcoming booking")}. Archive it instead: that stops new bookings and keeps existing ones.`,
      confirmLabel: "Archive service",
      cancelLabel: "Keep it",
    });
    if (!shouldArchive) return;
    const { error } = await updateService({ serviceId: service.id, archived: true });
    finishRemoval(error, `${service.name} is archived.`);
  }

  async function removeService(service: Service): Promise<void> {
    const shouldDelete = await confirm({
      title: `Delete “${service.name}”?`,
      message: "Clients will no longer see it. Past bookings keep its name and price. This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!shouldDelete) return;
    const { error } = await deleteService(service.id);
    if (isApiError(error, "has_future_bookings") && !service.archived) {
      return offerArchive(service, error.details.bookings?.length ?? 0);
    }
    finishRemoval(error, `${service.name} is deleted.`);
  }

  return {
    isRemoving: [deletion, archiving].some(({ isLoading, isSuccess }) => isLoading || isSuccess),
    removeService,
  };
}
