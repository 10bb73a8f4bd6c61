import type { ReactNode } from "react";
import { View } from "react-native";
import { RADII } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import type { DayShift, TimeRange } from "@/shared/schemas/hours";
import { getDurationMin, listWorkingRanges } from "../shifts/shift-editing";

const MIN_SCALE: TimeRange = { start: "07:00", end: "21:00" };

/** Returns the range that the timelines of one week share: `MIN_SCALE`, extended to contain `shifts`. */
export function getTimelineScale(shifts: DayShift[]): TimeRange {
  return shifts.reduce(
    (scale, { start, end }) => ({
      start: start < scale.start ? start : scale.start,
      end: end > scale.end ? end : scale.end,
    }),
    MIN_SCALE,
  );
}

/** Draws the working time of one day as bars on a track. A break is a gap. */
export function DayTimeline({ shifts, scale }: { shifts: DayShift[]; scale: TimeRange }): ReactNode {
  const styles = useStyles();

  function toPercentage(range: TimeRange): `${number}%` {
    return `${(100 * getDurationMin(range)) / getDurationMin(scale)}%`;
  }

  return (
    <View style={styles.track}>
      {listWorkingRanges(shifts).map((range, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { left: toPercentage({ start: scale.start, end: range.start }), width: toPercentage(range) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.neutralFill },
  bar: { position: "absolute", top: 0, bottom: 0, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
