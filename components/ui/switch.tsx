import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADII, SIZES } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { RowContent, type RowContentProps } from "./list-row";
import { Touchable } from "./touchable";

const THUMB_ON_OFFSET = 20;
const OFF_THUMB_SCALE = 0.7;
const TIMING = { duration: 150 };

interface SwitchProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, isDisabled, onChange }: SwitchProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_ON_OFFSET : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
      </View>
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...content
}: Omit<SwitchProps, "label"> & RowContentProps): ReactNode {
  return (
    <RowContent
      {...content}
      trailing={<Switch label={content.title} isOn={isOn} isDisabled={isDisabled} onChange={onChange} />}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  target: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  disabled: { opacity: 0.5 },
  track: {
    width: 50,
    padding: 1,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill, backgroundColor: colors.inputBorder },
  thumbOn: { backgroundColor: colors.onForest },
}));
