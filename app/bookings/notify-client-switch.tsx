import type { ReactNode } from "react";
import { SwitchRow } from "@/components/ui/switch";
import { getShortName } from "@/shared/format/text";

interface NotifyClientSwitchProps {
  clientName: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function NotifyClientSwitch({ clientName, isOn, onChange }: NotifyClientSwitchProps): ReactNode {
  return (
    <SwitchRow
      icon={isOn ? "notifications" : "notifications-off"}
      title={`Notify ${getShortName(clientName) || "the client"}`}
      subtitle={isOn ? "By email or app, if they have either" : "No message about this change"}
      isOn={isOn}
      onChange={onChange}
    />
  );
}
