import { expect, it } from "vitest";
import { describeRevenueChange } from "./describe-revenue-change";

it.each([
  { revenueMinor: 10_800, expected: { label: "+8%", tone: "primary" } },
  { revenueMinor: 7500, expected: { label: "−25%", tone: "warning" } },
  { revenueMinor: 9990, expected: { label: "Steady", tone: "neutral" } },
])("describes $revenueMinor after 10000 as $expected.label", ({ revenueMinor, expected }) => {
  expect(describeRevenueChange(revenueMinor, 10_000)).toEqual(expected);
});

it("returns null if the previous period had no revenue", () => {
  expect(describeRevenueChange(2500, 0)).toBeNull();
});
