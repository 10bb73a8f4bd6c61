import { daysInWeek } from "date-fns/constants";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ExportSheet } from "@/app/clients/export-sheet";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SkeletonDashboard } from "@/components/ui/skeleton-dashboard";
import { Text } from "@/components/ui/text";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useGetReportQuery } from "@/lib/api/reports";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { formatDate } from "@/lib/format/date";
import { formatDateRange } from "@/lib/format/date-range";
import { getMonthRange, getMonthStart, getWeekRange } from "@/shared/scheduling/calendar-period";
import { addDaysToDate, type DateRange, type LocalDate } from "@/shared/scheduling/local-date";
import type { ReportPeriod } from "@/shared/schemas/report";
import { ReportContent } from "./report-content";

const PERIOD_OPTIONS = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
] as const;

/** `offset` is 0 for the period that contains `today`, and -1 for the one before it. */
function getPeriodRange(period: ReportPeriod, offset: number, today: LocalDate): DateRange {
  if (period === "month") return getMonthRange(getMonthStart(today, offset));
  return getWeekRange(addDaysToDate(today, offset * daysInWeek), DEVICE_LOCALE.firstWeekday);
}

export function ReportsScreen(): ReactNode {
  const { businessId, business } = useMembership();
  const today = useToday(business.timeZone);
  const [period, setPeriod] = useState<ReportPeriod>("week");
  const [offset, setOffset] = useState(0);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const range = getPeriodRange(period, offset, today);
  const periodLabel = period === "month" ? formatDate(range.firstDate, "monthYear") : formatDateRange(range, today);
  const query = useGetReportQuery({ businessId, period, date: range.firstDate }, { refetchOnMountOrArgChange: true });

  function changePeriod(nextPeriod: ReportPeriod): void {
    setPeriod(nextPeriod);
    setOffset(0);
  }

  function showPreviousPeriod(): void {
    setOffset(offset - 1);
  }

  return (
    <Screen
      header={
        <Header title="Reports">
          <SegmentedControl isCompact label="Period" options={PERIOD_OPTIONS} value={period} onChange={changePeriod} />
        </Header>
      }
      offlineMessage="Reports update when you reconnect."
      onRefresh={query.refetch}
    >
      <View style={styles.periodRow}>
        <IconButton icon="chevron-left" label={`Previous ${period}`} onPress={showPreviousPeriod} />
        <Text variant="button" role="heading" aria-live="polite" align="center" style={styles.periodLabel}>
          {periodLabel}
        </Text>
        <IconButton
          icon="chevron-right"
          label={`Next ${period}`}
          isDisabled={offset === 0}
          onPress={() => setOffset(offset + 1)}
        />
      </View>
      <QueryContent query={query} skeleton={<SkeletonDashboard cardHeight={300} />}>
        {(report) => (
          <ReportContent
            report={report}
            period={period}
            isInProgress={offset === 0}
            onShowPrevious={showPreviousPeriod}
          />
        )}
      </QueryContent>
      <Button
        label="Export to a spreadsheet"
        icon="ios-share"
        variant="text"
        requiresNetwork
        onPress={() => setIsExportOpen(true)}
      />
      <ExportSheet
        business={business}
        period={{ label: periodLabel, dateRange: range }}
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodRow: { flexDirection: "row", alignItems: "center" },
  periodLabel: { flex: 1 },
});
