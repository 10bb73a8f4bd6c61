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
  const { tintAlpha } = useTheme();

  function selectColour(colour: string): void {
    playSelectionHaptic();
    onChange(colour);
  }

  return (
    <View role="radiogroup" style={styles.grid}>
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
              styles.swatch,
              { borderColor: colour, backgroundColor: colour === selectedColour ? colour : `${colour}${tintAlpha}` },
            ]}
          >
            {colour === selectedColour && <Icon name="check" color="onForest" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -4 },
  cell: { width: "25%", height: SIZES.touchTarget, padding: 4 },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderWidth: 2, borderRadius: RADII.pill },
});
