import { expect, it } from "vitest";
import { formatDateRange } from "./date-range";

it.each([
  ["2027-03-12", "2027-03-12", "Fri, Mar 12"],
  ["2027-04-05", "2027-04-09", "Apr 5 – 9"],
  ["2027-03-29", "2027-04-02", "Mar 29 – Apr 2"],
  ["2028-04-03", "2028-04-07", "Apr 3 – 7, 2028"],
  ["2027-12-24", "2028-01-02", "Dec 24, 2027 – Jan 2, 2028"],
])("formats %s to %s as %j", (firstDate, lastDate, expectedLabel) => {
  expect(formatDateRange({ firstDate, lastDate }, "2027-03-08")).toBe(expectedLabel);
});
