import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useMembership } from "@/hooks/use-account";
import { useListStaffQuery } from "@/lib/api/staff";
import { summarizeTeam } from "./team-summaries";

export function TeamMenuRow(): ReactNode {
  const navigation = useNavigation();
  const { currentData: team } = useListStaffQuery(useMembership().businessId);
  const subtitle = team ? summarizeTeam(team.items) : "People, hours and time off";
  return <ListRow icon="badge" title="Team" subtitle={subtitle} onPress={() => navigation.navigate("Team")} />;
}
