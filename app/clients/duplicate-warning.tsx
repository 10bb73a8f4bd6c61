import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { useMembership } from "@/hooks/use-account";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useListDuplicateClientsQuery } from "@/lib/api/clients";
import type { Client, DuplicateClientQuery } from "@/shared/schemas/client";
import { ClientRow } from "./client-row";

/** Returns the existing clients that have the name, phone or email that is being entered. */
export function useDuplicateClients(
  { name, phone, email }: DuplicateClientQuery,
  options: { skip: boolean },
): Client[] {
  const { data } = useListDuplicateClientsQuery(
    {
      businessId: useMembership().businessId,
      name: useDebouncedValue(name),
      phone: useDebouncedValue(phone),
      email: useDebouncedValue(email),
    },
    options,
  );
  return data?.items ?? [];
}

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
