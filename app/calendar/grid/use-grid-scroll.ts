import { useMemo, useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import type Animated from "react-native-reanimated";
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-add-button";

export interface ScrollAxis {
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  isHorizontal: boolean;
  viewportSize: number;
  contentSize: number;
}

interface ScrollViewProps {
  ref: AnimatedRef<Animated.ScrollView>;
  onScroll: ScrollHandlerProcessed;
}

export interface GridScroll {
  horizontal: ScrollAxis;
  vertical: ScrollAxis;
  gridHeight: number;
  firstVisibleColumnIndex: number;
  horizontalProps: ScrollViewProps;
  verticalProps: ScrollViewProps;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
}

function useScrollAxis(isHorizontal: boolean, viewportSize: number, contentSize: number): ScrollAxis {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  return useMemo(
    () => ({ ref, offset, isHorizontal, viewportSize, contentSize }),
    [ref, offset, isHorizontal, viewportSize, contentSize],
  );
}

/** Tracks both scroll offsets on the UI thread. Only reaching another column causes a render. */
export function useGridScroll(
  { viewportWidth, columnWidth, columnCount }: GridMetrics,
  gridHeight: number,
): GridScroll {
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
  const [firstVisibleColumnIndex, setFirstVisibleColumnIndex] = useState(0);
  const horizontal = useScrollAxis(true, viewportWidth, columnWidth * columnCount);
  const vertical = useScrollAxis(false, viewportHeight, gridHeight + FLOATING_BUTTON_CLEARANCE);
  const scrollX = horizontal.offset;
  const scrollY = vertical.offset;
  const reportedColumnIndex = useSharedValue(0);

  const handleHorizontalScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
    const columnIndex = Math.floor(contentOffset.x / columnWidth);
    if (columnIndex === reportedColumnIndex.get()) return;
    reportedColumnIndex.set(columnIndex);
    scheduleOnRN(setFirstVisibleColumnIndex, columnIndex);
  });
  const handleVerticalScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y));

  return {
    horizontal,
    vertical,
    gridHeight,
    firstVisibleColumnIndex,
    horizontalProps: { ref: horizontal.ref, onScroll: handleHorizontalScroll },
    verticalProps: { ref: vertical.ref, onScroll: handleVerticalScroll },
    handleViewportLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
  };
}
