import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { SPACING } from "@/constants/theme";

/** Replaces a virtualized list that is loading, has failed or is empty. It scrolls clear of the keyboard. */
export function ListPlaceholder({ onRefresh, children }: { onRefresh: () => unknown; children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.page, paddingTop: 4 } });
