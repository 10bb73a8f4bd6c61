import type { ReactNode } from "react";
import { OptInCard } from "@/components/ui/opt-in-card";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useListPasskeysQuery } from "@/lib/api/passkeys";
import { dismissPasskeyOffer, selectIsPasskeyOfferPending } from "@/lib/store/passkey-offer-slice";
import { usePasskeyRegistration } from "./use-passkey-registration";

/** Renders nothing unless the user signed in with an email code, has no passkey and has not dismissed the offer. */
export function PasskeyOfferCard(): ReactNode {
  const { passkeys } = useDeviceAdapters();
  const dispatch = useAppDispatch();
  const isEligible = useAppSelector(selectIsPasskeyOfferPending) && passkeys.isSupported();
  const { data } = useListPasskeysQuery(undefined, { skip: !isEligible });
  const { addPasskey, isAdding } = usePasskeyRegistration();

  if (!isEligible || data?.items.length !== 0) return null;
  return (
    <OptInCard
      icon="key"
      title="Sign in faster next time"
      message="A passkey uses your face, fingerprint or screen lock instead of an email code."
      acceptButton={{ label: "Add a passkey", requiresNetwork: true, isPending: isAdding, onPress: addPasskey }}
      declineButton={{
        label: "Not now",
        accessibilityLabel: "Not now, skip the passkey",
        onPress: () => dispatch(dismissPasskeyOffer()),
      }}
    />
  );
}
