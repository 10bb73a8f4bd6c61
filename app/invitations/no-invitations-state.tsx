import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useAccount } from "@/hooks/use-account";
import { useConfirm } from "@/hooks/use-confirm";
import { useAppDispatch } from "@/hooks/use-store";
import { setPendingLink } from "@/lib/store/pending-link-slice";
import { signOut } from "@/lib/store/session-thunks";

interface NoInvitationsStateProps {
  isChecking: boolean;
  onCheckAgain: () => void;
}

export function NoInvitationsState({ isChecking, onCheckAgain }: NoInvitationsStateProps): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { user } = useAccount();

  async function switchAccount(): Promise<void> {
    const shouldSignOut = await confirm({
      title: "Use another email?",
      message: `This signs you out of ${user.email} on this phone.`,
      confirmLabel: "Sign out",
    });
    if (!shouldSignOut) return;
    await dispatch(signOut());
    dispatch(setPendingLink({ type: "invite" }));
  }

  return (
    <>
      <EmptyState
        shape="people"
        icon="mail-outline"
        title="No invite for this address"
        message={`You’re signed in as ${user.email}. Ask the owner to invite this address, or use the one that got the invite.`}
        action={{ label: "Check again", icon: "refresh", isPending: isChecking, onPress: onCheckAgain }}
      />
      <Button label="Use another email" variant="secondary" requiresNetwork onPress={switchAccount} />
    </>
  );
}
