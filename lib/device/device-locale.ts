import { getCalendars, getLocales } from "expo-localization";

const [locale] = getLocales();
const [calendar] = getCalendars();

/** The phone's regional settings at launch. */
export const DEVICE_LOCALE = {
  languageTag: locale.languageTag,
  country: locale.regionCode ?? "US",
  currency: locale.currencyCode ?? "USD",
  decimalSeparator: locale.decimalSeparator ?? ".",
  groupSeparator: locale.digitGroupingSeparator ?? ",",
  timeZone: calendar.timeZone ?? "UTC",
  is24HourClock: calendar.uses24hourClock ?? false,
  /** 0 for Sunday. expo-localization counts from 1. */
  firstWeekday: (calendar.firstWeekday ?? 2) - 1,
};
