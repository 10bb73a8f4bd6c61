import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TONES, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { Text } from "./text";

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = "primary" }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: 8 } });
