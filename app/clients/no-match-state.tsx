import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";

/** More compact than `EmptyState`, so that the action in `children` stays above the open keyboard. */
export function NoMatchState({ query, children }: { query: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon="person-search" size={56} />
      <Text variant="heading" role="heading" align="center" numberOfLines={2} style={styles.title}>
        {`No match for “${query}”`}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        Try part of their name or email, or the last digits of their phone number.
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.smallGap, paddingTop: SPACING.page },
  title: { maxWidth: "100%", marginTop: 4 },
  message: { maxWidth: 310, marginBottom: SPACING.smallGap },
});
