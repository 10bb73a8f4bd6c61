import { z } from "zod";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatPriceInput } from "@/lib/format/price";
import { parsePrice } from "@/shared/input/price";
import { priceMinorSchema } from "@/shared/schemas/common";

/** Parses the text of a price field into minor units of `currency`. */
export function buildPriceTextSchema(currency: string): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const priceMinor = parsePrice(text, currency, DEVICE_LOCALE.groupSeparator);
      if (priceMinor === null) context.addIssue(`Enter a price like ${formatPriceInput(4550, currency)}`);
      return priceMinor ?? z.NEVER;
    })
    .pipe(priceMinorSchema);
}
