import type { ReactNode } from "react";
import { formatCount } from "@/shared/format/count";
import type { PhoneOnlyClient } from "@/shared/schemas/account-deletion";
import type { Business } from "@/shared/schemas/business";
import { PhoneOnlyClientRow } from "./phone-only-client-row";
import { ExpandableListGroup } from "./ui/expandable-list-group";
import { ListRow } from "./ui/list-row";

interface PhoneOnlyClientListProps {
  business: Business;
  clients: PhoneOnlyClient[];
  /** Defaults to the length of `clients`. */
  totalCount?: number;
  instructions: string;
  initialRowCount: number;
}

/** The clients who get no notice of a cancellation, each with buttons to call and text them. */
export function PhoneOnlyClientList({
  business,
  clients,
  totalCount = clients.length,
  instructions,
  initialRowCount,
}: PhoneOnlyClientListProps): ReactNode {
  return (
    <ExpandableListGroup
      items={clients}
      initialRowCount={initialRowCount}
      headerRow={
        <ListRow
          icon="phone-in-talk"
          tone="warning"
          title={`Tell ${formatCount(totalCount, "client")} yourself`}
          subtitle={`We can’t email them. ${instructions}`}
        />
      }
      renderRow={(client) => <PhoneOnlyClientRow key={client.id} client={client} business={business} />}
    />
  );
}
