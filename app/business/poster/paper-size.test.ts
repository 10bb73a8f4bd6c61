import { expect, it } from "vitest";
import { getPaperSize } from "./paper-size";

it.each([
  { country: "US", expected: { width: 612, height: 792 } },
  { country: "DE", expected: { width: 595, height: 842 } },
])("returns the paper size of $country", ({ country, expected }) => {
  expect(getPaperSize(country)).toEqual(expected);
});
