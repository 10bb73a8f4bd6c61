import { daysInWeek } from "date-fns/constants";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { formatDate } from "@/lib/format/date";
import { getMonthRange, getMonthStart, getWeekRange } from "@/shared/scheduling/calendar-period";
import { buildDateRange, listDates, type LocalDate } from "@/shared/scheduling/local-date";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Every month gets six rows, so that a sheet keeps its height from one month to the next. */
const CELL_COUNT = 42;
const MAX_CELL_FONT_SCALE = 1.3;

interface MonthGridProps {
  selectedDate: LocalDate;
  today?: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Dates without a free time. They are struck through, and can still be selected. */
  unavailableDates?: LocalDate[];
  onMonthChange?: (monthStart: LocalDate) => void;
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({
  selectedDate,
  today,
  minDate = "2000-01-01",
  maxDate = "2099-12-31",
  unavailableDates = [],
  onMonthChange,
  onSelect,
}: MonthGridProps): ReactNode {
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const monthEnd = getMonthRange(monthStart).lastDate;
  const dates = listDates(buildDateRange(getWeekRange(monthStart, DEVICE_LOCALE.firstWeekday).firstDate, CELL_COUNT));

  function changeMonth(monthOffset: number): void {
    const nextMonthStart = getMonthStart(monthStart, monthOffset);
    setMonthStart(nextMonthStart);
    onMonthChange?.(nextMonthStart);
  }

  function selectDate(date: LocalDate): void {
    playSelectionHaptic();
    onSelect(date);
  }

  function renderCell(date: LocalDate): ReactNode {
    if (date < monthStart || date > monthEnd) return <View key={date} style={styles.cell} />;
    const isSelected = date === selectedDate;
    const isDisabled = date < minDate || date > maxDate;
    const isUnavailable = !isDisabled && unavailableDates.includes(date);
    const unselectedColor = isUnavailable ? "textSecondary" : "text";
    return (
      <Touchable
        key={date}
        role="radio"
        label={`${formatDate(date, "long")}${isUnavailable ? ", No free times" : ""}`}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => selectDate(date)}
        style={[styles.cell, isDisabled && styles.disabled]}
      >
        <View style={[styles.day, date === today && styles.today, isSelected && styles.selected]}>
          <Text
            variant={isUnavailable ? "body" : "bodyStrong"}
            color={isSelected ? "onPrimary" : unselectedColor}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={isUnavailable && styles.unavailable}
          >
            {formatDate(date, "day")}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={monthStart <= minDate}
          onPress={() => changeMonth(-1)}
        />
        <Text variant="button" role="heading" aria-live="polite" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {formatDate(monthStart, "monthYear")}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={monthEnd >= maxDate}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.cells}>
        {dates.slice(0, daysInWeek).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, "weekdayInitial")}
          </Text>
        ))}
      </View>
      <View style={styles.cells}>{dates.map(renderCell)}</View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { alignSelf: "stretch" },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  // Seven touch targets fit the smallest phone only by extending into the page margin.
  cells: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACING.gap },
  weekday: { flex: 1, paddingTop: 12, paddingBottom: 4 },
  cell: { width: "14.28%", height: SIZES.touchTarget, alignItems: "center", justifyContent: "center" },
  day: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  unavailable: { textDecorationLine: "line-through" },
  disabled: { opacity: 0.3 },
}));
