import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { Button, type ButtonProps } from "./button";
import { Illustration, type IllustrationProps } from "./illustration";
import { Text } from "./text";

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills the free height of a screen and centres itself in it. */
export function EmptyState({ title, message, action, ...illustration }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration {...illustration} />
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.smallGap,
    paddingTop: 24,
    paddingBottom: 48,
  },
  message: { maxWidth: 310 },
  action: { minWidth: 160, marginTop: SPACING.smallGap, paddingHorizontal: 24 },
});
