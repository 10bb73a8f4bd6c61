import { describe, expect, it } from "vitest";
import { splitIntoRows } from "./split-into-rows";

describe("splitIntoRows", () => {
  it("returns one row if all items fit", () => {
    expect(splitIntoRows([1, 2, 3], 3)).toEqual([[1, 2, 3]]);
  });

  it("balances the rows instead of leaving one item in the last", () => {
    expect(splitIntoRows([1, 2, 3, 4, 5, 6, 7], 3)).toEqual([
      [1, 2, 3],
      [4, 5],
      [6, 7],
    ]);
  });

  it("returns no rows for no items", () => {
    expect(splitIntoRows([], 3)).toEqual([]);
  });
});
