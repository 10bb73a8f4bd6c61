import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { createDragGesture, LONG_PRESS_DURATION_MS } from "@/app/calendar/drag/create-drag-gesture";
import type { DragController } from "@/app/calendar/drag/use-booking-drag";
import type { BookingLayout } from "@/app/calendar/layout/compute-booking-layouts";
import type { TouchBounds } from "@/app/calendar/layout/compute-touch-bounds";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { showToast } from "@/components/ui/toast";
import { Touchable } from "@/components/ui/touchable";
import { BOOKING_STATUSES, WALK_IN_LABEL } from "@/constants/booking-statuses";
import { RADII } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTheme } from "@/hooks/use-theme";
import { formatTimeRange } from "@/lib/format/time";
import type { Booking } from "@/shared/schemas/booking";
import { BookingText, type BookingFlag } from "./booking-text";

/** The space between neighbouring blocks. */
const BLOCK_GAP = 2;

interface BookingBlockProps extends BookingLayout, TouchBounds {
  columnIndex: number;
  /** The staff member or the weekday, for screen readers. */
  columnLabel: string;
  metrics: GridMetrics;
  controller: DragController;
  isDragged: boolean;
}

function getFlag({ status, isOutsideHours }: Booking): BookingFlag | undefined {
  const { label } = BOOKING_STATUSES[status];
  if (status === "completed") return { label, icon: "check-circle", color: "success", isSpelledOut: false };
  if (status === "no_show") return { label, icon: "person-off", color: "warning", isSpelledOut: true };
  return isOutsideHours ? { label: "Outside hours", icon: "error", color: "warning", isSpelledOut: true } : undefined;
}

/** Returns why the booking cannot be dragged, or null if it can. */
function getDragRestriction({ status }: Booking, startsOnEarlierDate: boolean, isOnline: boolean): string | null {
  if (!isOnline) return "Reconnect to move bookings.";
  if (status !== "confirmed") return `A booking marked “${BOOKING_STATUSES[status].label}” can’t be moved.`;
  return startsOnEarlierDate ? "Move this booking from the day it starts." : null;
}

export const BookingBlock = memo(function BookingBlock(props: BookingBlockProps): ReactNode {
  const { booking, top, left, height, occupiedHeight, touchTop, touchHeight, columnIndex, metrics, controller } = props;
  const navigation = useNavigation();
  const { colors, tintAlpha } = useTheme();
  const dragRestriction = getDragRestriction(booking, props.startsOnEarlierDate, useIsOnline());
  const gesture = createDragGesture(
    { booking, origin: { columnIndex, top } },
    { x: columnIndex * metrics.columnWidth + left, y: touchTop },
    controller,
  ).enabled(dragRestriction === null);

  const flag = getFlag(booking);
  const timeRange = formatTimeRange(booking.startAt, booking.endAt, metrics.timeZone);
  const labelParts = [booking.clientName ?? WALK_IN_LABEL, booking.serviceName, timeRange, props.columnLabel];
  const width = props.width - BLOCK_GAP - 1;
  const tintStyle = { borderColor: booking.staffColour, backgroundColor: `${booking.staffColour}${tintAlpha}` };
  const hasBuffer = booking.status !== "no_show" && occupiedHeight > height && !props.isDragged;

  function explainDragRestriction(): void {
    if (dragRestriction) showToast({ message: dragRestriction, isError: true });
  }

  return (
    <>
      {hasBuffer && (
        <View
          style={[styles.tint, styles.buffer, tintStyle, { top, left, width, height: occupiedHeight - BLOCK_GAP }]}
        />
      )}
      {height > 0 && (
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            style={[
              styles.touchArea,
              { top: touchTop, height: touchHeight, left, width: props.width },
              props.isDragged && styles.dragged,
            ]}
          >
            <Touchable
              label={[...labelParts, flag?.label].filter(Boolean).join(", ")}
              onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
              onLongPress={explainDragRestriction}
              delayLongPress={LONG_PRESS_DURATION_MS}
              style={StyleSheet.absoluteFill}
            >
              <View
                style={[
                  styles.block,
                  { top: top - touchTop, width, height: height - BLOCK_GAP, backgroundColor: colors.card },
                ]}
              >
                <View style={[StyleSheet.absoluteFill, styles.tint, tintStyle]}>
                  <BookingText booking={booking} flag={flag} width={width} height={height} metrics={metrics} />
                </View>
              </View>
            </Touchable>
          </View>
        </GestureDetector>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  touchArea: { position: "absolute", zIndex: 2 },
  block: { margin: BLOCK_GAP / 2, borderRadius: RADII.block },
  buffer: { position: "absolute", zIndex: 1, margin: BLOCK_GAP / 2, opacity: 0.4, pointerEvents: "none" },
  tint: { borderLeftWidth: 3, borderRadius: RADII.block },
  dragged: { opacity: 0.35 },
});
