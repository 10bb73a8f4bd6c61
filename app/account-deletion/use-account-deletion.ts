import { showErrorToast, showToast } from "@/components/ui/toast";
import { useConfirm } from "@/hooks/use-confirm";
import { useAppDispatch } from "@/hooks/use-store";
import { useDeleteAccountMutation } from "@/lib/api/account-deletion";
import { clearSession } from "@/lib/store/session-slice";
import type { DeletionPreview } from "@/shared/schemas/account-deletion";
import { summarizeDeletion } from "./describe-deletion";

interface AccountDeletion {
  isDeleting: boolean;
  /** Asks, deletes the account and ends the session, which clears the stored data and opens Welcome. */
  confirmDeletion: (preview: DeletionPreview) => Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion(preview: DeletionPreview): Promise<void> {
    const shouldDelete = await confirm({
      title: "Delete your account?",
      message: summarizeDeletion(preview),
      confirmLabel: "Delete for good",
      cancelLabel: "Keep my account",
      isDestructive: true,
    });
    if (!shouldDelete) return;

    const { error } = await deleteAccount();
    if (error) return showErrorToast(error);
    dispatch(clearSession());
    showToast({ message: "Your account is deleted." });
  }

  return { isDeleting: isLoading, confirmDeletion };
}
