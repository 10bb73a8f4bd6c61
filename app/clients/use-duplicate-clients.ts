import { useMembership } from "@/hooks/use-account";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useListDuplicateClientsQuery } from "@/lib/api/clients";
import type { Client, DuplicateClientQuery } from "@/shared/schemas/client";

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
