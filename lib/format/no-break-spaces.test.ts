import { describe, expect, it } from "vitest";
import { insertNoBreakSpaces } from "./no-break-spaces";

describe("insertNoBreakSpaces", () => {
  it.each([
    ["a time and its day period", "until 2:30 PM", "until 2:30\u00A0PM"],
    ["a duration and its unit", "1 h 30 min", "1\u00A0h 30\u00A0min"],
    ["the parts of a short date", "Mon, Mar 8", "Mon,\u00A0Mar\u00A08"],
    ["the parts of a day-first short date", "Mon, 8 Mar", "Mon,\u00A08\u00A0Mar"],
    ["a short date and its year", "Jan 2, 2028", "Jan\u00A02,\u00A02028"],
    ["a doctor's title and name", "with Dr Okafor", "with Dr\u00A0Okafor"],
    ["a separator and the word before it", "Cut · Ana", "Cut\u00A0· Ana"],
    ["the last two words of a sentence", "Choose a time.", "Choose a\u00A0time."],
  ])("joins %s", (_description, text, expected) => {
    expect(insertNoBreakSpaces(text)).toBe(expected);
  });

  it("leaves two long last words separable", () => {
    expect(insertNoBreakSpaces("Appointments that book themselves.")).toBe("Appointments that book themselves.");
  });

  it("ignores a word that only starts like a unit", () => {
    expect(insertNoBreakSpaces("2 haircuts")).toBe("2 haircuts");
  });
});
