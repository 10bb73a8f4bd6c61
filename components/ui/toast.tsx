import { toast, useToaster } from "@backpackapp-io/react-native-toast";
import { createContext, useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, useWindowDimensions, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_SHADOW, RADII, SIZES, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { getErrorMessage } from "@/lib/api/api-error";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Lifts toasts above a tab bar or a footer button. */
const BOTTOM_OFFSET = 84;
const MAX_WIDTH = 360;
const SLIDE_DISTANCE = 16;
const DURATIONS_MS = { plain: 3000, error: 6000, withAction: 10_000 };

/** Raises the screen's toasts by `distance` until the returned function is called. */
export const RaiseToastsContext = createContext<((distance: number) => () => void) | null>(null);

interface ToastContent {
  message: string;
  title?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

function ToastCard({ message, title, isError, action }: ToastContent): ReactNode {
  const styles = useStyles();

  function handleActionPress(): void {
    toast.remove();
    action?.onPress();
  }

  return (
    <View style={styles.card}>
      <Pressable role="alert" onPress={() => toast.dismiss()} style={styles.content}>
        <Icon name={isError ? "error-outline" : "check-circle-outline"} color="background" />
        <View style={styles.text}>
          {title ? (
            <Text variant="bodyStrong" color="background">
              {title}
            </Text>
          ) : null}
          <Text color="background">{message}</Text>
        </View>
      </Pressable>
      {action && (
        <Touchable label={action.label} onPress={handleActionPress} style={styles.action}>
          <Text variant="bodyStrong" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function getDurationMs({ action, isError }: ToastContent): number {
  if (action) return DURATIONS_MS.withAction;
  return isError ? DURATIONS_MS.error : DURATIONS_MS.plain;
}

export function showToast(content: ToastContent): void {
  const { title, message, action } = content;
  const actionHint = action && `${action.label} is at the bottom of the screen`;
  AccessibilityInfo.announceForAccessibility([title, message, actionHint].filter(Boolean).join("\n"));
  toast.remove();
  toast(message, { duration: getDurationMs(content), customToast: () => <ToastCard {...content} /> });
}

export function hideToast(): void {
  toast.remove();
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

interface ToastFrameProps {
  isVisible: boolean;
  extraOffset: number;
  children: ReactNode;
}

/** Positions and fades a toast. The library keeps a dismissed one mounted for a second. */
function ToastFrame({ isVisible, extraOffset, children }: ToastFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - 2 * SPACING.page, MAX_WIDTH);
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(isVisible ? 1 : 0)), [opacity, isVisible]);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: (1 - opacity.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <KeyboardStickyView
      aria-hidden={!isVisible}
      offset={{ opened: insets.bottom }}
      style={[
        styles.frame,
        { bottom: insets.bottom + BOTTOM_OFFSET + extraOffset, width },
        !isVisible && styles.dismissed,
      ]}
    >
      <Animated.View style={fadeStyle}>{children}</Animated.View>
    </KeyboardStickyView>
  );
}

/** The library's own host makes a toast one accessibility element, inside which VoiceOver cannot reach the action. */
export function ToastHost({ extraOffset = 0 }: { extraOffset?: number }): ReactNode {
  return useToaster().toasts.map((item) => (
    <ToastFrame key={item.id} isVisible={item.visible} extraOffset={extraOffset}>
      {item.customToast?.(item)}
    </ToastFrame>
  ));
}

const useStyles = defineStyles((colors) => ({
  frame: { position: "absolute", alignSelf: "center" },
  dismissed: { pointerEvents: "none" },
  card: { flexDirection: "row", borderRadius: RADII.button, backgroundColor: colors.text, boxShadow: FLOATING_SHADOW },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, padding: SPACING.card },
  text: { flex: 1 },
  action: { minWidth: SIZES.touchTarget, justifyContent: "center", paddingRight: SPACING.card },
  actionLabel: { textDecorationLine: "underline" },
}));
