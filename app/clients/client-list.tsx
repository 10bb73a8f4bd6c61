import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { PagedSectionList } from "@/components/paged-section-list";
import { QueryContent } from "@/components/query-content";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useListClientsInfiniteQuery } from "@/lib/api/clients";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Client, ClientSort } from "@/shared/schemas/client";
import { formatNoVisits, formatVisitLine } from "./client-labels";
import { ClientRow } from "./client-row";
import { getLetterSection, getRecencySection } from "./client-sections";
import { ListPlaceholder } from "./list-placeholder";

interface ClientListProps {
  /** With a query, the list has no sections and its rows show contact data instead of visits. */
  query: string;
  sort: ClientSort;
  excludedClientId?: string;
  header?: ReactElement;
  emptyState: ReactNode;
  onSelect: (client: Client) => void;
}

function ClientPages({ query, sort, excludedClientId, header, emptyState, onSelect }: ClientListProps): ReactNode {
  const { business, role } = useMembership();
  const { id: businessId, timeZone } = business;
  const today = useToday(timeZone);
  const clientsQuery = useListClientsInfiniteQuery({ businessId, query, sort });
  // The results of the previous query stay on screen while the user types, unless the new query fails.
  const data = clientsQuery.isError ? clientsQuery.currentData : clientsQuery.data;
  const clients = useMemo(
    () => data?.pages.flatMap(({ items }) => items).filter(({ id }) => id !== excludedClientId),
    [data, excludedClientId],
  );

  const getSectionLabel = useCallback(
    ({ name, lastVisitAt }: Client) => {
      if (query) return "";
      if (sort === "name") return getLetterSection(name);
      return getRecencySection(lastVisitAt && toLocalDate(Date.parse(lastVisitAt), timeZone), today);
    },
    [query, sort, timeZone, today],
  );

  if (!clients?.length) {
    return (
      <ListPlaceholder onRefresh={clientsQuery.refetch}>
        <QueryContent query={{ ...clientsQuery, currentData: data }}>{() => emptyState}</QueryContent>
      </ListPlaceholder>
    );
  }
  return (
    <PagedSectionList
      // A new query starts at the top.
      key={query}
      items={clients}
      paging={clientsQuery}
      header={header}
      getSectionLabel={getSectionLabel}
      renderRow={(client) => (
        <ClientRow
          client={client}
          subtitle={query ? undefined : (formatVisitLine(client, sort, today, timeZone) ?? formatNoVisits(role))}
          onPress={onSelect}
        />
      )}
      onRefresh={clientsQuery.refetch}
    />
  );
}

/** Search results are sorted by name. The key keeps rows of one order from showing under the sections of another. */
export function ClientList({ query, sort, ...props }: ClientListProps): ReactNode {
  return <ClientPages key={query ? "search" : sort} query={query} sort={query ? "name" : sort} {...props} />;
}
