import { expect, it } from "vitest";
import { getInitials, getShortName } from "./name";

it.each([
  ["Ana Silva", "Ana"],
  ["Dr. Ngozi Okafor", "Dr. Okafor"],
  ["Miss Lee", "Miss Lee"],
  ["Frau Dr. Anne Müller", "Frau Müller"],
  ["李", "李"],
  ["Former client", "Former client"],
])("shortens %s to %s", (name, expected) => {
  expect(getShortName(name)).toBe(expected);
});

it.each([
  ["Zoë Ann O'Dwyer", 2, "ZO"],
  ["Zoë Ann O'Dwyer", 1, "Z"],
  ["Dr. Ngozi Okafor", 2, "NO"],
  ["(mia)", 2, "M"],
] as const)("abbreviates %s to at most %i initials: %s", (name, maxLength, expected) => {
  expect(getInitials(name, maxLength)).toBe(expected);
});
