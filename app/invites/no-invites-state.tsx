import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useSignOut } from "@/app/auth/use-sign-out";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useAccount } from "@/hooks/use-account";
import { useConfirm } from "@/hooks/use-confirm";
import { useAppDispatch } from "@/hooks/use-store";
import { setPendingLink } from "@/lib/store/pending-link-slice";
import { setWorkspace } from "@/lib/store/session-slice";
import type { Business } from "@/shared/schemas/business";

function AlreadyJoinedState({ business }: { business: Business }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function openBusiness(): void {
    dispatch(setWorkspace({ type: "business", businessId: business.id }));
    navigation.goBack();
  }

  return (
    <EmptyState
      shape="people"
      icon="check"
      title="You’re already on the team"
      message={`You’ve joined ${business.name}, and there’s no new invite for this address.`}
      action={{ label: "Continue", onPress: openBusiness }}
    />
  );
}

export function NoInvitesState({ onCheckAgain }: { onCheckAgain: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { signOut, isSigningOut } = useSignOut();
  const { user, memberships } = useAccount();
  const joinedBusiness = memberships.filter(({ role }) => role === "staff").at(-1)?.business;

  async function switchAccount(): Promise<void> {
    const shouldSignOut = await confirm({
      title: "Use another email?",
      message: `This signs you out of ${user.email} on this phone.`,
      confirmLabel: "Sign out",
    });
    if (shouldSignOut && (await signOut())) dispatch(setPendingLink({ type: "invite" }));
  }

  return (
    <>
      {joinedBusiness ? (
        <AlreadyJoinedState business={joinedBusiness} />
      ) : (
        <EmptyState
          shape="people"
          icon="mail-outline"
          title="No invite for this address"
          message={`You’re signed in as ${user.email}. Ask the owner to invite this address, or use the one that got the invite.`}
          action={{ label: "Check again", icon: "refresh", onPress: onCheckAgain }}
        />
      )}
      <Button
        label="Use another email"
        variant="text"
        requiresNetwork
        isPending={isSigningOut}
        onPress={switchAccount}
      />
    </>
  );
}
