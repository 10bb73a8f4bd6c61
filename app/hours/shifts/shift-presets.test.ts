import { expect, it } from "vitest";
import { buildShift } from "@/dev/testing/fixtures";
import { applyShiftPreset } from "./shift-presets";

it("keeps only the breaks inside the preset's shift", () => {
  const shifts = [buildShift("09:00-17:00", ["10:00-10:15", "14:00-14:30"])];

  expect(applyShiftPreset(shifts, [{ start: "12:00", end: "20:00" }])).toEqual([
    buildShift("12:00-20:00", ["14:00-14:30"]),
  ]);
});
