import { useIsFocused } from "@react-navigation/native";
import { use, useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FLOATING_SHADOW, SPACING } from "@/constants/theme";
import { IconButton } from "./icon-button";
import { RaiseToastsContext } from "./toast";

const BUTTON_SIZE = 56;

/** The bottom padding that lets content scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.page;

export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const isFocused = useIsFocused();
  const raiseToasts = use(RaiseToastsContext);
  useEffect(() => (isFocused ? raiseToasts?.(BUTTON_SIZE + SPACING.page) : undefined), [isFocused, raiseToasts]);

  return (
    <IconButton
      icon="add"
      iconSize={28}
      variant="primary"
      label={label}
      onPress={onPress}
      requiresNetwork
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.page,
    bottom: SPACING.page,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    boxShadow: FLOATING_SHADOW,
  },
});
