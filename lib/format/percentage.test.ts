import { expect, it } from "vitest";
import { formatPercentage } from "./percentage";

it.each([
  { part: 2, total: 3, expected: "67%" },
  { part: 0, total: 3, expected: "0%" },
  { part: 1, total: 300, expected: "<1%" },
  { part: 4, total: 3, expected: "100%" },
  { part: 0, total: 0, expected: "–" },
])("formats $part of $total as $expected", ({ part, total, expected }) => {
  expect(formatPercentage(part, total)).toBe(expected);
});
