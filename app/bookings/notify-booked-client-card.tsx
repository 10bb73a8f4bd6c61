import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import type { Booking } from "@/shared/schemas/booking";
import { NotifyClientRow } from "./notify-client-row";
import { useCanNotifyClient } from "./use-can-notify-client";

interface NotifyBookedClientCardProps {
  booking: Booking;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Renders nothing for a walk-in or a deleted client, who cannot be notified. */
export function NotifyBookedClientCard({ booking, ...switchProps }: NotifyBookedClientCardProps): ReactNode {
  const canNotify = useCanNotifyClient(booking.clientId);
  if (!booking.clientId || !booking.clientName) return null;
  return (
    <ListGroup>
      <NotifyClientRow clientName={booking.clientName} canNotify={canNotify} {...switchProps} />
    </ListGroup>
  );
}
