import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { formatCount } from "@/shared/format/text";
import type { Closure } from "@/shared/schemas/account-deletion";
import { PhoneOnlyClientRow } from "./phone-only-client-row";

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 25;

export function PhoneOnlyClientList({ closure }: { closure: Closure }): ReactNode {
  const { business, phoneOnlyClients, phoneOnlyClientCount } = closure;
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(rowCount + ROW_COUNT_INCREMENT, phoneOnlyClients.length);
  const omittedCount = phoneOnlyClientCount - phoneOnlyClients.length;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="phone-in-talk"
          tone="warning"
          title={`Tell ${formatCount(phoneOnlyClientCount, "client")} yourself`}
          subtitle="We can’t email them. Call or text now, while you still have their number."
        />
        {phoneOnlyClients.slice(0, rowCount).map((client) => (
          <PhoneOnlyClientRow key={client.id} client={client} business={business} />
        ))}
        {nextRowCount > rowCount && (
          <Button
            label={`Show ${nextRowCount - rowCount} more`}
            variant="text"
            size="compact"
            onPress={() => setRowCount(nextRowCount)}
          />
        )}
      </ListGroup>
      {omittedCount > 0 && (
        <Notice
          tone="warning"
          message={`Export all bookings to see the other ${formatCount(omittedCount, "client")}.`}
        />
      )}
    </>
  );
}
