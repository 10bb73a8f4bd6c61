import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { IconName } from "@/constants/icon-name";
import { RADII, SIZES } from "@/constants/theme";
import { useButtonState, type ButtonStateProps } from "./button";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps extends ButtonStateProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  iconSize,
  variant = "secondary",
  style,
  ...stateProps
}: IconButtonProps): ReactNode {
  const { isEnabled, backgroundColor, foreground } = useButtonState({ variant, ...stateProps });
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={!isEnabled}
      style={[styles.button, { backgroundColor }, style]}
    >
      <View style={!isEnabled && styles.disabled}>
        <Icon name={icon} size={iconSize} color={foreground} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
});
