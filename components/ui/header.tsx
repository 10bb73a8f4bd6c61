import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { IconButton } from "./icon-button";
import { Text } from "./text";

const MAX_TITLE_FONT_SCALE = 1.4;
/** A longer title is truncated. React Native ignores `minimumFontScale`, and would shrink it as far as 4 points. */
const MAX_SHRINKABLE_TITLE_LENGTH = 22;

const NAVIGATION_BUTTONS = {
  back: { icon: "arrow-back-ios-new", iconSize: 20, label: "Back" },
  close: { icon: "close", iconSize: 24, label: "Close" },
} as const;

interface HeaderProps {
  title: string;
  /** `back` for a pushed screen, `close` for a modal one. */
  navigationButton?: keyof typeof NAVIGATION_BUTTONS;
  /** Replaces going back in the navigation stack. */
  onNavigate?: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function Header({ title, navigationButton = "back", onNavigate, children }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        {...NAVIGATION_BUTTONS[navigationButton]}
        variant="plain"
        onPress={onNavigate ?? navigation.goBack}
        style={styles.navigationButton}
      />
      <Text
        variant="heading"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit={title.length <= MAX_SHRINKABLE_TITLE_LENGTH}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The large header of a tab's first screen. `overline` is a small line above the title. */
export function TabHeader({
  title,
  overline,
  children,
}: {
  title: string;
  overline?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {overline ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.smallGap,
    minHeight: 64,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.smallGap,
  },
  navigationButton: { marginLeft: -SPACING.gap, marginRight: -4 },
  title: { flex: 1 },
});
