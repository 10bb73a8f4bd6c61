import { formatPrice } from "@/lib/format/price";
import type { Service } from "@/shared/schemas/service";

/** Returns null for a price of 0, which can mean free or billed elsewhere, such as to an insurer. */
export function formatClientPrice({ priceMinor, currency }: Pick<Service, "priceMinor" | "currency">): string | null {
  return priceMinor === 0 ? null : formatPrice(priceMinor, currency);
}
