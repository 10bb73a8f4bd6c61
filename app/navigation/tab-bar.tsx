import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/device/haptics";

/** iOS ignores the `tablist` and `tab` roles. VoiceOver announces tabs inside a `tabbar`, which Android rejects. */
const TAB_LIST_PROPS: ViewProps = Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(route: (typeof state.routes)[number]): void {
    playSelectionHaptic();
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    // Returning to a tab keeps its parameters, such as the calendar's date. Pressing the active tab resets them.
    const params = route === state.routes[state.index] ? undefined : route.params;
    if (!event.defaultPrevented) navigation.navigate(route.name, params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View {...TAB_LIST_PROPS} collapsable={false} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          const label = tabBarBadge ? `${title}, ${tabBarBadge} unread` : title;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused: isSelected, color: "", size: 0 })}
              <Text
                variant="tab"
                color={isSelected ? "primaryText" : "textSecondary"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </Text>
              {tabBarBadge ? (
                <View style={styles.badge}>
                  <Text variant="tab" color="onPrimary" allowFontScaling={false}>
                    {tabBarBadge}
                  </Text>
                </View>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: { alignItems: "center", borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  tabs: { flexDirection: "row", width: "100%", maxWidth: SIZES.maxContentWidth },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 8 },
  badge: {
    position: "absolute",
    top: 4,
    left: "54%",
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.danger,
  },
}));
