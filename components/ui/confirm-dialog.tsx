import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FLOATING_SHADOW, RADII, SPACING } from "@/constants/theme";
import { useAndroidBack } from "@/hooks/use-android-back";
import type { ConfirmOptions } from "@/hooks/use-confirm";
import { defineStyles } from "@/hooks/use-theme";
import { Button } from "./button";
import { Text } from "./text";

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  useAndroidBack(true, () => onAnswer(false));
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.container}
      bounces={false}
    >
      <View
        role="alertdialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={() => onAnswer(false)}
        style={styles.dialog}
      >
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        <Button label={confirmLabel} variant={isDestructive ? "danger" : "primary"} onPress={() => onAnswer(true)} />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 24,
    paddingVertical: 64,
  },
  dialog: {
    width: "100%",
    maxWidth: 360,
    gap: SPACING.smallGap,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { marginBottom: SPACING.smallGap },
}));
