import { minutesInHour } from "date-fns/constants";
import type { ReactNode } from "react";
import { StaffAvatar } from "@/components/staff-avatar";
import { ListGroup } from "@/components/ui/list-group";
import { SectionTitle } from "@/components/ui/section-title";
import { formatPercentage } from "@/lib/format/percentage";
import { formatPrice } from "@/lib/format/price";
import { formatDuration } from "@/shared/format/duration";
import { formatCount } from "@/shared/format/count";
import type { Report, ReportStaffMember } from "@/shared/schemas/report";
import { BreakdownRow } from "./breakdown-row";

const MAX_EXACT_DURATION_MIN = 10 * minutesInHour;

/** Rounds a long total to whole hours: `113 h` for 112 h 35 min. */
function formatRoundedDuration(durationMin: number): string {
  if (durationMin <= MAX_EXACT_DURATION_MIN) return formatDuration(durationMin);
  return formatDuration(Math.round(durationMin / minutesInHour) * minutesInHour);
}

function describeBookedTime({ bookedMin, workingMin, isRemoved }: ReportStaffMember): string {
  const duration = formatRoundedDuration(bookedMin);
  if (isRemoved) return `${duration} · no longer on the team`;
  if (workingMin === 0) return `${duration} · no working hours`;
  return `${formatPercentage(bookedMin, workingMin)} · ${duration} of ${formatRoundedDuration(workingMin)}`;
}

/** The figures per staff member and per service. */
export function ReportBreakdown({ report }: { report: Report }): ReactNode {
  const { staff, topServices, currency, revenueMinor } = report;
  return (
    <>
      <SectionTitle title="Time booked" />
      <ListGroup>
        {staff.map((staffMember) => (
          <BreakdownRow
            key={staffMember.id}
            leading={<StaffAvatar staffMember={staffMember} size={38} />}
            title={staffMember.name}
            amount={formatPrice(staffMember.revenueMinor, currency)}
            detail={describeBookedTime(staffMember)}
            fraction={staffMember.workingMin > 0 ? staffMember.bookedMin / staffMember.workingMin : null}
            colour={staffMember.colour}
          />
        ))}
      </ListGroup>
      {topServices.length > 0 && (
        <>
          <SectionTitle title="Top services" />
          <ListGroup>
            {topServices.map((service) => (
              <BreakdownRow
                key={service.id}
                title={service.name}
                amount={formatPrice(service.revenueMinor, currency)}
                detail={formatCount(service.visitCount, "visit")}
                fraction={revenueMinor > 0 ? service.revenueMinor / revenueMinor : null}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
