import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { getDrawnTimeOff, getFirstUncoveredMs } from "@/app/calendar/layout/column-segments";
import { hasRoomForLabels, type GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { getOffsetY, getVerticalBounds } from "@/app/calendar/layout/timeline";
import { Touchable } from "@/components/ui/touchable";
import { RADII } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { formatTimeRange } from "@/lib/format/time";
import type { CalendarColumn } from "@/shared/schemas/calendar";
import { GridText } from "./grid-text";
import { StripePattern } from "./stripe-pattern";

interface TimeOffBlockProps {
  timeOff: CalendarColumn["timeOff"][number];
  column: CalendarColumn;
  columnLabel: string;
  metrics: GridMetrics;
}

export function TimeOffBlock({ timeOff, column, columnLabel, metrics }: TimeOffBlockProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { date, staffId } = column;
  const interval = getDrawnTimeOff(timeOff, column, metrics.timeZone);
  const { top, height } = getVerticalBounds(interval, date, metrics);
  const labelTop = getOffsetY(getFirstUncoveredMs(interval, column), date, metrics) - top;
  const timeRange = formatTimeRange(interval.startMs, interval.endMs, metrics.timeZone);
  const hasFullLabel = hasRoomForLabels(metrics);

  return (
    <Touchable
      label={["Time off", timeOff.reason, timeRange, columnLabel].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("TimeOffForm", { staffId, timeOff })}
      style={[styles.block, { top, height }]}
    >
      <StripePattern width={metrics.columnWidth} height={height} />
      {height >= metrics.minBlockHeight && (
        <View style={[styles.label, { marginTop: labelTop }]}>
          <GridText variant="captionStrong" color="textSecondary">
            {hasFullLabel ? "Time off" : "Off"}
          </GridText>
          {hasFullLabel && timeOff.reason !== null && height >= 2 * metrics.minBlockHeight && (
            <GridText color="textSecondary">{timeOff.reason}</GridText>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  block: {
    position: "absolute",
    left: 0,
    right: 0,
    zIndex: 1,
    alignItems: "flex-start",
    padding: 3,
    overflow: "hidden",
  },
  label: { maxWidth: "100%", paddingHorizontal: 5, borderRadius: RADII.block, backgroundColor: colors.card },
}));
