import { formatPrice } from "@/lib/format/price";
import { formatCount } from "@/shared/format/count";
import type { Earnings } from "@/shared/schemas/report";

/** Returns `€75 · 3 visits`. */
export function formatEarnings({ revenueMinor, visitCount }: Earnings, currency: string): string {
  return `${formatPrice(revenueMinor, currency)} · ${formatCount(visitCount, "visit")}`;
}
