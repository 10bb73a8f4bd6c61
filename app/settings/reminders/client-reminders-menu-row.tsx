import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import type { Business } from "@/shared/schemas/business";
import { summarizeOffsets } from "./reminder-summaries";

export function ClientRemindersMenuRow({ business }: { business: Business }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="schedule-send"
      title="Client reminders"
      subtitle={summarizeOffsets(business.reminderOffsetsMin)}
      onPress={() => navigation.navigate("ClientReminders")}
    />
  );
}
