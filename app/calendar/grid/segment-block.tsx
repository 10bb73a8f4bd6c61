import { useNavigation } from "@react-navigation/native";
import { memo, useRef, useState, type ReactNode } from "react";
import { Pressable, View, type GestureResponderEvent } from "react-native";
import type { ColumnSegment } from "@/app/calendar/layout/column-segments";
import { hasRoomForLabels, type GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { getColumnHeight, getOffsetY, getSlotStartMs, getVerticalBounds } from "@/app/calendar/layout/timeline";
import { Icon } from "@/components/ui/icon";
import { RADII } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import { defineStyles, useTheme } from "@/hooks/use-theme";
import { formatTime, formatTimeRange, omitDayPeriod } from "@/lib/format/time";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import { GridText } from "./grid-text";

/** Keeps a touch that turns into a scroll from highlighting a slot. */
const PRESS_DELAY_MS = 80;
const SHADE_OPACITIES = { light: 0.1, dark: 0.5 };

const SEGMENT_LABELS: Record<ColumnSegment["type"], string> = {
  free: "Free",
  break: "Break",
  autoBreak: "Automatic break",
  nonWorking: "Not working",
};

interface SegmentBlockProps {
  segment: ColumnSegment;
  isReadOnly: boolean;
  column: CalendarColumn;
  columnLabel: string;
  metrics: GridMetrics;
}

/** Free time, a break or non-working time. A tap books the slot under the pointer; a screen reader books the start. */
export const SegmentBlock = memo(function SegmentBlock({
  segment,
  isReadOnly,
  column: { date, staffId },
  columnLabel,
  metrics,
}: SegmentBlockProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useNavigation();
  const canBook = useIsOnline() && !isReadOnly;
  const [highlightedStartMs, setHighlightedStartMs] = useState<number | null>(null);
  const pressedStartMsRef = useRef<number | null>(null);
  const { type, startMs, endMs } = segment;
  const { top, height } = getVerticalBounds(segment, date, metrics);
  const isAllDay = height === getColumnHeight(date, metrics);
  const timeLabel = isAllDay ? "all day" : formatTimeRange(startMs, endMs, metrics.timeZone);

  function openNewBooking(): void {
    const startAt = new Date(pressedStartMsRef.current ?? startMs).toISOString();
    pressedStartMsRef.current = null;
    if (canBook) navigation.navigate("NewBooking", { startAt, staffId });
  }

  function highlightSlot({ nativeEvent }: GestureResponderEvent): void {
    pressedStartMsRef.current = getSlotStartMs(top + nativeEvent.locationY, startMs, date, metrics);
    setHighlightedStartMs(pressedStartMsRef.current);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${SEGMENT_LABELS[type]}, ${timeLabel}, ${columnLabel}`}
      accessibilityHint="Adds a booking"
      disabled={!canBook}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={highlightSlot}
      onPressOut={() => setHighlightedStartMs(null)}
      onPress={openNewBooking}
      onAccessibilityTap={openNewBooking}
      style={[styles.segment, { top, height }]}
    >
      {type === "nonWorking" && <View style={[styles.shade, { opacity: SHADE_OPACITIES[theme.name] }]} />}
      {(type === "break" || type === "autoBreak") && (
        <View style={styles.break}>
          {height >= metrics.minBlockHeight && (
            <View style={styles.breakLabel}>
              <Icon name={type === "break" ? "local-cafe" : "autorenew"} size={13} color="textSecondary" />
              {hasRoomForLabels(metrics) && (
                <GridText color="textSecondary" style={styles.breakText}>
                  {SEGMENT_LABELS.break}
                </GridText>
              )}
            </View>
          )}
        </View>
      )}
      {highlightedStartMs !== null && (
        <View style={[styles.highlight, { top: getOffsetY(highlightedStartMs, date, metrics) - top }]}>
          <GridText variant="captionStrong" color="onPrimary" align="center">
            {omitDayPeriod(formatTime(highlightedStartMs, metrics.timeZone))}
          </GridText>
        </View>
      )}
    </Pressable>
  );
});

// The children ignore touches, so that `locationY` is relative to the segment.
const useStyles = defineStyles((colors) => ({
  segment: { position: "absolute", left: 0, right: 0 },
  // The shade covers the column border too, which would otherwise match its colour.
  shade: { flex: 1, marginLeft: -1, backgroundColor: colors.backdrop, pointerEvents: "none" },
  break: { flex: 1, margin: 1, borderRadius: RADII.block, backgroundColor: colors.neutralFill, pointerEvents: "none" },
  breakLabel: { flexDirection: "row", alignItems: "center", gap: 4, paddingLeft: 7, paddingTop: 3 },
  breakText: { flexShrink: 1 },
  highlight: {
    position: "absolute",
    left: 1,
    right: 1,
    paddingVertical: 4,
    borderRadius: RADII.block,
    backgroundColor: colors.primary,
    pointerEvents: "none",
  },
}));
