import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type { PointProp } from "react-native";
import type { GridColumn } from "@/app/calendar/layout/grid-columns";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { useAppSelector } from "@/hooks/use-store";
import { selectClockOffsetMs } from "@/lib/store/clock-slice";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { getInitialScrollY } from "../layout/get-initial-scroll-y";
import type { ScrollAxis } from "./use-grid-scroll";

/**
 * Scrolls to the current time or the start of work when `date` changes and when the active tab is pressed again.
 * Returns the content offset for the first frame.
 */
export function useInitialScroll(
  { ref, offset }: ScrollAxis,
  date: LocalDate,
  columns: GridColumn[],
  metrics: GridMetrics,
): PointProp {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [contentOffset] = useState(() => ({
    x: 0,
    y: getInitialScrollY(columns, Date.now() + clockOffsetMs, metrics),
  }));

  function resetScroll(isAnimated: boolean): void {
    const y = getInitialScrollY(columns, Date.now() + clockOffsetMs, metrics);
    // A scroll view that is already at `y` emits no scroll event.
    offset.set(y);
    ref.current?.scrollTo({ y, animated: isAnimated });
  }

  const handleDateChange = useEffectEvent(() => resetScroll(false));
  useEffect(() => handleDateChange(), [date]);

  const tabPressTargetRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(tabPressTargetRef, () => ({ scrollToTop: () => resetScroll(true) }));
  useScrollToTop(tabPressTargetRef);

  return contentOffset;
}
