import type { ReactNode } from "react";
import { PushOfferCard } from "@/app/notifications/push-offer-card";
import { usePushPermission } from "@/app/notifications/use-push-permission";
import { PasskeyOfferCard } from "@/app/passkeys/passkey-offer-card";

/** Shows at most one offer. The passkey offer waits until the notification offer has an answer. */
export function OfferCard(): ReactNode {
  const { status } = usePushPermission();
  return status === "on" || status === "off" ? <PasskeyOfferCard /> : <PushOfferCard audience="team" />;
}
