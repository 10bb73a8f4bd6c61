import { expect, it } from "vitest";
import { getLetterSection, getRecencySection } from "./client-sections";

const TODAY = "2027-03-08";

it.each([
  ["ada", "A"],
  ["Émile", "E"],
  ["Øystein", "O"],
  ["Иван", "И"],
  ["李明", "李"],
  ["4 Paws", "#"],
])("getLetterSection sorts %s under %s", (name, expected) => {
  expect(getLetterSection(name)).toBe(expected);
});

it.each([
  ["2027-03-08", "Today"],
  ["2027-03-01", "Past 7 days"],
  ["2027-02-28", "Past 30 days"],
  ["2026-03-08", "Earlier"],
  [null, "No visits yet"],
])("getRecencySection sorts a last visit on %s under %s", (date, expected) => {
  expect(getRecencySection(date, TODAY)).toBe(expected);
});
