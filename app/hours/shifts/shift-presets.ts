import type { DayShift, TimeRange } from "@/shared/schemas/hours";

export const SHIFT_PRESETS: TimeRange[][] = [
  [{ start: "09:00", end: "17:00" }],
  [{ start: "10:00", end: "18:00" }],
  [
    { start: "09:00", end: "12:00" },
    { start: "14:00", end: "20:00" },
  ],
  [{ start: "09:00", end: "13:00" }],
  [{ start: "08:00", end: "16:00" }],
  [{ start: "12:00", end: "20:00" }],
];

/** Returns the ranges of `preset` as shifts, with those breaks of `shifts` that lie inside them. */
export function applyShiftPreset(shifts: DayShift[], preset: TimeRange[]): DayShift[] {
  const breaks = shifts.flatMap((shift) => shift.breaks);
  return preset.map((range) => ({
    ...range,
    breaks: breaks.filter(({ start, end }) => range.start < start && end < range.end),
  }));
}
