import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useGetReportQuery } from "@/lib/api/reports";
import { formatDate } from "@/lib/format/date";
import { formatPrice } from "@/lib/format/price";
import { getMonthStart } from "@/shared/scheduling/calendar-period";

export function ReportsMenuRow(): ReactNode {
  const navigation = useNavigation();
  const { businessId, business } = useMembership();
  const date = getMonthStart(useToday(business.timeZone));
  const { currentData: report } = useGetReportQuery({ businessId, period: "month", date });
  const subtitle = report?.revenueMinor
    ? `${formatPrice(report.revenueMinor, report.currency)} so far in ${formatDate(date, "month")}`
    : "Revenue, visits and no-shows";
  return (
    <ListRow icon="bar-chart" title="Reports" subtitle={subtitle} onPress={() => navigation.navigate("Reports")} />
  );
}
