import { describe, expect, it } from "vitest";
import { computeTouchBounds } from "./compute-touch-bounds";

function buildBlock(top: number, height: number, left = 0) {
  return { top, height, left, width: 50 };
}

describe("computeTouchBounds", () => {
  it("leaves a tall block unchanged", () => {
    const block = buildBlock(100, 48);

    expect(computeTouchBounds(block, [block])).toEqual({ touchTop: 100, touchHeight: 48 });
  });

  it.each([
    ["extends equally up and down in free time", [], { touchTop: 90, touchHeight: 44 }],
    ["extends down after another block", [buildBlock(40, 60)], { touchTop: 100, touchHeight: 44 }],
    ["extends up before another block", [buildBlock(124, 60)], { touchTop: 80, touchHeight: 44 }],
    ["never covers another block", [buildBlock(40, 60), buildBlock(130, 60)], { touchTop: 100, touchHeight: 30 }],
    [
      "leaves half of a gap to another short block",
      [buildBlock(40, 60), buildBlock(140, 24)],
      { touchTop: 100, touchHeight: 32 },
    ],
    ["ignores a block beside it", [buildBlock(90, 60, 50)], { touchTop: 90, touchHeight: 44 }],
  ])("for a short block, %s", (_title, neighbours, expectedBounds) => {
    const block = buildBlock(100, 24);

    expect(computeTouchBounds(block, [block, ...neighbours])).toEqual(expectedBounds);
  });

  it("does not extend above the column", () => {
    const block = buildBlock(0, 24);

    expect(computeTouchBounds(block, [block])).toEqual({ touchTop: 0, touchHeight: 44 });
  });
});
