import type { ReactNode } from "react";
import { View } from "react-native";
import type { GridColumn } from "@/app/calendar/layout/grid-columns";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { getOffsetY } from "@/app/calendar/layout/timeline";
import { RADII } from "@/constants/theme";
import { useNowMs } from "@/hooks/use-now";
import { defineStyles } from "@/hooks/use-theme";
import { formatLocalTime, omitDayPeriod } from "@/lib/format/time";
import { toLocalDate, toLocalTime } from "@/shared/scheduling/time-zone";
import { GridText } from "./grid-text";

const ROW_HEIGHT = 28;
const DOT_SIZE = 8;

/** Crosses every column of today's day view, or today's column of the week view. */
export function CurrentTimeLine({ columns, metrics }: { columns: GridColumn[]; metrics: GridMetrics }): ReactNode {
  const styles = useStyles();
  const nowMs = useNowMs();
  const { timeZone, axisWidth, columnWidth } = metrics;
  const today = toLocalDate(nowMs, timeZone);
  const columnIndex = columns.findIndex(({ date }) => date === today);
  if (columnIndex === -1) return null;

  const top = getOffsetY(nowMs, today, metrics);
  if (metrics.mode === "week") {
    return (
      <View style={[styles.row, { top, left: axisWidth + columnIndex * columnWidth, width: columnWidth }]}>
        <View style={styles.dot} />
        <View style={styles.line} />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.row, styles.fullWidth, { top }]}>
      <View style={[styles.capsule, { minWidth: axisWidth - 6 }]}>
        <GridText variant="captionStrong" color="onPrimary" align="center">
          {omitDayPeriod(formatLocalTime(toLocalTime(nowMs, timeZone)))}
        </GridText>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    height: ROW_HEIGHT,
    marginTop: -ROW_HEIGHT / 2,
    pointerEvents: "none",
  },
  fullWidth: { left: 4, right: 0 },
  capsule: { paddingHorizontal: 4, paddingVertical: 1, borderRadius: RADII.pill, backgroundColor: colors.danger },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.danger,
  },
  line: { flex: 1, height: 1.5, backgroundColor: colors.danger },
}));
