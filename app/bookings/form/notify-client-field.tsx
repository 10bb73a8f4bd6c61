import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useGetClientQuery } from "@/lib/api/clients";
import { NotifyClientSwitch } from "../notify-client-switch";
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
  const clientId = kind === "existing" ? existing.id : bookedClientId;
  const { currentData: storedClient } = useGetClientQuery(clientId ?? skipToken);
  const hasEmail = kind === "new" ? email.trim() !== "" : storedClient?.email !== null;
  return <NotifyClientSwitch clientName={clientName} hasEmail={hasEmail} isOn={value} onChange={onChange} />;
}
