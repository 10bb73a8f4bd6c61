import { parseDigits } from "libphonenumber-js";

/** ISO 4217 minor units. `Intl` is not used because its figures differ between the server and phones. */
const ZERO_DECIMAL_CURRENCIES = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" ");
const THREE_DECIMAL_CURRENCIES = "BHD IQD JOD KWD LYD OMR TND".split(" ");

export function getCurrencyDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

function isWholeNumber(text: string): boolean {
  return /^\d*$/.test(text) || /^[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3}$/.test(text);
}

/**
 * Converts a typed price to minor units, or returns null if it is invalid or ambiguous. Either a point or a comma can
 * precede the decimals. `1,200` is read as twelve hundred only if the comma is the user's `groupSeparator`.
 */
export function parsePrice(text: string, currency: string, groupSeparator: string): number | null {
  const decimalCount = getCurrencyDecimalCount(currency);
  // A phone's number pad can type Arabic or full-width digits.
  const compactText = text
    .replace(/[\s'’]/g, "")
    .replace("٫", ".")
    .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit);
  // Allows a currency symbol or code on either side.
  const amount = /^[^\d.,−-]*([\d.,]*\d[.,]?)(?:[^\d.,a-z]*|[a-z]{2,3})$/i.exec(compactText)?.[1];
  if (amount === undefined) return null;

  const [, whole = amount, separator = "", fraction = ""] = /^(.*)([.,])(\d*)$/.exec(amount) ?? [];
  const hasDecimals = fraction.length <= decimalCount || /^0{1,2}$/.test(fraction);
  if (hasDecimals && isWholeNumber(whole) && !(separator && whole.includes(separator))) {
    return Number(whole.replace(/\D/g, "") + fraction.padEnd(decimalCount, "0").slice(0, decimalCount));
  }
  if (isWholeNumber(amount) && (separator === groupSeparator || decimalCount === 0)) {
    return Number(amount.replace(/\D/g, "")) * 10 ** decimalCount;
  }
  return null;
}
