import { describe, expect, it } from "vitest";
import { insertNoBreakSpaces } from "./no-break-spaces";

describe("insertNoBreakSpaces", () => {
  it.each([
    ["a time and its day period", "until 2:30 PM", "until 2:30\u00A0PM"],
    ["a duration and its unit", "1 h 30 min", "1\u00A0h 30\u00A0min"],
    ["a month and its day", "Mon, Mar 8", "Mon, Mar\u00A08"],
    ["a separator and the word before it", "Cut · Ana", "Cut\u00A0· Ana"],
  ])("joins %s", (_description, text, expected) => {
    expect(insertNoBreakSpaces(text)).toBe(expected);
  });

  it("ignores a word that only starts like a unit", () => {
    expect(insertNoBreakSpaces("2 haircuts")).toBe("2 haircuts");
  });
});
