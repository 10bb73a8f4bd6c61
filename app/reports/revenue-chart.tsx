import { daysInWeek } from "date-fns/constants";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Rect, Svg } from "react-native-svg";
import { Divider } from "@/components/ui/divider";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { formatDate } from "@/lib/format/date";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { ReportDay, ReportPeriod } from "@/shared/schemas/report";
import { formatEarnings } from "./format-earnings";

const CHART_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_RADIUS = 8;
/** The part of a date's column that its bar fills. */
const BAR_WIDTH_FRACTION = 0.78;
/** A horizontal drag of this distance selects bars, and a shorter one can still become a tap or a scroll. */
const DRAG_THRESHOLD = 8;

/** The selected bar has the greater contrast with the card in each theme. */
const BAR_COLORS = {
  light: { selected: "primary", unselected: "highlight" },
  dark: { selected: "onForestAccent", unselected: "primary" },
} as const;

function formatAxisLabel(period: ReportPeriod, date: LocalDate, index: number): string {
  if (period === "week") return formatDate(date, "weekdayInitial");
  return index % daysInWeek === 0 ? formatDate(date, "day") : "";
}

interface RevenueChartProps {
  period: ReportPeriod;
  days: ReportDay[];
  currency: string;
}

/** One bar per date. The highest is selected until the user taps another or drags across the chart. */
export function RevenueChart({ period, days, currency }: RevenueChartProps): ReactNode {
  const { colors, name: themeName } = useTheme();
  const [width, setWidth] = useState(0);
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const maxRevenueMinor = Math.max(...days.map(({ revenueMinor }) => revenueMinor));
  const selectedDay =
    days.find(({ date }) => date === chosenDate) ?? days.find(({ revenueMinor }) => revenueMinor === maxRevenueMinor);
  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;

  function selectDay(day: ReportDay | undefined): void {
    if (!day || day === selectedDay) return;
    playSelectionHaptic();
    setChosenDate(day.date);
  }

  function getBarColor(day: ReportDay): string {
    if (day === selectedDay) return colors[BAR_COLORS[themeName].selected];
    return day.revenueMinor > 0 ? colors[BAR_COLORS[themeName].unselected] : colors.neutralFill;
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .runOnJS(true)
    .onUpdate(({ x }) => selectDay(days[Math.floor(x / columnWidth)]));

  return (
    <>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg aria-hidden width={width} height={CHART_HEIGHT} style={styles.bars}>
            {days.map((day, index) => {
              const height = Math.max((day.revenueMinor / (maxRevenueMinor || 1)) * CHART_HEIGHT, MIN_BAR_HEIGHT);
              return (
                <Rect
                  key={day.date}
                  x={(index + 0.5) * columnWidth - barWidth / 2}
                  y={CHART_HEIGHT - height}
                  width={barWidth}
                  height={height}
                  rx={Math.min(MAX_BAR_RADIUS, barWidth / 3, height / 2)}
                  fill={getBarColor(day)}
                />
              );
            })}
          </Svg>
          <View role="radiogroup" aria-label="Revenue by day" style={styles.columns}>
            {days.map((day, index) => (
              <Touchable
                key={day.date}
                role="radio"
                label={`${formatDate(day.date, "long")}: ${formatEarnings(day, currency)}`}
                aria-checked={day === selectedDay}
                onPress={() => selectDay(day)}
                style={styles.column}
              >
                <View style={styles.axisLabel}>
                  <Text
                    variant={day === selectedDay ? "label" : "secondary"}
                    color={day === selectedDay ? "text" : "textSecondary"}
                    align="center"
                    maxFontSizeMultiplier={1.4}
                  >
                    {formatAxisLabel(period, day.date, index)}
                  </Text>
                </View>
              </Touchable>
            ))}
          </View>
        </View>
      </GestureDetector>
      <Divider />
      {selectedDay && (
        <View style={styles.selection}>
          <Text variant="secondary" color="textSecondary">
            {formatDate(selectedDay.date, "short")}
          </Text>
          <Text variant="label">{formatEarnings(selectedDay, currency)}</Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bars: { position: "absolute" },
  columns: { flexDirection: "row" },
  column: { flex: 1, minWidth: 0, alignItems: "center", paddingTop: CHART_HEIGHT + 6 },
  // Wider than a month's columns, so that two digits stay on one line.
  axisLabel: { width: 32, pointerEvents: "none" },
  selection: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.gap },
});
