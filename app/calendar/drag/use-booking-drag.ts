import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { GridScroll } from "@/app/calendar/grid/use-grid-scroll";
import type { GridColumn } from "@/app/calendar/layout/grid-columns";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { playImpactHaptic, playSelectionHaptic } from "@/lib/device/haptics";
import type { Booking } from "@/shared/schemas/booking";
import { isSamePosition, snapToGrid, type GridPosition, type Point } from "./drag-geometry";
import { resolveDropTarget } from "./resolve-drop-target";
import { useBookingMove } from "./use-booking-move";

export const RETURN_DURATION_MS = 240;

/** The pointer that holds a booking. `start` is where it picked the booking up, relative to the viewport. */
interface DragPointer {
  bookingId: string;
  start: Point;
  startScrollY: number;
  translation: Point;
  originTop: number;
}

/** A booking from when it is picked up until it has been saved or has returned to `origin`. */
export interface ActiveDrag {
  booking: Booking;
  origin: GridPosition;
}

/** What the gesture of each booking calls. Its identity is stable, so a drag does not re-render the bookings. */
export interface DragController {
  pointer: SharedValue<DragPointer | null>;
  position: SharedValue<GridPosition>;
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  /** A worklet that recomputes `position` after the pointer or the grid has moved. */
  updatePosition: () => void;
  startDrag: (drag: ActiveDrag) => void;
  endDrag: (dropPosition: GridPosition) => void;
}

interface BookingDrag {
  controller: DragController;
  activeDrag: ActiveDrag | null;
  /** A copy of `controller.position` for rendering. */
  targetPosition: GridPosition;
}

const INITIAL_POSITION: GridPosition = { columnIndex: 0, top: 0 };

function isInOriginColumn({ booking, origin }: ActiveDrag, columns: GridColumn[]): boolean {
  return columns[origin.columnIndex]?.data?.bookings.some(({ id }) => id === booking.id) ?? false;
}

export function useBookingDrag(columns: GridColumn[], metrics: GridMetrics, scroll: GridScroll): BookingDrag {
  const { offset: scrollX } = scroll.horizontal;
  const { offset: scrollY } = scroll.vertical;
  const { gridHeight } = scroll;
  const moveBooking = useBookingMove();
  const pointer = useSharedValue<DragPointer | null>(null);
  const position = useSharedValue(INITIAL_POSITION);
  const [activeDrag, setActiveDrag] = useState<ActiveDrag | null>(null);
  const [targetPosition, setTargetPosition] = useState(INITIAL_POSITION);
  const heldDragRef = useRef<ActiveDrag | null>(null);

  async function dropBooking(drag: ActiveDrag, dropPosition: GridPosition): Promise<void> {
    const { booking, origin } = drag;
    const column = columns[dropPosition.columnIndex];
    const isMoved =
      column !== undefined &&
      !isSamePosition(dropPosition, origin) &&
      (await moveBooking(booking, resolveDropTarget(booking, column, dropPosition.top, metrics)));
    // The user can pick up the next booking before this one is saved.
    const clearDrag = (): void => setActiveDrag((current) => (current === drag ? null : current));
    if (isMoved || heldDragRef.current) return clearDrag();
    position.set(origin);
    setTimeout(clearDrag, RETURN_DURATION_MS);
  }

  const dropBookingRef = useRef(dropBooking);
  useEffect(() => {
    dropBookingRef.current = dropBooking;
  });

  const startDrag = useCallback((drag: ActiveDrag) => {
    playImpactHaptic();
    heldDragRef.current = drag;
    setActiveDrag(drag);
    setTargetPosition(drag.origin);
  }, []);

  const endDrag = useCallback((dropPosition: GridPosition) => {
    const drag = heldDragRef.current;
    heldDragRef.current = null;
    if (drag) void dropBookingRef.current(drag, dropPosition);
  }, []);

  const reportPosition = useCallback((nextPosition: GridPosition) => {
    playSelectionHaptic();
    setTargetPosition(nextPosition);
  }, []);

  const updatePosition = useCallback(() => {
    "worklet";
    const currentPointer = pointer.get();
    if (!currentPointer) return;
    const { start, startScrollY, translation, originTop } = currentPointer;
    const deltaY = translation.y + scrollY.get() - startScrollY;
    const pointerX = start.x + translation.x + scrollX.get();
    const nextPosition = snapToGrid({ originTop, deltaY, pointerX }, gridHeight, metrics);
    if (isSamePosition(nextPosition, position.get())) return;
    position.set(nextPosition);
    scheduleOnRN(reportPosition, nextPosition);
  }, [pointer, position, scrollX, scrollY, gridHeight, metrics, reportPosition]);

  // A live update can remove the held booking from its column, and an unmounted gesture reports no end.
  useEffect(() => {
    const drag = heldDragRef.current;
    if (!drag || isInOriginColumn(drag, columns)) return;
    pointer.set(null);
    endDrag(drag.origin);
  }, [columns, pointer, endDrag]);

  const controller = useMemo(
    () => ({ pointer, position, scrollX, scrollY, updatePosition, startDrag, endDrag }),
    [pointer, position, scrollX, scrollY, updatePosition, startDrag, endDrag],
  );
  // The user can open another date while a move is being saved.
  const isDragVisible = activeDrag !== null && isInOriginColumn(activeDrag, columns);
  return { controller, activeDrag: isDragVisible ? activeDrag : null, targetPosition };
}
