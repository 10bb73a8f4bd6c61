import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatLocalePrice } from "@/shared/format/price";
import { getCurrencyDecimalCount } from "@/shared/input/price";

const MAX_EXACT_TOTAL = 1000;

export function formatPrice(priceMinor: number, currency: string): string {
  return formatLocalePrice(priceMinor, currency, DEVICE_LOCALE.languageTag);
}

/** Rounds a large total to whole units, so that it fits a tile. */
export function formatRoundedTotal(totalMinor: number, currency: string): string {
  const minorPerUnit = 10 ** getCurrencyDecimalCount(currency);
  const amount = totalMinor / minorPerUnit;
  return formatPrice(amount > MAX_EXACT_TOTAL ? Math.round(amount) * minorPerUnit : totalMinor, currency);
}

/** Returns the price as a user would type it: `65` or `19.99`. */
export function formatPriceInput(priceMinor: number, currency: string): string {
  const decimalCount = getCurrencyDecimalCount(currency);
  const amount = priceMinor / 10 ** decimalCount;
  const decimalSeparator = DEVICE_LOCALE.decimalSeparator === "," ? "," : ".";
  return amount.toFixed(Number.isInteger(amount) ? 0 : decimalCount).replace(".", decimalSeparator);
}

/** `formatToParts` is missing in Hermes on iOS, so the symbol is what remains of a formatted zero. */
export function getCurrencySymbol(currency: string): string {
  return formatPrice(0, currency).replace(/[\p{Nd}\s]/gu, "");
}
