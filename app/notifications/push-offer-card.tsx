import type { ReactNode } from "react";
import { OptInCard } from "@/components/ui/opt-in-card";
import type { PushData } from "@/shared/schemas/push";
import { usePushPermission } from "./use-push-permission";

const OFFER_TEXTS = {
  team: {
    title: "Never miss a booking",
    message: "Get a notification the moment a client books, moves or cancels.",
  },
  client: {
    title: "Reminders on this phone",
    message: "Get a notification before your appointment, and if anything changes.",
  },
};

/** Explains notifications before the system asks for permission. It renders nothing once the user has decided. */
export function PushOfferCard({ audience }: Pick<PushData, "audience">): ReactNode {
  const { status, enablePush, declinePush } = usePushPermission();
  if (status !== "undecided") return null;
  return (
    <OptInCard
      icon="notifications-active"
      {...OFFER_TEXTS[audience]}
      acceptButton={{ label: "Turn on", accessibilityLabel: "Turn on notifications", onPress: enablePush }}
      declineButton={{ label: "Not now", onPress: declinePush }}
    />
  );
}
