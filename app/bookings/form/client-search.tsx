import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { QueryContent } from "@/components/query-content";
import { Avatar } from "@/components/ui/avatar";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SearchInput } from "@/components/ui/search-input";
import { SkeletonRows } from "@/components/ui/skeleton";
import { WALK_IN_LABEL } from "@/constants/booking-statuses";
import { useMembership } from "@/hooks/use-account";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useListClientsInfiniteQuery } from "@/lib/api/clients";
import { formatPhone } from "@/lib/format/phone";
import { MAX_CLIENT_QUERY_LENGTH, type Client } from "@/shared/schemas/client";
import type { BookingFormValues } from "./booking-form-schema";

const MAX_VISIBLE_CLIENT_COUNT = 6;

/** The `focusedFieldMargin` of a screen with this search: it keeps the first two results above the keyboard. */
export const SEARCH_RESULTS_MARGIN = 140;

interface ClientSearchProps {
  onSelect: (client: Client) => void;
  onAdd: (searchText: string) => void;
}

/** Shows recent clients until the user types, and then the matches. */
export function ClientSearch({ onSelect, onAdd }: ClientSearchProps): ReactNode {
  const { businessId, business } = useMembership();
  const { control } = useFormContext<BookingFormValues>();
  const { field, fieldState } = useController({ control, name: "client.searchText" });
  const { ref, value: inputText, onChange: setInputText } = field;
  const searchText = inputText.trim();
  const debouncedText = useDebouncedValue(searchText);
  const recentQuery = useListClientsInfiniteQuery({ businessId, sort: "recent" });
  const searchQuery = useListClientsInfiniteQuery({ businessId, query: debouncedText }, { skip: !debouncedText });
  const recentClients = recentQuery.currentData?.pages[0]?.items ?? [];
  // `data` keeps the previous matches on screen while the next ones load.
  const matches = debouncedText && !searchQuery.error ? searchQuery.data?.pages[0]?.items : undefined;

  function renderMatches(clients: Client[]): ReactNode {
    return (
      <ListGroup>
        {clients.slice(0, MAX_VISIBLE_CLIENT_COUNT).map((client) => (
          <ListRow
            key={client.id}
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={client.phone ? formatPhone(client.phone, business.country) : client.email}
            onPress={() => onSelect(client)}
          />
        ))}
        {clients.length > MAX_VISIBLE_CLIENT_COUNT && (
          <ListRow icon="more-horiz" tone="neutral" title="More clients match" subtitle="Keep typing to find them" />
        )}
        <ListRow
          icon="person-add"
          title={`Add “${searchText}”`}
          subtitle={clients.length === 0 ? "No client matches" : "As a new client"}
          onPress={() => onAdd(searchText)}
        />
      </ListGroup>
    );
  }

  return (
    <>
      <SearchInput
        ref={ref}
        isInvalid={fieldState.invalid}
        label="Name or phone"
        maxLength={MAX_CLIENT_QUERY_LENGTH}
        value={inputText}
        onChangeText={setInputText}
      />
      <FieldError message={fieldState.error?.message} />
      {searchText ? (
        <QueryContent query={{ ...searchQuery, currentData: matches }} skeleton={<SkeletonRows rowCount={2} />}>
          {renderMatches}
        </QueryContent>
      ) : (
        <ChipScroller>
          <Chip label={WALK_IN_LABEL} icon="directions-walk" isSelected onPress={() => setInputText("")} />
          <Chip role="button" label="New client" icon="person-add" onPress={() => onAdd("")} />
          {recentClients.slice(0, MAX_VISIBLE_CLIENT_COUNT).map((client) => (
            <Chip key={client.id} label={client.name} onPress={() => onSelect(client)} />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
