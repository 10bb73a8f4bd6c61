import { millisecondsInMinute } from "date-fns/constants";

/** A half-open range of time in epoch milliseconds: `startMs` is included, `endMs` is not. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** Returns true if one of `containers` covers all of `interval`. */
export function isWithinAny(interval: Interval, containers: readonly Interval[]): boolean {
  return containers.some(({ startMs, endMs }) => startMs <= interval.startMs && interval.endMs <= endMs);
}

export function sortIntervals<T extends Interval>(intervals: readonly T[]): T[] {
  return [...intervals].sort((first, second) => first.startMs - second.startMs);
}

/** Returns the union of `intervals` in ascending order. Intervals that touch become one. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of sortIntervals(intervals)) {
    const previous = merged.at(-1);
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

/** Returns the parts of `intervals` that no interval in `exclusions` covers. */
export function subtractIntervals(intervals: readonly Interval[], exclusions: readonly Interval[]): Interval[] {
  const mergedExclusions = mergeIntervals(exclusions);
  const remainder: Interval[] = [];
  for (const interval of intervals) {
    let startMs = interval.startMs;
    for (const exclusion of mergedExclusions) {
      if (exclusion.endMs <= startMs) continue;
      if (exclusion.startMs >= interval.endMs) break;
      if (exclusion.startMs > startMs) remainder.push({ startMs, endMs: exclusion.startMs });
      startMs = exclusion.endMs;
    }
    if (startMs < interval.endMs) remainder.push({ startMs, endMs: interval.endMs });
  }
  return remainder;
}

export function sumMinutes(intervals: Interval[]): number {
  const totalMs = intervals.reduce((sumMs, { startMs, endMs }) => sumMs + endMs - startMs, 0);
  return Math.round(totalMs / millisecondsInMinute);
}

/** Converts a range of ISO 8601 instants, as the API sends it. */
export function parseInterval(range: { startAt: string; endAt: string }): Interval {
  return { startMs: Date.parse(range.startAt), endMs: Date.parse(range.endAt) };
}

export function serializeInterval({ startMs, endMs }: Interval): { startAt: string; endAt: string } {
  return { startAt: new Date(startMs).toISOString(), endAt: new Date(endMs).toISOString() };
}
