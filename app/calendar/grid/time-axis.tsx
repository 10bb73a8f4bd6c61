import { memo, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import type { GridMetrics } from "@/app/calendar/layout/grid-metrics";
import { getOffsetY, listHourMarks } from "@/app/calendar/layout/timeline";
import { useNowMs } from "@/hooks/use-now";
import { defineStyles } from "@/hooks/use-theme";
import { formatShortTime } from "@/lib/format/weekly-hours";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { GridText } from "./grid-text";

const MARK_HEIGHT = 24;
/** An hour label that is closer than this to the current time would be half covered by that time's label. */
const MIN_LABEL_DISTANCE = 20;

/** The hour labels, and the hour lines that run behind the columns. */
export const TimeAxis = memo(function TimeAxis({
  date,
  metrics,
}: {
  date: LocalDate;
  metrics: GridMetrics;
}): ReactNode {
  const styles = useStyles();
  const marks = useMemo(() => listHourMarks(date, metrics), [date, metrics]);
  const nowY = getOffsetY(useNowMs(), date, metrics);
  const { mode, axisWidth, fontScale } = metrics;

  return (
    <View aria-hidden style={styles.axis}>
      {marks.map(({ top, time }) => (
        <View key={top} style={[styles.mark, { top }]}>
          <GridText color="textSecondary" align="right" style={[styles.label, { width: axisWidth }]}>
            {(mode === "week" || Math.abs(top - nowY) >= MIN_LABEL_DISTANCE * fontScale) && formatShortTime(time)}
          </GridText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  axis: { position: "absolute", inset: 0, pointerEvents: "none" },
  mark: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    height: MARK_HEIGHT,
    marginTop: -MARK_HEIGHT / 2,
  },
  label: { paddingRight: 6 },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
