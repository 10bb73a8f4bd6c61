import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "./drag-geometry";
import type { ActiveDrag, DragController } from "./use-booking-drag";

export const LONG_PRESS_DURATION_MS = 320;

/** Returns the gesture that moves one booking. `viewOrigin` is the position of the gesture's view in the grid. */
export function createDragGesture(drag: ActiveDrag, viewOrigin: Point, controller: DragController): PanGesture {
  const { pointer, position, scrollX, scrollY, updatePosition, endDrag } = controller;
  const { columnIndex, top } = drag.origin;
  const bookingId = drag.booking.id;
  const startDrag = (): void => controller.startDrag(drag);

  return Gesture.Pan()
    .withTestId(`drag-${bookingId}`)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ x, y }) => {
      "worklet";
      if (pointer.get()) return;
      const start = { x: viewOrigin.x + x - scrollX.get(), y: viewOrigin.y + y - scrollY.get() };
      pointer.set({ bookingId, start, startScrollY: scrollY.get(), translation: { x: 0, y: 0 }, originTop: top });
      position.set({ columnIndex, top });
      scheduleOnRN(startDrag);
    })
    .onUpdate(({ translationX, translationY }) => {
      "worklet";
      const currentPointer = pointer.get();
      if (currentPointer?.bookingId !== bookingId) return;
      pointer.set({ ...currentPointer, translation: { x: translationX, y: translationY } });
      updatePosition();
    })
    .onEnd((_event, isReleased) => {
      "worklet";
      if (pointer.get()?.bookingId !== bookingId) return;
      pointer.set(null);
      scheduleOnRN(endDrag, isReleased ? position.get() : { columnIndex, top });
    });
}
