import type { ReactNode } from "react";
import { useSignOut } from "@/app/auth/use-sign-out";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/components/ui/toast";
import { useAppDispatch } from "@/hooks/use-store";
import { useDeleteAllSessionsMutation } from "@/lib/api/auth";
import { clearSession } from "@/lib/store/session-slice";

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { signOut, isSigningOut } = useSignOut();
  const [deleteAllSessions, { isLoading: isSigningOutEverywhere }] = useDeleteAllSessionsMutation();

  async function signOutEverywhere(): Promise<void> {
    const { error } = await deleteAllSessions();
    if (error) showErrorToast(error);
    else dispatch(clearSession());
  }

  return (
    <Sheet title="Sign out?" isOpen={isOpen} onClose={onClose}>
      <Text color="textSecondary">
        Your bookings stay in your account. This phone forgets them and stops getting your notifications.
      </Text>
      <Button label="Sign out of this phone" isPending={isSigningOut} onPress={signOut} />
      <Button
        label="Sign out everywhere"
        variant="danger"
        requiresNetwork
        isPending={isSigningOutEverywhere}
        onPress={signOutEverywhere}
      />
      <Text variant="secondary" color="textSecondary" align="center">
        Lost a phone? Remove its passkey in Settings, then sign out everywhere.
      </Text>
    </Sheet>
  );
}
