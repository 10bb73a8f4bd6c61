import type { ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import type { IconName } from "@/constants/icon-name";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export interface ChipProps extends Pick<TouchableProps, "hitSlop" | "style"> {
  label: string;
  onPress: () => void;
  role?: "radio" | "checkbox" | "button";
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  /** A 30-point avatar. */
  leading?: ReactNode;
}

export function Chip({
  label,
  onPress,
  role = "radio",
  accessibilityLabel,
  isSelected = false,
  isDisabled,
  icon,
  leading,
  hitSlop,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      hitSlop={hitSlop}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        Boolean(leading) && styles.withLeading,
        style,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Wraps chips onto several lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls sideways, through the page margins. */
export function ChipScroller({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: SIZES.touchTarget,
    maxWidth: 260,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  withLeading: { paddingLeft: 6 },
  // An avatar's tint is translucent, so a selected chip's colour would show through it.
  leading: { borderRadius: RADII.pill, backgroundColor: colors.card },
  label: { flexShrink: 1, fontSize: 14 },
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.smallGap },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page },
  scrollerContent: { gap: SPACING.smallGap, paddingHorizontal: SPACING.page },
}));
