import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SearchInput } from "@/components/ui/search-input";
import { SPACING } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useCountClientsQuery } from "@/lib/api/clients";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { MAX_CLIENT_QUERY_LENGTH, type Client, type ClientSort } from "@/shared/schemas/client";
import { ClientList } from "./client-list";
import { ExportSheet } from "./export-sheet";
import { NoMatchState } from "./no-match-state";

function formatSearchPlaceholder(clientCount = 0): string {
  return clientCount > 1 ? `Search ${clientCount.toLocaleString(DEVICE_LOCALE.languageTag)} clients` : "Search clients";
}

export function ClientsScreen(): ReactNode {
  const navigation = useNavigation();
  const { businessId, business, role } = useMembership();
  const clientCount = useCountClientsQuery(businessId).currentData?.clientCount;
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedValue(searchText.trim());
  const [sort, setSort] = useState<ClientSort>("name");
  const [isExportOpen, setIsExportOpen] = useState(false);

  function addClient(): void {
    navigation.navigate("ClientForm", {});
  }

  function openProfile({ id }: Client): void {
    Keyboard.dismiss();
    navigation.navigate("ClientProfile", { clientId: id });
  }

  const emptyState = query ? (
    <NoMatchState query={query}>
      <Button
        label="Add as new client"
        icon="add"
        variant="secondary"
        size="pill"
        requiresNetwork
        onPress={() => navigation.navigate("ClientForm", { searchText: query })}
      />
    </NoMatchState>
  ) : (
    <EmptyState
      shape="people"
      icon="person-add"
      title="No clients yet"
      message="Clients appear here when they book. You can also add your regulars yourself."
      action={{ label: "Add client", icon: "add", requiresNetwork: true, onPress: addClient }}
    />
  );

  return (
    <Screen
      layout="fixed"
      header={
        <TabHeader title="Clients">
          {role === "owner" && clientCount !== 0 && (
            <IconButton icon="ios-share" label="Export" onPress={() => setIsExportOpen(true)} />
          )}
          <IconButton icon="add" label="New client" variant="primary" requiresNetwork onPress={addClient} />
        </TabHeader>
      }
    >
      {(clientCount !== 0 || searchText !== "") && (
        <View style={styles.filters}>
          <SearchInput
            label="Search clients"
            placeholder={formatSearchPlaceholder(clientCount)}
            maxLength={MAX_CLIENT_QUERY_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
          {query === "" && (
            <ChipGroup>
              <Chip label="A–Z" isSelected={sort === "name"} onPress={() => setSort("name")} />
              <Chip label="Recent" isSelected={sort === "recent"} onPress={() => setSort("recent")} />
            </ChipGroup>
          )}
        </View>
      )}
      <ClientList query={query} sort={sort} emptyState={emptyState} onSelect={openProfile} />
      <ExportSheet business={business} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingTop: 4, paddingBottom: SPACING.smallGap },
});
