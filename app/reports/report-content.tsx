import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { StatTiles } from "@/components/ui/stat-tiles";
import { formatPercentage } from "@/lib/format/percentage";
import { formatCount } from "@/shared/format/count";
import type { Report, ReportPeriod } from "@/shared/schemas/report";
import { ReportBreakdown } from "./report-breakdown";
import { RevenueCard } from "./revenue-card";
import { TopClients } from "./top-clients";

interface ReportContentProps {
  report: Report;
  period: ReportPeriod;
  isInProgress: boolean;
  onShowPrevious: () => void;
}

export function ReportContent({ report, period, isInProgress, onShowPrevious }: ReportContentProps): ReactNode {
  const { navigate } = useNavigation();
  const { visitCount, noShowCount, unmarkedCount, bookingCount, clientBookedCount } = report;

  if (bookingCount === 0) {
    return (
      <EmptyState
        shape="calendar"
        icon="bar-chart"
        title={isInProgress ? `No visits yet this ${period}` : `No visits that ${period}`}
        message="Revenue adds up here as you mark bookings completed."
        action={{ label: `See the ${period} before`, variant: "secondary", onPress: onShowPrevious }}
      />
    );
  }
  return (
    <>
      <RevenueCard report={report} period={period} isInProgress={isInProgress} />
      {unmarkedCount > 0 && (
        <Notice
          tone="warning"
          icon="task-alt"
          message={`${formatCount(unmarkedCount, "past booking")} will count once marked completed.`}
          action={{ label: "Review", onPress: () => navigate("BookingsNeedingAttention", { reason: "unmarked" }) }}
        />
      )}
      <StatTiles
        stats={[
          { label: visitCount === 1 ? "Visit" : "Visits", value: String(visitCount) },
          { label: "No-shows", value: formatPercentage(noShowCount, visitCount + noShowCount + unmarkedCount) },
          { label: "Self-booked", value: formatPercentage(clientBookedCount, bookingCount) },
        ]}
      />
      <ReportBreakdown report={report} />
      <TopClients report={report} />
    </>
  );
}
