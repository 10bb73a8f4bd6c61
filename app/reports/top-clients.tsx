import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section-title";
import type { Report } from "@/shared/schemas/report";
import { formatEarnings } from "./format-earnings";

export function TopClients({ report: { topClients, currency } }: { report: Report }): ReactNode {
  const { navigate } = useNavigation();
  if (topClients.length === 0) return null;
  return (
    <>
      <SectionTitle title="Top clients" />
      <ListGroup>
        {topClients.map((client) => (
          <ListRow
            key={client.id}
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={formatEarnings(client, currency)}
            onPress={() => navigate("ClientProfile", { clientId: client.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
