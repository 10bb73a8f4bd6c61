import { useState, type ReactNode } from "react";
import { ExportSheet } from "@/app/clients/export-sheet";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-title";
import { formatCount } from "@/shared/format/text";
import type { Closure } from "@/shared/schemas/account-deletion";
import { describeCancellations, describeClientNotices } from "./describe-deletion";
import { PhoneOnlyClientList } from "./phone-only-client-list";

/** Shows an owner what closing their business does, and what they can do only before it. */
export function ClosureSection({ closure }: { closure: Closure }): ReactNode {
  const { business, bookingCount, employeeCount, phoneOnlyClientCount } = closure;
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <>
      <SectionLabel label={business.name} />
      <ListGroup>
        <ListRow
          icon="ios-share"
          title="Export your records first"
          subtitle="Clients and bookings, as CSV files"
          onPress={() => setIsExportOpen(true)}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="storefront"
          tone="danger"
          title="Your business will close"
          subtitle={`The code ${business.bookingCode} stops working and your client list is erased. Clients still see the business’s name on their past appointments.`}
        />
        {bookingCount > 0 && (
          <ListRow
            icon="event-busy"
            tone="danger"
            title={describeCancellations(bookingCount, "booking")}
            subtitle={describeClientNotices(closure)}
          />
        )}
        {employeeCount > 0 && (
          <ListRow
            icon="group-off"
            tone="danger"
            title={`${formatCount(employeeCount, "team member")} will lose access`}
            subtitle="Their own Dayleaf accounts stay."
          />
        )}
      </ListGroup>
      {phoneOnlyClientCount > 0 && <PhoneOnlyClientList closure={closure} />}
      <ExportSheet business={business} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </>
  );
}
