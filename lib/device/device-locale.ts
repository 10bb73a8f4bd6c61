import { getCalendars, getLocales } from "expo-localization";
import { isDayFirstCountry } from "@/shared/format/date-patterns";

const [locale] = getLocales();
const [calendar] = getCalendars();
const country = locale.regionCode ?? "US";

/** The phone's regional settings at launch. */
export const DEVICE_LOCALE = {
  languageTag: locale.languageTag,
  country,
  currency: locale.currencyCode ?? "USD",
  decimalSeparator: locale.decimalSeparator ?? ".",
  groupSeparator: locale.digitGroupingSeparator ?? ",",
  timeZone: calendar.timeZone ?? "UTC",
  is24HourClock: calendar.uses24hourClock ?? false,
  isDayFirst: isDayFirstCountry(country),
  /** 0 for Sunday. expo-localization counts from 1. */
  firstWeekday: (calendar.firstWeekday ?? 2) - 1,
};
