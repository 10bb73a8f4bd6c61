import { expect, it, vi } from "vitest";
import { getUtcOffsetMin } from "@/shared/scheduling/time-zone";

vi.mock("./device/device-locale", () => ({}));

/** The polyfill reads the phone's language from the default locale of `NumberFormat`. */
class GermanNumberFormat extends Intl.NumberFormat {
  constructor(locale = "de-DE", options?: Intl.NumberFormatOptions) {
    super(locale, options);
  }
}

it("resolves a time zone with only the Intl APIs of Hermes, on a phone in another language", async () => {
  const { Collator, DateTimeFormat, getCanonicalLocales } = Intl;
  vi.stubGlobal("Intl", { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat: GermanNumberFormat });

  await import("./intl-polyfills");

  expect(getUtcOffsetMin(Date.UTC(2027, 2, 9), "Asia/Kolkata")).toBe(330);
});
