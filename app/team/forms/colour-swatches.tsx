import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { STAFF_COLOURS } from "@/shared/schemas/staff";

const COLOUR_NAMES: Record<(typeof STAFF_COLOURS)[number], string> = {
  "#8B5CF6": "Violet",
  "#3B82F6": "Blue",
  "#F97316": "Orange",
  "#EC4899": "Pink",
  "#06B6D4": "Turquoise",
  "#10B981": "Green",
  "#F59E0B": "Amber",
  "#EF4444": "Red",
};

interface ColourSwatchesProps {
  selectedColour: string;
  onChange: (colour: string) => void;
}

export function ColourSwatches({ selectedColour, onChange }: ColourSwatchesProps): ReactNode {
  const { colors, tintAlpha } = useTheme();

  function selectColour(colour: string): void {
    playSelectionHaptic();
    onChange(colour);
  }

  return (
    <View role="radiogroup" aria-label="Calendar colour" style={styles.grid}>
      {STAFF_COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          label={COLOUR_NAMES[colour]}
          aria-checked={colour === selectedColour}
          onPress={() => selectColour(colour)}
          style={styles.cell}
        >
          <View
            style={[
              styles.tile,
              { backgroundColor: `${colour}${tintAlpha}` },
              colour === selectedColour && { borderColor: colors.text },
            ]}
          >
            <View style={[styles.dot, { backgroundColor: colour }]}>
              {colour === selectedColour && <Icon name="check" size={16} color="onForest" />}
            </View>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
  cell: { width: "25%", height: SIZES.input, padding: 3 },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADII.input,
    borderColor: "transparent",
  },
  dot: { alignItems: "center", justifyContent: "center", width: 22, height: 22, borderRadius: RADII.pill },
});
