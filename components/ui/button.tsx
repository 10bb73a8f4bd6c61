import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { IconName } from "@/constants/icon-name";
import { RADII, SIZES, SPACING, type ColorName } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTheme } from "@/hooks/use-theme";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const BUTTON_VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "fill", foreground: "primaryText" },
  danger: { background: "dangerFill", foreground: "danger" },
  text: { background: undefined, foreground: "primaryText" },
  dangerText: { background: undefined, foreground: "danger" },
  plain: { background: undefined, foreground: "text" },
  onForest: { background: "onForest", foreground: "forest" },
  onForestSecondary: { background: "onForestFill", foreground: "onForest" },
  onForestPlain: { background: undefined, foreground: "onForest" },
} as const satisfies Record<string, { background?: ColorName; foreground: ColorName }>;

const DISABLED_COLORS = { background: "neutralFill", foreground: "textSecondary" } as const;
const DISABLED_COLORS_ON_FOREST = { background: "onForestFill", foreground: "onForestSecondary" } as const;

export interface ButtonStateProps {
  variant?: keyof typeof BUTTON_VARIANTS;
  isDisabled?: boolean;
  /** Disables the button while the app is offline. Set it on every button that writes to the server. */
  requiresNetwork?: boolean;
}

export interface ButtonProps extends ButtonStateProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where it is ambiguous, such as one "Book" button among several. */
  accessibilityLabel?: string;
  icon?: IconName;
  size?: "large" | "compact" | "pill" | "inline";
  /** Shows progress and ignores presses. */
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function useButtonState({
  variant = "primary",
  isDisabled = false,
  requiresNetwork = false,
}: ButtonStateProps): {
  isEnabled: boolean;
  backgroundColor: string | undefined;
  foreground: ColorName;
} {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isEnabled = !isDisabled && (isOnline || !requiresNetwork);
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const disabledColors = variant.startsWith("onForest") ? DISABLED_COLORS_ON_FOREST : DISABLED_COLORS;
  return {
    isEnabled,
    backgroundColor: background && colors[isEnabled ? background : disabledColors.background],
    foreground: isEnabled ? foreground : disabledColors.foreground,
  };
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  icon,
  size = "large",
  isPending = false,
  style,
  ...stateProps
}: ButtonProps): ReactNode {
  const { isEnabled, backgroundColor, foreground } = useButtonState(stateProps);
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={!isEnabled || isPending}
      aria-busy={isPending}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      <View style={[styles.content, !isEnabled && styles.disabled, isPending && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <Text
          variant={size === "large" ? "button" : "bodyStrong"}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isPending && <Spinner color={foreground} />}
    </Touchable>
  );
}

function Spinner({ color }: { color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} aria-hidden />;
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", paddingVertical: SPACING.smallGap },
  large: { minHeight: SIZES.button, borderRadius: RADII.button, paddingHorizontal: SPACING.page },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADII.button, paddingHorizontal: SPACING.smallGap },
  pill: { minHeight: SIZES.touchTarget, borderRadius: RADII.pill, paddingHorizontal: 16 },
  inline: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, alignItems: "flex-end" },
  content: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.7 },
  hidden: { opacity: 0 },
});
