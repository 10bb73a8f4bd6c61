import { useRef } from "react";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectIsCalendarZoomed, toggleCalendarZoom } from "@/lib/store/preferences-slice";
import type { ScrollAxis } from "./use-grid-scroll";

interface GridZoom {
  isZoomed: boolean;
  toggleZoom: () => void;
  /** For the vertical scroll view, which can reach the new offset only once its content has the new height. */
  handleContentSizeChange: () => void;
}

/** Zooms the day view in and out, and keeps the same time at the top of the viewport. */
export function useGridZoom({ ref, offset }: ScrollAxis, minuteHeight: number): GridZoom {
  const dispatch = useAppDispatch();
  const isZoomed = useAppSelector(selectIsCalendarZoomed);
  const pendingTopMinuteRef = useRef<number | null>(null);

  function toggleZoom(): void {
    pendingTopMinuteRef.current = offset.get() / minuteHeight;
    dispatch(toggleCalendarZoom());
  }

  function handleContentSizeChange(): void {
    if (pendingTopMinuteRef.current === null) return;
    ref.current?.scrollTo({ y: pendingTopMinuteRef.current * minuteHeight, animated: false });
    pendingTopMinuteRef.current = null;
  }

  return { isZoomed, toggleZoom, handleContentSizeChange };
}
