import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SIZES, SPACING } from "@/constants/theme";
import { splitIntoRows } from "@/lib/split-into-rows";
import { Chip, type ChipProps } from "./chip";
import { MAX_FONT_SCALE } from "./text";

const GAP = 6;
const CHARACTER_WIDTH = 6.2;
const LABEL_MARGIN = 18;

/** Estimates how many chips fit across a card. Measuring instead would rearrange them after the first frame. */
function getMaxRowLength(chips: ChipProps[], windowWidth: number, fontScale: number): number {
  const rowWidth = Math.min(windowWidth, SIZES.maxContentWidth) - 2 * (SPACING.page + SPACING.card);
  const maxLabelLength = Math.max(...chips.map(({ label }) => label.length));
  const chipWidth = (maxLabelLength * CHARACTER_WIDTH + LABEL_MARGIN) * Math.min(fontScale, MAX_FONT_SCALE);
  return Math.max(1, Math.floor((rowWidth + GAP) / (chipWidth + GAP)));
}

/** A fixed set of choices with distinct labels, in balanced rows that fill the width. */
export function ChipGrid({ chips }: { chips: ChipProps[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {splitIntoRows(chips, getMaxRowLength(chips, width, fontScale)).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((chip) => (
            <Chip key={chip.label} {...chip} hitSlop={GAP / 2} style={styles.chip} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: "row", gap: GAP },
  chip: { flex: 1, minWidth: 0, maxWidth: "100%", paddingHorizontal: 0 },
});
