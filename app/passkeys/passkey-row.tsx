import { formatISO } from "date-fns/formatISO";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useConfirm } from "@/hooks/use-confirm";
import { useDeletePasskeyMutation } from "@/lib/api/passkeys";
import { formatDate } from "@/lib/format/date";
import type { Passkey } from "@/shared/schemas/passkey";

/** A passkey belongs to no business, so its dates are in the phone's zone, which the Intl polyfill may not know. */
function formatDeviceDate(instant: string): string {
  return formatDate(formatISO(instant, { representation: "date" }), "monthDayYear");
}

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const confirm = useConfirm();
  const [deletePasskey, { isLoading }] = useDeletePasskeyMutation();
  const creationDate = formatDeviceDate(passkey.createdAt);

  async function removePasskey(): Promise<void> {
    const shouldRemove = await confirm({
      title: "Remove this passkey?",
      message: "It will no longer sign you in on any phone. You can always sign in with an email code.",
      confirmLabel: "Remove passkey",
      isDestructive: true,
    });
    if (!shouldRemove) return;
    const { error } = await deletePasskey(passkey.id);
    if (error) showErrorToast(error);
    else showToast({ message: "Passkey removed." });
  }

  return (
    <ListRow
      icon="key"
      title={passkey.name}
      subtitle={`Added ${creationDate}`}
      trailing={
        <IconButton
          icon="delete-outline"
          label={`Remove ${passkey.name}, added ${creationDate}`}
          variant="danger"
          requiresNetwork
          isDisabled={isLoading}
          onPress={removePasskey}
        />
      }
    >
      <Text variant="secondary" color="textSecondary">
        {passkey.lastUsedAt ? `Last used ${formatDeviceDate(passkey.lastUsedAt)}` : "Not used yet"}
      </Text>
    </ListRow>
  );
}
