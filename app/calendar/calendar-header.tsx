import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { MonthGrid } from "@/components/ui/month-grid";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { formatDate, getYear, isSameYear } from "@/lib/format/date";
import { getTimeZoneLabel } from "@/lib/format/time";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { toInstantMs } from "@/shared/scheduling/time-zone";
import { GridText } from "./grid/grid-text";
import type { CalendarMode } from "./layout/grid-metrics";

const MODE_OPTIONS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
] as const;

interface CalendarHeaderProps {
  date: LocalDate;
  today: LocalDate;
  timeZone: string;
  mode: CalendarMode;
  onDateChange: (date: LocalDate) => void;
  onModeChange: (mode: CalendarMode) => void;
}

/** Returns `March`, or `Mar 2028` for a month of another year. */
function formatMonthTitle(date: LocalDate, today: LocalDate): string {
  return isSameYear(date, today) ? formatDate(date, "month") : `${formatDate(date, "shortMonth")} ${getYear(date)}`;
}

export function CalendarHeader({
  date,
  today,
  timeZone,
  mode,
  onDateChange,
  onModeChange,
}: CalendarHeaderProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeZoneLabel = getTimeZoneLabel(toInstantMs(date, "12:00", timeZone), timeZone);

  function handleSelect(selectedDate: LocalDate): void {
    setIsPickerOpen(false);
    onDateChange(selectedDate);
  }

  return (
    <View style={styles.header}>
      <Touchable
        label={[formatDate(date, "monthYear"), timeZoneLabel, "choose a date"].filter(Boolean).join(", ")}
        onPress={() => setIsPickerOpen(true)}
        style={styles.monthButton}
      >
        <View style={styles.titleRow}>
          <GridText variant="title" style={styles.title}>
            {formatMonthTitle(date, today)}
          </GridText>
          <Icon name="expand-more" color="text" />
        </View>
        {timeZoneLabel !== null && <GridText color="textSecondary">{timeZoneLabel}</GridText>}
      </Touchable>
      <SegmentedControl isCompact label="View" options={MODE_OPTIONS} value={mode} onChange={onModeChange} />
      <Sheet title="Go to date" isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <MonthGrid selectedDate={date} today={today} onSelect={handleSelect} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.page,
    paddingTop: 10,
    paddingBottom: SPACING.smallGap,
  },
  monthButton: { flexShrink: 1, justifyContent: "center", minHeight: SIZES.touchTarget },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 2 },
  title: { flexShrink: 1 },
});
