import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { RADII } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { formatDate } from "@/lib/format/date";
import type { LocalDate } from "@/shared/scheduling/local-date";

const MAX_TILE_FONT_SCALE = 1.3;

export function DateTile({ date, isOnForest = false }: { date: LocalDate; isOnForest?: boolean }): ReactNode {
  const styles = useStyles();
  const color = isOnForest ? "onForest" : "primaryText";
  return (
    <View accessible aria-label={formatDate(date, "long")} style={[styles.tile, isOnForest && styles.onForest]}>
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} style={styles.month}>
        {formatDate(date, "shortMonth")}
      </Text>
      <Text variant="title" color={color} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} style={styles.day}>
        {formatDate(date, "day")}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: { minWidth: 52, alignItems: "center", padding: 7, borderRadius: RADII.input, backgroundColor: colors.fill },
  onForest: { backgroundColor: colors.onForestFill },
  month: { textTransform: "uppercase" },
  day: { fontSize: 22, lineHeight: 26 },
}));
