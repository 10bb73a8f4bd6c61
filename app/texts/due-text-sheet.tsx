import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useContactActions } from "@/components/use-contact-actions";
import { useMembership } from "@/hooks/use-account";
import { formatPhone } from "@/lib/format/phone";
import type { DueText } from "@/shared/schemas/due-text";

interface DueTextSheetProps {
  text: DueText;
  isOpen: boolean;
  onClose: () => void;
  onMarkSent: (text: DueText) => void;
}

/** The alternatives to texting, for a client who has a landline or was reminded another way. */
export function DueTextSheet({ text, isOpen, onClose, onMarkSent }: DueTextSheetProps): ReactNode {
  const navigation = useNavigation();
  const { country } = useMembership().business;
  const { callPhone } = useContactActions();
  const { bookingId, clientName, clientPhone, serviceName } = text;

  function markSent(): void {
    onClose();
    onMarkSent(text);
  }

  function openBooking(): void {
    onClose();
    navigation.navigate("BookingDetail", { bookingId });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={clientName}>
      <ListGroup>
        <ListRow
          icon="call"
          title="Call instead"
          subtitle={formatPhone(clientPhone, country)}
          hasChevron={false}
          onPress={() => callPhone(clientPhone)}
        />
        <ListRow
          icon="done"
          title="Already reminded"
          subtitle="Take them off this list"
          hasChevron={false}
          onPress={markSent}
        />
        <ListRow icon="event" title="Open booking" subtitle={serviceName} onPress={openBooking} />
      </ListGroup>
    </Sheet>
  );
}
