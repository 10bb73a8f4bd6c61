import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Switch } from "@/components/ui/switch";
import { MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SIZES, SPACING } from "@/constants/theme";
import {
  formatDayBreaks,
  formatDayShifts,
  formatShortTimeRange,
  getShortWeekdayName,
  getWeekdayName,
} from "@/lib/format/weekly-hours";
import { findShiftError } from "@/shared/scheduling/shift-validation";
import type { DayShift, TimeRange } from "@/shared/schemas/hours";
import { sortRanges } from "../shifts/shift-editing";
import { DayTimeline } from "./day-timeline";

const DAY_NAME_WIDTH = 38;

/** Each shift is its own element, so that a narrow row wraps between two shifts and not inside one. */
function DaySummary({ shifts }: { shifts: DayShift[] }): ReactNode {
  const note = shifts.length > 0 ? formatDayBreaks(shifts) : formatDayShifts(shifts);
  return (
    <View style={styles.labels}>
      {shifts.map((shift, index) => (
        <Text key={index} variant="secondary">
          {formatShortTimeRange(shift)}
          {index < shifts.length - 1 && ","}
        </Text>
      ))}
      {note !== null && (
        <Text variant="secondary" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

interface WeekdayRowProps {
  weekday: number;
  shifts: DayShift[];
  scale: TimeRange;
  onPress: () => void;
  onToggle: (isWorking: boolean) => void;
}

export function WeekdayRow({ weekday, shifts, scale, onPress, onToggle }: WeekdayRowProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const dayName = getWeekdayName(weekday);
  const sortedShifts = sortRanges(shifts);
  const shiftError = findShiftError(shifts);
  return (
    <View style={styles.row}>
      <Touchable
        label={[dayName, formatDayShifts(sortedShifts), formatDayBreaks(shifts), shiftError].filter(Boolean).join(", ")}
        onPress={onPress}
        style={[styles.row, styles.button]}
      >
        <Text variant="bodyStrong" style={{ width: DAY_NAME_WIDTH * fontScale }}>
          {getShortWeekdayName(weekday)}
        </Text>
        <View style={styles.summary}>
          <DaySummary shifts={sortedShifts} />
          {shiftError ? (
            <Text variant="label" color="danger">{`Can’t save: ${shiftError}`}</Text>
          ) : (
            <DayTimeline shifts={shifts} scale={scale} />
          )}
        </View>
      </Touchable>
      <Switch label={`Works on ${dayName}`} isOn={shifts.length > 0} onChange={onToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  button: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: SPACING.smallGap },
  labels: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  summary: { flex: 1, gap: 4, paddingBottom: 2 },
});
