import { useCallback } from "react";
import { clamp, scrollTo, useFrameCallback, type FrameInfo } from "react-native-reanimated";
import type { GridScroll, ScrollAxis } from "@/app/calendar/grid/use-grid-scroll";
import { getEdgeScrollSpeed } from "./drag-geometry";
import type { DragController } from "./use-booking-drag";

function scrollAtEdge(axis: ScrollAxis, start: number, translation: number, elapsedMs: number): void {
  "worklet";
  const { ref, offset, isHorizontal, viewportSize, contentSize } = axis;
  const speed = getEdgeScrollSpeed(start + translation, translation, viewportSize);
  const nextOffset = clamp(offset.get() + speed * elapsedMs, 0, Math.max(0, contentSize - viewportSize));
  if (speed === 0 || nextOffset === offset.get()) return;
  offset.set(nextOffset);
  scrollTo(ref, isHorizontal ? nextOffset : 0, isHorizontal ? 0 : nextOffset, false);
}

/** Scrolls the grid while the pointer is near an edge. It runs every frame, so mount it only during a drag. */
export function useEdgeScroll({ pointer, updatePosition }: DragController, { horizontal, vertical }: GridScroll): void {
  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      const currentPointer = pointer.get();
      if (!currentPointer || !timeSincePreviousFrame) return;
      const { start, translation } = currentPointer;
      scrollAtEdge(horizontal, start.x, translation.x, timeSincePreviousFrame);
      scrollAtEdge(vertical, start.y, translation.y, timeSincePreviousFrame);
      updatePosition();
    },
    [pointer, horizontal, vertical, updatePosition],
  );
  useFrameCallback(handleFrame);
}
