import { expect, it } from "vitest";
import { parsePrice } from "./price";

it.each([
  ["19.99", "EUR", 1999],
  ["19,99", "EUR", 1999],
  ["19,9", "EUR", 1990],
  ["19", "EUR", 1900],
  ["19.", "EUR", 1900],
  [".5", "EUR", 50],
  ["0", "EUR", 0],
  [" € 19,99 ", "EUR", 1999],
  ["19.99 EUR", "EUR", 1999],
  ["25,-", "EUR", 2500],
  ["1,200", "USD", 120000],
  ["1,234.50", "USD", 123450],
  ["1.234,50", "EUR", 123450],
  ["1 234,50", "EUR", 123450],
  ["4500", "JPY", 4500],
  ["4,500", "JPY", 4500],
  ["4500.00", "JPY", 4500],
  ["7.250", "KWD", 7250],
  ["٧٫٢٥٠", "KWD", 7250],
  ["４５００", "JPY", 4500],
])("parses %j in %s as %i", (text, currency, expectedPriceMinor) => {
  expect(parsePrice(text, currency, ",")).toBe(expectedPriceMinor);
});

it.each([
  ["", "EUR"],
  ["free", "EUR"],
  ["-5", "EUR"],
  ["2k", "EUR"],
  ["20-30", "EUR"],
  ["19.999", "EUR"],
  ["1.2.3", "EUR"],
  ["45.5", "JPY"],
])("rejects %j in %s", (text, currency) => {
  expect(parsePrice(text, currency, ",")).toBeNull();
});
