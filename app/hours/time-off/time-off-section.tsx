import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useListTimeOffQuery } from "@/lib/api/time-off";
import { EntryListSection } from "../entry-list-section";
import { describeTimeOff } from "./describe-time-off";
import { getReasonIcon } from "./time-off-reasons";

export function TimeOffSection({ staffId }: { staffId: string }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useMembership().business;
  const today = useToday(timeZone);
  const timeOffQuery = useListTimeOffQuery(staffId);
  return (
    <EntryListSection
      title="Time off"
      query={timeOffQuery}
      emptyRow={{ icon: "beach-access", title: "No time off planned", subtitle: "Add a holiday or a sick day" }}
      onAdd={() => navigation.navigate("TimeOffForm", { staffId })}
      renderRow={(timeOff) => (
        <ListRow
          key={timeOff.id}
          icon={getReasonIcon(timeOff.reason)}
          {...describeTimeOff(timeOff, timeZone, today)}
          onPress={() => navigation.navigate("TimeOffForm", { staffId, timeOff })}
        />
      )}
    />
  );
}
