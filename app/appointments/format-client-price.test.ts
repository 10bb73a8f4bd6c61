import { expect, it, vi } from "vitest";
import { formatClientPrice } from "./format-client-price";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { languageTag: "en-US" } }));

it.each([
  [2500, "€25"],
  [0, null],
])("formats a price of %i minor units as %s", (priceMinor, expected) => {
  expect(formatClientPrice({ priceMinor, currency: "EUR" })).toBe(expected);
});
