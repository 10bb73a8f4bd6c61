import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TabParamList } from "@/app/navigation/stack";
import { Button } from "@/components/ui/button";
import { FloatingAddButton } from "@/components/ui/floating-add-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { FLOATING_SHADOW, SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useCachedStaff } from "@/hooks/use-calendar-cache";
import { useCalendarColumns } from "@/hooks/use-calendar-columns";
import { useIsOnline } from "@/hooks/use-is-online";
import { useToday } from "@/hooks/use-now";
import { isApiError } from "@/lib/api/api-error";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatFetchTime } from "@/lib/format/fetch-time";
import { getWeekRange } from "@/shared/scheduling/calendar-period";
import { buildDateRange, listDates, type LocalDate } from "@/shared/scheduling/local-date";
import { CalendarHeader } from "./calendar-header";
import { CalendarPlaceholder } from "./calendar-placeholder";
import { describeGrid } from "./describe-grid";
import { CalendarGrid } from "./grid/calendar-grid";
import { GridMessageCard } from "./grid-message-card";
import { listGridColumns, type GridColumn } from "./layout/grid-columns";
import type { CalendarMode } from "./layout/grid-metrics";
import { StaffDaySheet } from "./staff-day-sheet";
import { StaffSelector } from "./staff-selector";
import { useGridMetrics } from "./use-grid-metrics";
import { WeekStrip } from "./week-strip";

const DAY_COUNTS: Record<CalendarMode, number> = { day: 1, week: 7 };

/** The selected date is the route's `date` parameter. Without one the screen shows today. */
export function CalendarScreen({ route, navigation }: BottomTabScreenProps<TabParamList, "CalendarTab">): ReactNode {
  const { navigate } = useNavigation();
  const membership = useMembership();
  const { timeZone } = membership.business;
  const today = useToday(timeZone);
  const isOnline = useIsOnline();
  const team = useCachedStaff();
  const [mode, setMode] = useState<CalendarMode>("day");
  const [chosenStaffId, setChosenStaffId] = useState<string>();
  const [sheetColumn, setSheetColumn] = useState<GridColumn>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const date = route.params?.date ?? today;
  const isWeek = mode === "week";
  const weekStaffMember = team.find(({ id }) => id === chosenStaffId) ?? team.find(({ bookable }) => bookable);
  const weekStaffId = weekStaffMember?.id ?? membership.staffId;
  const firstDate = isWeek ? getWeekRange(date, DEVICE_LOCALE.firstWeekday).firstDate : date;
  const dates = useMemo(() => listDates(buildDateRange(firstDate, DAY_COUNTS[mode])), [firstDate, mode]);

  const calendar = useCalendarColumns(firstDate, dates.length, isWeek ? weekStaffId : undefined);
  const { status, staff, columns, fetchedAtMs } = calendar;
  const gridColumns = useMemo(() => listGridColumns(dates, staff, columns), [dates, staff, columns]);
  const metrics = useGridMetrics(mode, gridColumns.length);
  const gridMessage = describeGrid(gridColumns, { mode, date, today, isOnline });
  const fetchTimeLabel = fetchedAtMs === undefined ? undefined : formatFetchTime(fetchedAtMs, today, timeZone);
  // The offline banner already reports a request that got no response.
  const hasServerError = isApiError(calendar.error) && calendar.error.code !== "network_error";

  // The app can stay in memory for days, and should open on today each morning.
  const previousTodayRef = useRef(today);
  useEffect(() => {
    if (previousTodayRef.current !== today) navigation.setParams({ date: undefined });
    previousTodayRef.current = today;
  }, [today, navigation]);

  function selectDate(nextDate: LocalDate): void {
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  }

  function showDay(nextDate: LocalDate): void {
    setMode("day");
    selectDate(nextDate);
  }

  function showWeek(staffId: string): void {
    setChosenStaffId(staffId);
    setMode("week");
  }

  const openSheet = useCallback((column: GridColumn) => {
    setSheetColumn(column);
    setIsSheetOpen(true);
  }, []);

  return (
    <Screen
      layout="fullWidth"
      offlineMessage={fetchTimeLabel}
      floatingButton={<FloatingAddButton label="New booking" onPress={() => navigate("NewBooking", { date })} />}
      header={
        <CalendarHeader
          date={date}
          today={today}
          timeZone={timeZone}
          mode={mode}
          onDateChange={selectDate}
          onModeChange={setMode}
        />
      }
    >
      {hasServerError && fetchTimeLabel !== undefined && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="sync-problem"
            title="Can’t refresh."
            message={fetchTimeLabel}
            action={{ label: "Retry", onPress: calendar.refetch }}
          />
        </View>
      )}
      {isWeek && team.length > 1 && <StaffSelector staff={team} selectedStaffId={weekStaffId} onSelect={showWeek} />}
      <WeekStrip
        date={date}
        highlightedDate={isWeek ? today : date}
        today={today}
        width={metrics.viewportWidth + (isWeek ? 0 : metrics.axisWidth)}
        onDatePress={showDay}
        onSwipe={selectDate}
      />
      {columns.length === 0 ? (
        <CalendarPlaceholder calendar={calendar} mode={mode} />
      ) : (
        <CalendarGrid
          key={mode}
          date={firstDate}
          columns={gridColumns}
          metrics={metrics}
          missingDataLabel={status === "notCached" ? "Offline" : "Not loaded"}
          onRefresh={calendar.refetch}
          onStaffPress={openSheet}
        />
      )}
      {columns.length > 0 && gridMessage && <GridMessageCard {...gridMessage} />}
      {!dates.includes(today) && (
        <Button
          label="Today"
          icon="today"
          size="pill"
          variant="secondary"
          onPress={() => selectDate(today)}
          style={styles.todayButton}
        />
      )}
      {sheetColumn && (
        <StaffDaySheet
          column={sheetColumn}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onShowWeek={showWeek}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.smallGap },
  todayButton: { position: "absolute", alignSelf: "center", bottom: 24, boxShadow: FLOATING_SHADOW },
});
