import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { useIsOnline } from "@/hooks/use-is-online";
import { defineStyles } from "@/hooks/use-theme";

/** The icon repeats, so that one is in view at every scroll offset. */
const ICON_COUNT = 6;

/** Fills the column of a date without data, which must never look free. */
export function MissingColumn({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const icon = useIsOnline() ? "sync" : "cloud-off";
  return (
    <View accessible aria-label={label} style={styles.column}>
      {Array.from({ length: ICON_COUNT }, (_, index) => (
        <Icon key={index} name={icon} size={18} color="textSecondary" />
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  column: { flex: 1, alignItems: "center", justifyContent: "space-around", backgroundColor: colors.neutralFill },
}));
