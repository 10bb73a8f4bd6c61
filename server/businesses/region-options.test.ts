import { expect, it } from "vitest";
import { REGION_OPTIONS } from "./region-options";

const { countries, currencies, currencyByCountry } = REGION_OPTIONS;

it.each([
  ["GB", "GBP"],
  ["DE", "EUR"],
  ["EC", "USD"],
])("gives the currency of %s as %s", (country, expected) => {
  expect(currencyByCountry[country]).toBe(expected);
});

it("gives a currency for every country", () => {
  expect(countries.filter(({ code }) => !currencyByCountry[code])).toEqual([]);
});

it("lists no withdrawn currency", () => {
  expect(currencies.map(({ code }) => code)).not.toContain("DEM");
});
