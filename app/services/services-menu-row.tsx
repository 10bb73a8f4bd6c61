import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useMembership } from "@/hooks/use-account";
import { useListServicesQuery } from "@/lib/api/services";
import { formatCount } from "@/shared/format/count";

export function ServicesMenuRow(): ReactNode {
  const navigation = useNavigation();
  const { currentData: services } = useListServicesQuery(useMembership().businessId);
  const serviceCount = services?.items.filter(({ archived }) => !archived).length;
  const subtitle = serviceCount ? formatCount(serviceCount, "service") : "What clients can book";
  return <ListRow icon="spa" title="Services" subtitle={subtitle} onPress={() => navigation.navigate("Services")} />;
}
