import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import { ActionRow } from "@/components/action-row";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useConfirm } from "@/hooks/use-confirm";
import { useEraseClientMutation, useUpdateClientMutation } from "@/lib/api/clients";
import type { ClientProfile } from "@/shared/schemas/client";
import { describeBlocking, describeErasure } from "./describe-consequences";

/** The owner's actions on a client: merge, block and erase. */
export function ClientMenu({ client }: { client: ClientProfile }): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const [updateClient, update] = useUpdateClientMutation();
  const [eraseClient, erasure] = useEraseClientMutation();
  const { id: clientId, name } = client;

  function openMerge(): void {
    setIsOpen(false);
    navigation.navigate("MergeClient", { client });
  }

  async function setBlocked(blocked: boolean): Promise<void> {
    const { error } = await updateClient({ clientId, blocked });
    if (error) return showErrorToast(error);
    setIsOpen(false);
    showToast({ message: blocked ? `${name} can’t book online any more.` : `${name} can book online again.` });
  }

  async function confirmBlocking(): Promise<void> {
    const message = describeBlocking(client);
    const shouldBlock = await confirm({ title: `Block ${name}?`, message, confirmLabel: "Block", isDestructive: true });
    if (shouldBlock) await setBlocked(true);
  }

  async function confirmErasure(): Promise<void> {
    const message = describeErasure(client);
    const shouldErase = await confirm({
      title: `Erase ${name}?`,
      message,
      confirmLabel: "Erase",
      cancelLabel: "Keep client",
      isDestructive: true,
    });
    if (!shouldErase) return;
    const { error } = await eraseClient({ clientId, cancelUpcomingBookings: client.upcomingBookingCount > 0 });
    if (error) return showErrorToast(error);
    setIsOpen(false);
    goBackIfFocused(navigation);
    showToast({ message: `${name} was erased.` });
  }

  return (
    <>
      <IconButton icon="more-horiz" label="More actions" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={name}>
        <ListGroup>
          <ActionRow
            icon="call-merge"
            title="Merge with a duplicate"
            subtitle="Combine two entries for the same person"
            onPress={openMerge}
          />
          <ActionRow
            icon={client.blocked ? "check-circle-outline" : "block"}
            title={client.blocked ? "Allow online booking" : "Block online booking"}
            subtitle={client.blocked ? "Let them book in the app again" : "You can still book them yourself"}
            isPending={update.isLoading}
            onPress={client.blocked ? () => setBlocked(false) : confirmBlocking}
          />
          <ActionRow
            icon="delete-outline"
            tone="danger"
            title="Erase client"
            subtitle="Delete their personal details"
            isPending={erasure.isLoading}
            onPress={confirmErasure}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
