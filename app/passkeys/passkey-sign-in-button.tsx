import { useNavigation } from "@react-navigation/native";
import { useTransition, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { showErrorToast } from "@/components/ui/toast";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useAppDispatch } from "@/hooks/use-store";
import { isApiError } from "@/lib/api/api-error";
import { useCreateAuthenticationOptionsMutation, useSignInWithPasskeyMutation } from "@/lib/api/passkeys";
import { clearSession } from "@/lib/store/session-slice";
import { startSession } from "@/lib/store/session-thunks";

/** Falls back to the email code if the prompt is unsupported or cancelled, or if the server rejects the passkey. */
export function PasskeySignInButton(): ReactNode {
  const { passkeys } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [createOptions] = useCreateAuthenticationOptionsMutation();
  const [signInWithPasskey] = useSignInWithPasskeyMutation();
  const [isPending, startTransition] = useTransition();

  async function signIn(): Promise<void> {
    const result = passkeys.isSupported() ? await passkeys.getCredential(await createOptions().unwrap()) : undefined;
    if (result?.status !== "completed") return navigation.navigate("EmailEntry", { reason: "passkeyUnused" });
    await dispatch(startSession(await signInWithPasskey(result.credential).unwrap()));
  }

  function handleError(error: unknown): void {
    if (isApiError(error, "unauthorized")) navigation.navigate("EmailEntry", { reason: "passkeyRejected" });
    else showErrorToast(error);
  }

  function handlePress(): void {
    // Discards a role that the user chose before returning to the welcome screen.
    dispatch(clearSession());
    startTransition(() => signIn().catch(handleError));
  }

  return (
    <Button label="Sign in with a passkey" icon="key" variant="secondary" isPending={isPending} onPress={handlePress} />
  );
}
