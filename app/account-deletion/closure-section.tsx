import { useState, type ReactNode } from "react";
import { ExportSheet } from "@/app/clients/export-sheet";
import { PhoneOnlyClientList } from "@/components/phone-only-client-list";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SectionLabel } from "@/components/ui/section-title";
import { formatCount } from "@/shared/format/count";
import type { Closure } from "@/shared/schemas/account-deletion";
import { describeCancellations, describeClientNotices } from "./describe-deletion";

/** Shows an owner what closing their business does, and what they can do only before it. */
export function ClosureSection({ closure }: { closure: Closure }): ReactNode {
  const { business, bookingCount, employeeCount, phoneOnlyClients, phoneOnlyClientCount } = closure;
  const unlistedClientCount = phoneOnlyClientCount - phoneOnlyClients.length;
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
          subtitle={`The code ${business.bookingCode} stops working and your client list is erased. Past appointments keep the business’s name.`}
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
            subtitle="They can still use Dayleaf elsewhere."
          />
        )}
      </ListGroup>
      {phoneOnlyClientCount > 0 && (
        <PhoneOnlyClientList
          business={business}
          clients={phoneOnlyClients}
          totalCount={phoneOnlyClientCount}
          instructions="Call or text now, while you still have their number."
          initialRowCount={3}
        />
      )}
      {unlistedClientCount > 0 && (
        <Notice
          tone="warning"
          message={`Export all bookings to see the other ${formatCount(unlistedClientCount, "client")}.`}
        />
      )}
      <ExportSheet business={business} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </>
  );
}
