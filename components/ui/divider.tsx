import type { ReactNode } from "react";
import { View } from "react-native";
import { defineStyles } from "@/hooks/use-theme";

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = defineStyles((colors) => ({ divider: { height: 1, backgroundColor: colors.divider } }));
