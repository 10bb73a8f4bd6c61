import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { NotifyClientSwitch } from "../notify-client-switch";
import type { BookingFormValues } from "./booking-form-schema";

export function NotifyClientField({ clientName }: { clientName: string }): ReactNode {
  const { control } = useFormContext<BookingFormValues>();
  const { value, onChange } = useController({ control, name: "notifyClient" }).field;
  return <NotifyClientSwitch clientName={clientName} isOn={value} onChange={onChange} />;
}
