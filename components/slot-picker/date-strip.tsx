import { useEffect, useMemo, useRef, type ReactNode } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Text, type TextProps } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { formatDate } from "@/lib/format/date";
import { getMonthStart } from "@/shared/scheduling/calendar-period";
import { countDaysBetween, listDates, type LocalDate } from "@/shared/scheduling/local-date";
import { useDayAvailability, type DayAvailability, type SlotSearch } from "./use-availability";

const CELL_WIDTH = 58;
const MAX_CELL_FONT_SCALE = 1.4;
/** How many earlier dates stay in view when the strip scrolls to the selected one. */
const LEADING_CELL_COUNT = 2;

interface DateStripProps {
  search: SlotSearch;
  /** Undefined until the first free date is known. */
  selectedDate: LocalDate | undefined;
  /** Marks a date without working time. One person can be off while the business is open. */
  nonWorkingLabel: string;
  onSelect: (date: LocalDate) => void;
}

function getUnavailableLabel(day: DayAvailability | undefined, nonWorkingLabel: string): string | undefined {
  if (!day || day.slots.length > 0) return undefined;
  return day.isOpen ? "Full" : nonWorkingLabel;
}

function CellText(props: TextProps): ReactNode {
  return <Text variant="caption" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} {...props} />;
}

/** Each cell subscribes to its own page of availability, so pages load as the strip scrolls. */
function DateCell({
  search,
  selectedDate,
  nonWorkingLabel,
  onSelect,
  date,
  scale,
}: DateStripProps & { date: LocalDate; scale: number }): ReactNode {
  const styles = useStyles();
  const day = useDayAvailability(search, date).currentData;
  const unavailableLabel = getUnavailableLabel(day, nonWorkingLabel);
  const isInOtherMonth = getMonthStart(date) !== getMonthStart(selectedDate ?? search.today);
  const statusLabel = unavailableLabel ?? (isInOtherMonth ? formatDate(date, "shortMonth") : undefined);
  const isSelected = date === selectedDate;
  const unselectedColor = unavailableLabel ? "textSecondary" : "text";
  const color = isSelected ? "onPrimary" : unselectedColor;

  function handlePress(): void {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <Touchable
      role="radio"
      label={[formatDate(date, "long"), unavailableLabel].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.cell,
        !unavailableLabel && styles.outlined,
        isSelected && styles.selected,
        { width: CELL_WIDTH * scale },
      ]}
    >
      <CellText color={color}>{date === search.today ? "Today" : formatDate(date, "shortWeekday")}</CellText>
      <CellText color={color} variant="heading">
        {formatDate(date, "day")}
      </CellText>
      <View style={styles.status}>
        {statusLabel && <CellText color={color}>{statusLabel}</CellText>}
        {!statusLabel && <View style={[styles.dot, day && styles.freeDot, day && isSelected && styles.selectedDot]} />}
      </View>
    </Touchable>
  );
}

export function DateStrip(props: DateStripProps): ReactNode {
  const { today, lastDate } = props.search;
  const styles = useStyles();
  const listRef = useRef<FlatList<LocalDate>>(null);
  const previousOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_CELL_FONT_SCALE);
  const stride = CELL_WIDTH * scale + SPACING.smallGap;
  const dates = useMemo(() => listDates({ firstDate: today, lastDate }), [today, lastDate]);
  const offset = Math.max(0, countDaysBetween(today, props.selectedDate ?? today) - LEADING_CELL_COUNT) * stride;

  useEffect(() => {
    // Animating a long distance would load every page on the way.
    const isNearby = Math.abs(offset - previousOffsetRef.current) <= width;
    previousOffsetRef.current = offset;
    listRef.current?.scrollToOffset({ offset, animated: isNearby && !isMotionReduced });
  }, [offset, width, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item }) => <DateCell {...props} date={item} scale={scale} />}
      getItemLayout={(_dates, index) => ({ index, length: stride, offset: SPACING.page + index * stride })}
      // On mount the effect runs before the list has a size to scroll in.
      onLayout={() => listRef.current?.scrollToOffset({ offset, animated: false })}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page },
  stripContent: { paddingLeft: SPACING.page, paddingRight: SPACING.page - SPACING.smallGap },
  cell: {
    alignItems: "center",
    marginRight: SPACING.smallGap,
    paddingVertical: SPACING.smallGap,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: "transparent",
  },
  outlined: { borderColor: colors.chipBorder, backgroundColor: colors.card },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  status: { flexGrow: 1, minHeight: 18, justifyContent: "center" },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.neutralFill },
  freeDot: { backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
