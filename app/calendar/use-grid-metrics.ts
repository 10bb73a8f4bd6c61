import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMembership } from "@/hooks/use-account";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsCalendarZoomed } from "@/lib/store/preferences-slice";
import { computeGridMetrics, type CalendarMode, type GridMetrics } from "./layout/grid-metrics";

/** The result keeps its identity until a dimension changes, because every block of the grid depends on it. */
export function useGridMetrics(mode: CalendarMode, columnCount: number): GridMetrics {
  const { timeZone, slotStepMin } = useMembership().business;
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const isZoomed = useAppSelector(selectIsCalendarZoomed);
  const insets = useSafeAreaInsets();
  const screenWidth = width - insets.left - insets.right;
  return useMemo(
    () => computeGridMetrics({ mode, columnCount, timeZone, slotStepMin, screenWidth, systemFontScale, isZoomed }),
    [mode, columnCount, timeZone, slotStepMin, screenWidth, systemFontScale, isZoomed],
  );
}
