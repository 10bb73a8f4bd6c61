import type { ReactNode } from "react";
import { View } from "react-native";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { Text } from "./text";
import { Touchable } from "./touchable";

const INSET = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Sizes each segment to its label, for a header. Otherwise the segments share the width equally. */
  isCompact?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isCompact,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  function handlePress(nextValue: Value): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => handlePress(option.value)}
            style={[styles.target, !isCompact && styles.equalWidth]}
          >
            {/* On Android, a collapsed view that later gets a background loses its border radius. */}
            <View
              collapsable={false}
              style={[styles.segment, isCompact && styles.compactSegment, isSelected && styles.selected]}
            >
              <Text
                variant="label"
                align="center"
                color={isSelected ? "onPrimary" : "textSecondary"}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  control: { flexDirection: "row", paddingHorizontal: INSET, borderRadius: RADII.input, backgroundColor: colors.fill },
  equalWidth: { flex: 1 },
  target: { minHeight: SIZES.touchTarget, paddingVertical: INSET },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.input - INSET,
  },
  compactSegment: { paddingHorizontal: SPACING.gap },
  selected: { backgroundColor: colors.primary },
}));
