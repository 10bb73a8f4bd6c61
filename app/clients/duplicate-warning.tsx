import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import type { Client } from "@/shared/schemas/client";
import { ClientRow } from "./client-row";

export function DuplicateWarning({ duplicates }: { duplicates: Client[] }): ReactNode {
  const navigation = useNavigation();
  if (duplicates.length === 0) return null;

  function openProfile({ id }: Client): void {
    navigation.dispatch(StackActions.replace("ClientProfile", { clientId: id }));
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="people-outline"
        title="Already a client?"
        message="Open their profile below, or save if this is someone else."
      />
      <ListGroup>
        {duplicates.map((client) => (
          <ClientRow key={client.id} client={client} onPress={openProfile} />
        ))}
      </ListGroup>
    </>
  );
}
