import { describe, expect, it } from "vitest";
import { buildGridMetrics } from "@/dev/testing/build-calendar";
import { getEdgeScrollSpeed, snapToGrid } from "./drag-geometry";

const metrics = buildGridMetrics();

describe("snapToGrid", () => {
  it.each([
    ["snaps to the nearest step", 28, 50, { columnIndex: 0, top: 615 }],
    ["keeps a time that is off the grid when only the column changes", 5, 150, { columnIndex: 1, top: 580 }],
    ["stops at the first slot and column", -900, -40, { columnIndex: 0, top: 0 }],
    ["stops at the last slot and column", 2000, 900, { columnIndex: 2, top: 1425 }],
  ])("%s", (_title, deltaY, pointerX, expectedPosition) => {
    expect(snapToGrid({ originTop: 580, deltaY, pointerX }, 1440, metrics)).toEqual(expectedPosition);
  });
});

describe("getEdgeScrollSpeed", () => {
  it.each([
    ["is zero in the middle", 300, 100, 0],
    ["rises towards the end", 570, 100, 0.275],
    ["is capped beyond the start", -50, -100, -0.55],
    ["is zero for a booking that was only picked up near an edge", 590, 3, 0],
  ])("%s", (_title, position, translation, expectedSpeed) => {
    expect(getEdgeScrollSpeed(position, translation, 600)).toBeCloseTo(expectedSpeed);
  });
});
