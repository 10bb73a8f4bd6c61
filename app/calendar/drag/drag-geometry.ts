import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";

/** The part of the viewport, at each end, in which a drag scrolls. */
const EDGE_ZONE_FRACTION = 0.1;
/** In points per millisecond. */
const MAX_EDGE_SCROLL_SPEED = 0.55;
/** A booking that is picked up near an edge scrolls only once the pointer has moved this far along the axis. */
const MIN_EDGE_TRANSLATION = 12;

export interface Point {
  x: number;
  y: number;
}

export interface GridPosition {
  columnIndex: number;
  top: number;
}

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function isSamePosition(first: GridPosition, second: GridPosition): boolean {
  "worklet";
  return first.columnIndex === second.columnIndex && first.top === second.top;
}

/**
 * Returns the position of a block that has moved by `deltaY` from `originTop`, with the pointer at `pointerX`.
 * A move of less than half a step keeps the original time, even if that is off the grid.
 */
export function snapToGrid(
  { originTop, deltaY, pointerX }: { originTop: number; deltaY: number; pointerX: number },
  gridHeight: number,
  { slotStepMin, minuteHeight, columnWidth, columnCount }: GridMetrics,
): GridPosition {
  "worklet";
  const slotHeight = slotStepMin * minuteHeight;
  const slotIndex = clampValue(
    Math.round((originTop + deltaY) / slotHeight),
    0,
    Math.round(gridHeight / slotHeight) - 1,
  );
  return {
    columnIndex: clampValue(Math.floor(pointerX / columnWidth), 0, columnCount - 1),
    top: Math.abs(deltaY) < slotHeight / 2 ? originTop : Math.round(slotIndex * slotHeight),
  };
}

/** Returns the scroll speed along one axis, in points per millisecond, for a pointer at `position` in the viewport. */
export function getEdgeScrollSpeed(position: number, translation: number, viewportSize: number): number {
  "worklet";
  if (Math.abs(translation) < MIN_EDGE_TRANSLATION) return 0;
  const zoneSize = viewportSize * EDGE_ZONE_FRACTION;
  const startDepth = clampValue(1 - position / zoneSize, 0, 1);
  const endDepth = clampValue(1 - (viewportSize - position) / zoneSize, 0, 1);
  return (endDepth - startDepth) * MAX_EDGE_SCROLL_SPEED;
}
