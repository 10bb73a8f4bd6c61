import { useTransition } from "react";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useAppDispatch } from "@/hooks/use-store";
import { useCreateRegistrationOptionsMutation, useRegisterPasskeyMutation } from "@/lib/api/passkeys";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { dismissPasskeyOffer } from "@/lib/store/passkey-offer-slice";

const FAILURE_MESSAGES = {
  duplicate: "This phone already has a passkey for your account.",
  unavailable: "Your phone couldn’t add a passkey. It may have one already, or need face or fingerprint unlock set up.",
};

export function usePasskeyRegistration(): { addPasskey: () => void; isAdding: boolean } {
  const { passkeys } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const [createOptions] = useCreateRegistrationOptionsMutation();
  const [registerPasskey] = useRegisterPasskeyMutation();
  const [isAdding, startTransition] = useTransition();

  async function runRegistration(): Promise<void> {
    const result = await passkeys.createCredential(await createOptions().unwrap());
    if (result.status === "cancelled") return;
    if (result.status !== "completed") return showToast({ message: FAILURE_MESSAGES[result.status], isError: true });

    await registerPasskey(result.credential).unwrap();
    dispatch(dismissPasskeyOffer());
    playOutcomeHaptic("success");
    showToast({ message: "Passkey added. Use it the next time you sign in." });
  }

  return { addPasskey: () => startTransition(() => runRegistration().catch(showErrorToast)), isAdding };
}
