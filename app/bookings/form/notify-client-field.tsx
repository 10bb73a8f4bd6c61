import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { NotifyClientRow } from "../notify-client-row";
import { useCanNotifyClient } from "../use-can-notify-client";
import type { BookingFormValues } from "./booking-form-schema";

interface NotifyClientFieldProps {
  clientName: string;
  /** The client that the booking already has. Without one, the form's `client` field applies. */
  bookedClientId?: string | null;
}

export function NotifyClientField({ clientName, bookedClientId }: NotifyClientFieldProps): ReactNode {
  const { control } = useFormContext<BookingFormValues>();
  const { value, onChange } = useController({ control, name: "notifyClient" }).field;
  const { kind, existing, email } = useWatch({ control, name: "client" });
  const canNotifyStoredClient = useCanNotifyClient(kind === "existing" ? existing.id : bookedClientId);
  const canNotify = kind === "new" ? email.trim() !== "" : canNotifyStoredClient;
  return <NotifyClientRow clientName={clientName} canNotify={canNotify} isOn={value} onChange={onChange} />;
}
