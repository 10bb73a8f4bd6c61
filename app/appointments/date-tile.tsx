import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { RADII, TONES } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { formatDate } from "@/lib/format/date";
import type { LocalDate } from "@/shared/scheduling/local-date";

export const DATE_TILE_WIDTH = 52;
const MAX_TILE_FONT_SCALE = 1.3;

const TILE_VARIANTS = {
  upcoming: TONES.primary,
  past: TONES.neutral,
  onForest: { foreground: "onForest", background: "onForestFill" },
} as const;

export function DateTile({ date, variant }: { date: LocalDate; variant: keyof typeof TILE_VARIANTS }): ReactNode {
  const { colors } = useTheme();
  const { foreground: color, background } = TILE_VARIANTS[variant];
  return (
    <View
      accessible
      aria-label={formatDate(date, "long")}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} style={styles.month}>
        {formatDate(date, "shortMonth")}
      </Text>
      <Text variant="title" color={color} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} style={styles.day}>
        {formatDate(date, "day")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: DATE_TILE_WIDTH, alignItems: "center", padding: 7, borderRadius: RADII.input },
  month: { textTransform: "uppercase" },
  day: { fontSize: 22, lineHeight: 26 },
});
