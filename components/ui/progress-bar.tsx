import type { ReactNode } from "react";
import { View } from "react-native";
import { RADII } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";

/** Illustrates a figure that the text beside it states. `fraction` is 0 to 1. */
export function ProgressBar({ fraction, colour }: { fraction: number; colour?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(fraction, 1) * 100}%` },
          colour !== undefined && { backgroundColor: colour },
        ]}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { height: 6, marginVertical: 4, borderRadius: RADII.pill, backgroundColor: colors.neutralFill },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
