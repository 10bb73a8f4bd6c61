import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { goBackIfFocused } from "@/app/navigation/go-back-if-focused";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { SearchInput } from "@/components/ui/search-input";
import { SectionLabel } from "@/components/ui/section-title";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useGetClientQuery, useListDuplicateClientsQuery } from "@/lib/api/clients";
import { MAX_CLIENT_QUERY_LENGTH, type Client } from "@/shared/schemas/client";
import { ClientList } from "./client-list";
import { ClientRow } from "./client-row";
import { MergePreview } from "./merge-preview";
import { NoMatchState } from "./no-match-state";

function LikelyDuplicates({ client, onSelect }: { client: Client; onSelect: (duplicate: Client) => void }): ReactNode {
  const { businessId, name, phone, email } = client;
  const { data } = useListDuplicateClientsQuery({ businessId, name, phone: phone ?? "", email: email ?? "" });
  const duplicates = data?.items.filter(({ id }) => id !== client.id);
  if (!duplicates?.length) return null;
  return (
    <View style={styles.duplicates}>
      <SectionLabel label="Same name, phone or email" />
      <ListGroup>
        {duplicates.map((duplicate) => (
          <ClientRow key={duplicate.id} client={duplicate} onPress={onSelect} />
        ))}
      </ListGroup>
    </View>
  );
}

export function MergeClientScreen({ navigation, route }: ScreenProps<"MergeClient">): ReactNode {
  const { client } = route.params;
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedValue(searchText.trim());
  // `duplicateId` outlasts `isPreviewOpen`, so that the sheet keeps its content while it closes.
  const [duplicateId, setDuplicateId] = useState<string>();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const duplicateQuery = useGetClientQuery(duplicateId ?? skipToken);

  function openPreview({ id }: Client): void {
    setDuplicateId(id);
    setIsPreviewOpen(true);
  }

  function closeScreen(): void {
    setIsPreviewOpen(false);
    goBackIfFocused(navigation);
  }

  return (
    <Screen layout="fixed" header={<Header title="Merge clients" navigationButton="close" />}>
      <View style={styles.search}>
        <Text color="textSecondary" numberOfLines={3}>{`Which client is a duplicate of ${client.name}?`}</Text>
        <SearchInput
          label="Search for the duplicate"
          maxLength={MAX_CLIENT_QUERY_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ClientList
        query={query}
        sort="name"
        excludedClientId={client.id}
        header={query ? undefined : <LikelyDuplicates client={client} onSelect={openPreview} />}
        emptyState={
          query ? (
            <NoMatchState query={query} />
          ) : (
            <EmptyState
              shape="people"
              icon="check"
              title="Nothing to merge"
              message="You have no other clients yet."
              action={{ label: "Done", variant: "secondary", onPress: navigation.goBack }}
            />
          )
        }
        onSelect={openPreview}
      />
      <Sheet isOpen={isPreviewOpen} onClose={() => setIsPreviewOpen(false)} title="Merge into one client">
        <QueryContent query={duplicateQuery}>
          {(duplicate) => (
            <MergePreview key={duplicate.id} client={client} duplicate={duplicate} onMerged={closeScreen} />
          )}
        </QueryContent>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.smallGap },
  duplicates: { gap: SPACING.gap, paddingTop: SPACING.gap },
});
