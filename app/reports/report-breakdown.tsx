import type { ReactNode } from "react";
import { StaffAvatar } from "@/components/staff-avatar";
import { ListGroup } from "@/components/ui/list-group";
import { SectionTitle } from "@/components/ui/section-title";
import { formatPrice } from "@/lib/format/price";
import { formatCount } from "@/shared/format/count";
import type { Report } from "@/shared/schemas/report";
import { BreakdownRow } from "./breakdown-row";
import { describeBookedTime } from "./describe-booked-time";

/** The figures per staff member and per service. */
export function ReportBreakdown({ report }: { report: Report }): ReactNode {
  const { staff, topServices, currency, revenueMinor } = report;
  return (
    <>
      <SectionTitle title={staff.length > 1 ? "Team" : "Time booked"} />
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
