import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/theme";

export const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.35;

/** Lays out buttons, tiles or fields side by side at equal widths. With large system text it stacks them. */
export function EqualColumns({ children }: { children: ReactNode }): ReactNode {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      {Children.map(children, (child) => child && <View style={isSideBySide && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.smallGap },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
