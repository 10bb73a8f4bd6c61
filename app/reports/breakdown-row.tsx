import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";

interface BreakdownRowProps {
  title: string;
  amount: string;
  detail: string;
  /** The filled part of the bar, from 0 to 1. Null shows no bar. */
  fraction: number | null;
  colour?: string;
  leading?: ReactNode;
}

export function BreakdownRow({ title, amount, detail, fraction, colour, leading }: BreakdownRowProps): ReactNode {
  return (
    <View accessible aria-label={`${title}, ${amount}, ${detail}`} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.text}>
            {title}
          </Text>
          <Text variant="bodyStrong">{amount}</Text>
        </View>
        {fraction !== null && <ProgressBar fraction={fraction} colour={colour} />}
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingVertical: 11 },
  text: { flex: 1 },
  titleRow: { flexDirection: "row", gap: SPACING.gap, marginBottom: 2 },
});
