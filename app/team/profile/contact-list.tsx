import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section-title";
import { useContactActions } from "@/components/use-contact-actions";
import { useMembership } from "@/hooks/use-account";
import { formatPhone } from "@/lib/format/phone";
import type { StaffMember } from "@/shared/schemas/staff";

export function ContactList({ staffMember: { name, phone, email } }: { staffMember: StaffMember }): ReactNode {
  const { country } = useMembership().business;
  const { callPhone, textPhone } = useContactActions();
  if (!phone && !email) return null;
  return (
    <>
      <SectionTitle title="Contact" />
      <ListGroup>
        {phone !== null && (
          <ListRow
            title="Phone"
            subtitle={formatPhone(phone, country)}
            trailing={
              <>
                <IconButton icon="call" label={`Call ${name}`} iconSize={20} onPress={() => callPhone(phone)} />
                <IconButton icon="sms" label={`Text ${name}`} iconSize={20} onPress={() => textPhone(phone)} />
              </>
            }
          />
        )}
        {email !== null && <ListRow title="Email" subtitle={email} />}
      </ListGroup>
    </>
  );
}
