import { describe, expect, it } from "vitest";
import { TEST_TIME_ZONE } from "@/dev/testing/test-time";
import { computeGridMetrics } from "./grid-metrics";

describe("computeGridMetrics", () => {
  it.each([
    { mode: "day", screenWidth: 390, columnCount: 3, expectedCount: 3 },
    { mode: "day", screenWidth: 390, columnCount: 20, expectedCount: 3.15 },
    { mode: "day", screenWidth: 1024, columnCount: 20, expectedCount: 7.15 },
    { mode: "week", screenWidth: 320, columnCount: 7, expectedCount: 7 },
  ] as const)("shows $expectedCount of $columnCount $mode columns at width $screenWidth", (options) => {
    const metrics = computeGridMetrics({ ...options, timeZone: TEST_TIME_ZONE, slotStepMin: 15, systemFontScale: 1 });

    expect(metrics.viewportWidth / metrics.columnWidth).toBeCloseTo(options.expectedCount);
  });
});
