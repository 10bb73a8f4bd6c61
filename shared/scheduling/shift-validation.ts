import type { LocalTime } from "./local-time";

export const MAX_SHIFTS_PER_DAY = 8;
export const MAX_BREAKS_PER_SHIFT = 8;

interface LocalTimeRange {
  start: LocalTime;
  end: LocalTime;
}

function isEmptyRange({ start, end }: LocalTimeRange): boolean {
  return end <= start;
}

function hasOverlappingRanges(ranges: LocalTimeRange[]): boolean {
  return ranges.some((range, index) =>
    ranges.slice(index + 1).some((other) => range.start < other.end && other.start < range.end),
  );
}

/** Returns the user-facing reason why the shifts of one day are invalid, or null if they are valid. */
export function findShiftError(shifts: (LocalTimeRange & { breaks: LocalTimeRange[] })[]): string | null {
  if (shifts.length > MAX_SHIFTS_PER_DAY) return `there can be at most ${MAX_SHIFTS_PER_DAY} shifts`;
  if (shifts.some(isEmptyRange)) return "a shift must end after it starts";
  if (hasOverlappingRanges(shifts)) return "two shifts overlap";
  for (const shift of shifts) {
    if (shift.breaks.length > MAX_BREAKS_PER_SHIFT) return `a shift can have at most ${MAX_BREAKS_PER_SHIFT} breaks`;
    if (shift.breaks.some(isEmptyRange)) return "a break must end after it starts";
    if (shift.breaks.some(({ start, end }) => start < shift.start || end > shift.end)) {
      return "a break is outside its shift";
    }
    if (hasOverlappingRanges(shift.breaks)) return "two breaks overlap";
  }
  return null;
}
