import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";

export function AppVersion(): ReactNode {
  const version = Constants.expoConfig?.version;
  if (!version) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      Dayleaf {version}
    </Text>
  );
}
