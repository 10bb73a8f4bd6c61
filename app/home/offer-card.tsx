import type { ReactNode } from "react";
import { PushOfferCard } from "@/app/notifications/push-offer-card";

export function OfferCard(): ReactNode {
  return <PushOfferCard audience="team" />;
}
