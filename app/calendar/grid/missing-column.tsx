import type { ReactNode } from "react";
import { View } from "react-native";
import { defineStyles } from "@/hooks/use-theme";
import { GridText } from "./grid-text";

/** The label repeats, so that one is in view at every scroll offset. */
const LABEL_COUNT = 6;

/** Fills the column of a date without data, which must never look free. */
export function MissingColumn({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={label} style={styles.column}>
      {Array.from({ length: LABEL_COUNT }, (_, index) => (
        <GridText key={index} color="textSecondary" align="center" numberOfLines={2} adjustsFontSizeToFit>
          {label}
        </GridText>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  column: { flex: 1, justifyContent: "space-around", backgroundColor: colors.neutralFill },
}));
