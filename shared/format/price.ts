import { getCurrencyDecimalCount } from "@/shared/input/price";

/** Constructing a formatter costs far more than using one. */
const formatterCache = new Map<string, Intl.NumberFormat>();

/** Formats a price for `locale`, without decimals if it is a whole amount: `$65`, `$19.99`. */
export function formatLocalePrice(priceMinor: number, currency: string, locale: string): string {
  const decimalCount = getCurrencyDecimalCount(currency);
  const amount = priceMinor / 10 ** decimalCount;
  const digitCount = Number.isInteger(amount) ? 0 : decimalCount;

  const key = `${locale} ${currency} ${digitCount}`;
  const options = { currency, minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  const formatter = formatterCache.get(key) ?? new Intl.NumberFormat(locale, { style: "currency", ...options });
  formatterCache.set(key, formatter);
  return formatter.format(amount);
}
