import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useGetHoursQuery } from "@/lib/api/hours";
import { summarizeWeeklyHours } from "@/lib/format/weekly-hours";

export function WorkingHoursMenuRow({ staffId, title }: { staffId: string; title: string }): ReactNode {
  const navigation = useNavigation();
  const { currentData: hours } = useGetHoursQuery(staffId);
  const subtitle = hours ? summarizeWeeklyHours(hours.shifts) : "Shifts, breaks and time off";
  return (
    <ListRow
      icon="schedule"
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate("WorkingHours", { staffId })}
    />
  );
}
