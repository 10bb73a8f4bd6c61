// Hermes on iOS rejects some valid time zones, so every platform uses the FormatJS implementation and its zone data.
// The device locale is read first, because the polyfill replaces the default time zone with UTC.
import "./device/device-locale";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
