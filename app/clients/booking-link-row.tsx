import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useContactActions } from "@/components/use-contact-actions";
import { useMembership } from "@/hooks/use-account";
import { getShortName } from "@/shared/format/name";
import type { Client } from "@/shared/schemas/client";

/** Texts the booking link to a client who has a phone number, has no account and is not blocked. */
export function BookingLinkRow({ client: { name, phone, userId, blocked } }: { client: Client }): ReactNode {
  const { business } = useMembership();
  const { textPhone } = useContactActions();
  if (phone === null || userId !== null || blocked) return null;

  const message = `Hi ${getShortName(name)}, you can now book with ${business.name} online, any time: ${business.bookingUrl}`;
  return (
    <ListGroup>
      <ListRow
        icon="send-to-mobile"
        title="Invite to book online"
        subtitle="Text them your booking link"
        onPress={() => textPhone(phone, message)}
      />
    </ListGroup>
  );
}
