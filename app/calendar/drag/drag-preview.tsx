import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { BookingText } from "@/app/calendar/grid/booking-text";
import type { GridScroll } from "@/app/calendar/grid/use-grid-scroll";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { FLOATING_SHADOW, RADII, TONES } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { Booking } from "@/shared/schemas/booking";
import { describeConflict } from "./describe-conflict";
import type { DropTarget } from "./resolve-drop-target";
import { RETURN_DURATION_MS, type DragController } from "./use-booking-drag";
import { useEdgeScroll } from "./use-edge-scroll";

const SNAP_DURATION_MS = 70;
const BORDER_WIDTH = 2;

interface DragPreviewProps {
  booking: Booking;
  target: DropTarget;
  metrics: GridMetrics;
  controller: DragController;
  scroll: GridScroll;
}

/** The copy of a booking that follows the pointer from slot to slot. */
export function DragPreview({ booking, target, metrics, controller, scroll }: DragPreviewProps): ReactNode {
  const { colors } = useTheme();
  const { pointer, position } = controller;
  const { columnWidth, minuteHeight, minBlockHeight } = metrics;
  useEdgeScroll(controller, scroll);

  const positionStyle = useAnimatedStyle(() => {
    const { columnIndex, top } = position.get();
    const timing = { duration: pointer.get() ? SNAP_DURATION_MS : RETURN_DURATION_MS };
    return {
      transform: [
        { translateX: withTiming(columnIndex * columnWidth, timing) },
        { translateY: withTiming(top, timing) },
      ],
    };
  });

  const conflict = describeConflict(target);
  const { foreground, background } = TONES[conflict?.tone ?? "primary"];
  const height = Math.max(
    differenceInMinutes(target.endAt, target.startAt) * minuteHeight,
    minBlockHeight + BORDER_WIDTH,
  );
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.preview,
        { width: columnWidth, height, borderColor: colors[foreground], backgroundColor: colors[background] },
        positionStyle,
      ]}
    >
      <BookingText
        booking={{ ...booking, startAt: target.startAt, endAt: target.endAt }}
        flag={conflict && { label: conflict.label, color: foreground, isSpelledOut: true }}
        width={columnWidth}
        height={height - BORDER_WIDTH}
        metrics={metrics}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: "absolute",
    top: 0,
    left: 0,
    zIndex: 3,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.block,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
});
