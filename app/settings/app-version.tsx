import Constants from "expo-constants";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";

export function AppVersion(): ReactNode {
  const version = Constants.expoConfig?.version;
  if (!version) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.version}>
      Dayleaf {version}
    </Text>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: SPACING.gap } });
