import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/icon-name";
import { RADII, SIZES, SPACING, TONES, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface NoticeProps {
  message: string;
  /** A bold sentence before `message`. */
  title?: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, icon = "info", tone = "primary", action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="secondary" color={foreground} style={styles.message}>
        {title ? <Text variant="label" color={foreground}>{`${title} `}</Text> : null}
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.input,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: "45%",
    alignItems: "flex-end",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});
