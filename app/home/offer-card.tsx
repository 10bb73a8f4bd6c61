import type { ReactNode } from "react";
import { PushOfferCard } from "@/app/notifications/push-offer-card";
import { PasskeyOfferCard } from "@/app/passkeys/passkey-offer-card";

export function OfferCard(): ReactNode {
  return (
    <>
      <PushOfferCard audience="team" />
      <PasskeyOfferCard />
    </>
  );
}
