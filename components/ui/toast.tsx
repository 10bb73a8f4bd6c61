import { toast, ToastPosition, Toasts } from "@backpackapp-io/react-native-toast";
import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_SHADOW, RADII, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { getErrorMessage } from "@/lib/api/api-error";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Lifts toasts above a tab bar or a footer button. */
const BOTTOM_INSET = 32;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

interface ToastContent {
  message: string;
  title?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastCardProps extends ToastContent {
  width?: number;
  /** The library leaves a dismissed toast mounted if the screen changes during its exit animation. */
  isVisible: boolean;
}

function ToastCard({ message, title, isError, action, width, isVisible }: ToastCardProps): ReactNode {
  const styles = useStyles();

  function handleActionPress(): void {
    toast.remove();
    action?.onPress();
  }

  return (
    <View accessible role="alert" aria-hidden={!isVisible} style={[styles.toast, { width }]}>
      <Icon name={isError ? "error-outline" : "check-circle-outline"} color="background" />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color="background">
            {title}
          </Text>
        ) : null}
        <Text color="background">{message}</Text>
      </View>
      {action && (
        <Touchable label={action.label} hitSlop={SPACING.card} onPress={handleActionPress}>
          <Text variant="bodyStrong" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  toast.remove();
  toast(content.message, {
    position: ToastPosition.BOTTOM,
    duration: content.isError || content.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    disableShadow: true,
    onPress: ({ id }) => toast.dismiss(id),
    customToast: ({ width, visible }) => <ToastCard {...content} width={width} isVisible={visible} />,
  });
}

export function hideToast(): void {
  toast.remove();
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library moves a bottom toast down by the top inset, and counts the bottom inset twice.
  const extraInsets = { top: -insets.top, bottom: BOTTOM_INSET - insets.bottom };
  return <Toasts preventScreenReaderFromHiding fixAndroidInsets={false} extraInsets={extraInsets} />;
}

const useStyles = defineStyles((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: SPACING.card,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1 },
  actionLabel: { textDecorationLine: "underline" },
}));
