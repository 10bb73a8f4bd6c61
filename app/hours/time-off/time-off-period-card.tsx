import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SPACING } from "@/constants/theme";
import { useNowMs } from "@/hooks/use-now";
import type { InstantRange } from "@/shared/schemas/common";
import type { TimeRange } from "@/shared/schemas/hours";
import { DateRangeFields } from "../editor/date-range-fields";
import { DateTimeButton, EndTimeButton } from "../editor/date-time-button";
import { DayShortcuts } from "../editor/day-shortcuts";
import {
  changeFirstDate,
  changeStartTime,
  coversWholeDays,
  suggestPartialTimes,
  toInstantRange,
  toLocalPeriod,
  type LocalPeriod,
} from "../local-period";
import { WHOLE_DAY } from "../shifts/shift-editing";

const MODE_OPTIONS = [
  { value: "days", label: "Whole days" },
  { value: "times", label: "Part of a day" },
] as const;

type Mode = (typeof MODE_OPTIONS)[number]["value"];

interface TimeOffPeriodCardProps {
  range: InstantRange;
  timeZone: string;
  error: string | undefined;
  onChange: (range: InstantRange) => void;
}

export function TimeOffPeriodCard({ range, timeZone, error, onChange }: TimeOffPeriodCardProps): ReactNode {
  const period = toLocalPeriod(range, timeZone);
  const [mode, setMode] = useState<Mode>(coversWholeDays(period) ? "days" : "times");
  // The times that "Part of a day" returns to.
  const [partialTimes, setPartialTimes] = useState<TimeRange>();
  const nowMs = useNowMs();

  function changePeriod(changes: Partial<LocalPeriod>): void {
    onChange(toInstantRange({ ...period, ...changes }, timeZone));
  }

  function changeMode(nextMode: Mode): void {
    if (nextMode === mode) return;
    setMode(nextMode);
    if (nextMode === "times")
      return changePeriod(partialTimes ?? suggestPartialTimes(period.firstDate, nowMs, timeZone));
    setPartialTimes({ start: period.start, end: period.end });
    changePeriod(WHOLE_DAY);
  }

  return (
    <Card>
      <SegmentedControl label="Length" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      {mode === "days" ? (
        <DateRangeFields range={period} error={error} onChange={changePeriod} />
      ) : (
        <>
          <Field label="From">
            <View style={styles.row}>
              <DateTimeButton
                mode="date"
                label="Start date"
                value={period.firstDate}
                onChange={(firstDate) => changePeriod(changeFirstDate(period, firstDate))}
                style={styles.date}
              />
              <DateTimeButton
                mode="time"
                label="Start time"
                value={period.start}
                onChange={(start) => onChange(changeStartTime(range, start, timeZone))}
                style={styles.time}
              />
            </View>
          </Field>
          <Field label="Until" error={error}>
            <View style={styles.row}>
              <DateTimeButton
                mode="date"
                label="End date"
                value={period.lastDate}
                isInvalid={error !== undefined}
                onChange={(lastDate) => changePeriod({ lastDate })}
                style={styles.date}
              />
              <EndTimeButton
                label="End time"
                value={period.end}
                isInvalid={error !== undefined}
                onChange={(end) => changePeriod({ end })}
                style={styles.time}
              />
            </View>
          </Field>
        </>
      )}
      <DayShortcuts range={period} onChange={changePeriod} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.smallGap },
  date: { flex: 3 },
  time: { flex: 2 },
});
