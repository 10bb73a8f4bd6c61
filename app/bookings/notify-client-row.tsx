import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch";
import { getShortName } from "@/shared/format/name";

interface NotifyClientRowProps {
  clientName: string;
  /** False shows a note instead of a switch that would have no effect. */
  canNotify: boolean;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function NotifyClientRow({ clientName, canNotify, isOn, onChange }: NotifyClientRowProps): ReactNode {
  const shortName = getShortName(clientName) || "the client";
  if (!canNotify) {
    return (
      <ListRow
        icon="notifications-off"
        tone="neutral"
        title={`Tell ${shortName} yourself`}
        subtitle="No email saved, so no message is sent"
      />
    );
  }
  return (
    <SwitchRow
      icon={isOn ? "notifications" : "notifications-off"}
      title={`Notify ${shortName}`}
      subtitle={isOn ? "By email or in the app" : "No message is sent"}
      isOn={isOn}
      onChange={onChange}
    />
  );
}
