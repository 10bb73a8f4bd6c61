import { getCountries } from "libphonenumber-js";
import { ValidationError } from "@/server/http/errors";
import type { Business, RegionOptions } from "@/shared/schemas/business";
import { CURRENCY_BY_COUNTRY } from "./country-currencies";

function listNamedCodes(codes: string[], type: "region" | "currency"): { code: string; name: string }[] {
  const displayNames = new Intl.DisplayNames("en", { type });
  return codes
    .map((code) => ({ code, name: displayNames.of(code) ?? code }))
    .sort((first, second) => first.name.localeCompare(second.name, "en"));
}

/** `Intl` lists these zones under their cities' former names. */
const RENAMED_TIME_ZONES: Record<string, string> = {
  "Africa/Asmera": "Africa/Asmara",
  "America/Godthab": "America/Nuuk",
  "Asia/Calcutta": "Asia/Kolkata",
  "Asia/Katmandu": "Asia/Kathmandu",
  "Asia/Rangoon": "Asia/Yangon",
  "Asia/Saigon": "Asia/Ho_Chi_Minh",
  "Atlantic/Faeroe": "Atlantic/Faroe",
  "Europe/Kiev": "Europe/Kyiv",
};

const INTL_TIME_ZONES = [...Intl.supportedValuesOf("timeZone"), "UTC"];
/** Includes withdrawn currencies, which are not offered but stay valid for a business that uses one. */
const INTL_CURRENCIES = Intl.supportedValuesOf("currency");

/** The API serves these lists because Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`. */
export const REGION_OPTIONS: RegionOptions = {
  timeZones: INTL_TIME_ZONES.map((name) => RENAMED_TIME_ZONES[name] ?? name).sort(),
  countries: listNamedCodes(getCountries(), "region"),
  currencies: listNamedCodes([...new Set(Object.values(CURRENCY_BY_COUNTRY))], "currency"),
  currencyByCountry: CURRENCY_BY_COUNTRY,
};

/** Returns the name under which `REGION_OPTIONS` lists a zone that is given by an alias or in another letter case. */
function findTimeZone(text: string): string | undefined {
  try {
    const name = new Intl.DateTimeFormat("en", { timeZone: text }).resolvedOptions().timeZone;
    return INTL_TIME_ZONES.includes(name) ? (RENAMED_TIME_ZONES[name] ?? name) : undefined;
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

type RegionFields = Pick<Business, "timeZone" | "currency">;

export function parseRegionFields(fields: RegionFields): RegionFields {
  const timeZone = findTimeZone(fields.timeZone);
  if (!timeZone) throw new ValidationError({ timeZone: "Choose a time zone from the list" });
  if (!INTL_CURRENCIES.includes(fields.currency)) {
    throw new ValidationError({ currency: "Choose a currency from the list" });
  }
  return { timeZone, currency: fields.currency };
}
