import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { useMembership } from "@/hooks/use-account";
import { useListClosedPeriodsQuery } from "@/lib/api/closed-periods";
import { useListTimeOffQuery } from "@/lib/api/time-off";
import { hasOverlap, parseInterval } from "@/shared/scheduling/interval";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { getDayInterval } from "@/shared/scheduling/time-zone";

/** Explains why shifts on `date` may give no slots: a closed date and time off take precedence over them. */
export function ShiftOverrideNotice({ staffId, date }: { staffId: string; date: LocalDate }): ReactNode {
  const { business } = useMembership();
  const { currentData: closedPeriods } = useListClosedPeriodsQuery(business.id);
  const { currentData: timeOff } = useListTimeOffQuery(staffId);
  const day = getDayInterval(date, business.timeZone);

  if (closedPeriods?.items.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate)) {
    return <Notice tone="warning" message="The business is closed on this date, so clients can’t book these hours." />;
  }
  if (timeOff?.items.some((entry) => hasOverlap(parseInterval(entry), day))) {
    return <Notice tone="warning" message="There is time off on this date. Clients can’t book during it." />;
  }
  return null;
}
