import type { ReactNode } from "react";
import { SwitchRow } from "@/components/ui/switch";
import { getShortName } from "@/shared/format/name";

interface NotifyClientSwitchProps {
  clientName: string;
  hasEmail?: boolean;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function NotifyClientSwitch({
  clientName,
  hasEmail = true,
  isOn,
  onChange,
}: NotifyClientSwitchProps): ReactNode {
  const channelHint = hasEmail ? "By email or in the app" : "No email saved. Call or text them too.";
  return (
    <SwitchRow
      icon={isOn ? "notifications" : "notifications-off"}
      title={`Notify ${getShortName(clientName) || "the client"}`}
      subtitle={isOn ? channelHint : "No message is sent"}
      isOn={isOn}
      onChange={onChange}
    />
  );
}
