import { describe, expect, it } from "vitest";
import { TEST_TIME_ZONE } from "@/dev/testing/test-time";
import { computeGridMetrics } from "./grid-metrics";

const OPTIONS = {
  mode: "day",
  columnCount: 3,
  screenWidth: 390,
  timeZone: TEST_TIME_ZONE,
  slotStepMin: 15,
  systemFontScale: 1,
  isZoomed: false,
} as const;

describe("computeGridMetrics", () => {
  it.each([
    { mode: "day", screenWidth: 390, columnCount: 3, expectedCount: 3 },
    { mode: "day", screenWidth: 390, columnCount: 20, expectedCount: 3.15 },
    { mode: "day", screenWidth: 1024, columnCount: 20, expectedCount: 7.15 },
    { mode: "week", screenWidth: 320, columnCount: 7, expectedCount: 7 },
  ] as const)("shows $expectedCount of $columnCount $mode columns at width $screenWidth", (options) => {
    const metrics = computeGridMetrics({ ...OPTIONS, ...options });

    expect(metrics.viewportWidth / metrics.columnWidth).toBeCloseTo(options.expectedCount);
  });

  it("shows two staff members and a part of the third with large text", () => {
    const metrics = computeGridMetrics({ ...OPTIONS, systemFontScale: 1.4 });

    expect(metrics.viewportWidth / metrics.columnWidth).toBeCloseTo(2.15);
  });

  it.each([
    [15, 45],
    [10, 46],
  ] as const)("zoomed in, makes a step of %i minutes %i points high", (slotStepMin, expectedHeight) => {
    const { minuteHeight } = computeGridMetrics({ ...OPTIONS, slotStepMin, isZoomed: true });

    expect(slotStepMin * minuteHeight).toBeCloseTo(expectedHeight);
  });
});
