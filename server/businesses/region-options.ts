import { getCountries } from "libphonenumber-js";
import { ValidationError } from "@/server/http/errors";
import type { RegionOptions } from "@/shared/schemas/business";

function listNamedCodes(codes: string[], type: "region" | "currency"): { code: string; name: string }[] {
  const displayNames = new Intl.DisplayNames("en", { type });
  return codes
    .map((code) => ({ code, name: displayNames.of(code) ?? code }))
    .sort((first, second) => first.name.localeCompare(second.name, "en"));
}

/** The API serves these lists because Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`. */
export const REGION_OPTIONS: RegionOptions = {
  timeZones: [...Intl.supportedValuesOf("timeZone"), "UTC"],
  countries: listNamedCodes(getCountries(), "region"),
  currencies: listNamedCodes(Intl.supportedValuesOf("currency"), "currency"),
};

/** Accepts aliases too: a phone reports `Asia/Kolkata`, which Node lists as `Asia/Calcutta`. */
function isTimeZone(name: string): boolean {
  try {
    return REGION_OPTIONS.timeZones.includes(
      new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone,
    );
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export function validateRegionFields({ timeZone, currency }: { timeZone?: string; currency?: string }): void {
  if (timeZone !== undefined && !isTimeZone(timeZone)) {
    throw new ValidationError({ timeZone: "Choose a time zone from the list" });
  }
  if (currency !== undefined && !REGION_OPTIONS.currencies.some(({ code }) => code === currency)) {
    throw new ValidationError({ currency: "Choose a currency from the list" });
  }
}
