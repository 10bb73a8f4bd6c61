import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ChoiceRow } from "@/components/ui/choice-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { ListGroupCell } from "@/components/ui/list-group-cell";
import { Screen } from "@/components/ui/screen";
import { SearchInput } from "@/components/ui/search-input";
import type { IconName } from "@/constants/icon-name";
import { SPACING } from "@/constants/theme";
import { normalizeSearchText } from "@/shared/input/search-text";

const MIN_SEARCHABLE_OPTION_COUNT = 20;

export interface SelectOption {
  value: string;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionListProps {
  title: string;
  options: SelectOption[];
  selectedValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export function OptionList({ title, options, selectedValue, onSelect, onClose }: OptionListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  const searchText = normalizeSearchText(query);
  const matches = options.filter(({ label, description }) =>
    normalizeSearchText(`${label} ${description ?? ""}`).includes(searchText),
  );

  return (
    <Screen layout="fixed" header={<Header title={title} navigationButton="close" onNavigate={onClose} />}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <View style={styles.search}>
          <SearchInput label="Search" value={query} onChangeText={setQuery} />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.listArea}>
        <FlatList
          data={matches}
          keyExtractor={({ value }) => value}
          initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.page }]}
          ListEmptyComponent={
            <EmptyState
              shape="list"
              icon="search"
              title="No matches"
              message="Check the spelling or try another word."
            />
          }
          renderItem={({ item, index }) => (
            <ListGroupCell isFirst={index === 0} isLast={index === matches.length - 1}>
              <ChoiceRow
                role="radio"
                title={item.label}
                subtitle={item.description}
                icon={item.icon}
                isChecked={item.value === selectedValue}
                onPress={() => onSelect(item.value)}
              />
            </ListGroupCell>
          )}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.page, paddingTop: 2, paddingBottom: SPACING.gap },
  listArea: { flex: 1 },
  list: { paddingHorizontal: SPACING.page },
});
