import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Switch } from "@/components/ui/switch";
import { MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { formatDayBreaks, formatDayShifts, getShortWeekdayName, getWeekdayName } from "@/lib/format/weekly-hours";
import { findShiftError } from "@/shared/scheduling/shift-validation";
import type { DayShift, TimeRange } from "@/shared/schemas/hours";
import { DayTimeline } from "./day-timeline";
import { sortRanges } from "./shift-editing";

const DAY_NAME_WIDTH = 38;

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
  const isWorking = shifts.length > 0;
  const shiftsLabel = formatDayShifts(sortRanges(shifts));
  const breaksLabel = formatDayBreaks(shifts);
  const shiftError = findShiftError(shifts);
  return (
    <View style={styles.row}>
      <Touchable
        label={[dayName, shiftsLabel, breaksLabel, shiftError].filter(Boolean).join(", ")}
        onPress={onPress}
        style={[styles.row, styles.button]}
      >
        <Text variant="bodyStrong" style={{ width: DAY_NAME_WIDTH * fontScale }}>
          {getShortWeekdayName(weekday)}
        </Text>
        <View style={styles.summary}>
          <Text variant="secondary" color={isWorking ? "text" : "textSecondary"}>
            {shiftsLabel}
            {breaksLabel !== null && <Text variant="secondary" color="textSecondary">{` · ${breaksLabel}`}</Text>}
          </Text>
          {shiftError ? (
            <Text variant="label" color="danger">{`Can’t be saved: ${shiftError}`}</Text>
          ) : (
            <DayTimeline shifts={shifts} scale={scale} />
          )}
        </View>
      </Touchable>
      <Switch label={`Works on ${dayName}`} isOn={isWorking} onChange={onToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  button: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: SPACING.smallGap },
  summary: { flex: 1, gap: 4, paddingBottom: 2 },
});
