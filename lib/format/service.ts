import { formatDuration } from "@/shared/format/duration";
import type { Service } from "@/shared/schemas/service";
import { formatPrice } from "./price";

/** Returns `30 min · €25`. */
export function formatDurationAndPrice({
  durationMin,
  priceMinor,
  currency,
}: Pick<Service, "durationMin" | "priceMinor" | "currency">): string {
  return `${formatDuration(durationMin)} · ${formatPrice(priceMinor, currency)}`;
}
