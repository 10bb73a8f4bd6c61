import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useListClosedPeriodsQuery } from "@/lib/api/closed-periods";
import { formatDate } from "@/lib/format/date";
import { formatDateRange } from "@/lib/format/date-range";
import type { DateRange, LocalDate } from "@/shared/scheduling/local-date";

function summarizeNextPeriod(period: DateRange | undefined, today: LocalDate): string {
  if (!period) return "Days when nobody can book";
  if (period.firstDate > today) return `Next: ${formatDateRange(period, today)}`;
  return period.lastDate === today ? "Closed today" : `Closed through ${formatDate(period.lastDate, "short")}`;
}

export function ClosedDatesMenuRow(): ReactNode {
  const navigation = useNavigation();
  const { business } = useMembership();
  const today = useToday(business.timeZone);
  const { currentData: periods } = useListClosedPeriodsQuery(business.id);
  const nextPeriod = periods?.items.find(({ lastDate }) => lastDate >= today);
  return (
    <ListRow
      icon="event-busy"
      title="Closed days"
      subtitle={summarizeNextPeriod(nextPeriod, today)}
      onPress={() => navigation.navigate("ClosedDates")}
    />
  );
}
