import { expect, it } from "vitest";
import { formatVisitDate, getLetterSection, getRecencySection } from "./client-labels";

const TODAY = "2027-03-08";

it.each([
  ["2027-03-07", "yesterday"],
  ["2027-03-02", "Tuesday"],
  ["2027-03-01", "Mar 1"],
  ["2026-11-20", "Nov 20, 2026"],
  ["2027-03-12", "Fri"],
  ["2027-03-15", "Mar 15"],
])("formatVisitDate formats %s as %s", (date, expected) => {
  expect(formatVisitDate(date, TODAY)).toBe(expected);
});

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
