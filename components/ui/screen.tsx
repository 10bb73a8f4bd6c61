import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES, SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { defineStyles } from "@/hooks/use-theme";
import { FLOATING_BUTTON_CLEARANCE } from "./floating-add-button";
import { OfflineBanner } from "./offline-banner";
import { PullToRefresh } from "./pull-to-refresh";

/** Keeps the error text under a focused field above the keyboard. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays visible, above the keyboard too. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /**
   * `scroll` pads, spaces and scrolls the children. `fixed` leaves that to them, for a virtualized list.
   * `fullWidth` is `fixed` without the width limit for tablets.
   */
  layout?: "scroll" | "fixed" | "fullWidth";
  /** Enables pull to refresh in the `scroll` layout. */
  onRefresh?: () => unknown;
  /** Follows "You're offline." in the banner. */
  offlineMessage?: string;
  /** The space kept visible under a focused field. Raise it for a field with suggestions under it. */
  focusedFieldMargin?: number;
  children: ReactNode;
}

/** The frame of every screen: safe areas, the offline banner, keyboard avoidance and a width limit for tablets. */
export function Screen({
  header,
  footer,
  floatingButton,
  layout = "scroll",
  onRefresh,
  offlineMessage,
  focusedFieldMargin = FOCUSED_FIELD_MARGIN,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);
  const bottomInset = useBottomInset();
  const paddingBottom = (floatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.page) + (footer ? 0 : bottomInset);
  const widthLimit = layout !== "fullWidth" && styles.widthLimit;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <OfflineBanner message={offlineMessage} />
      <View style={widthLimit}>{header}</View>
      {layout === "scroll" ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          style={styles.body}
          contentContainerStyle={[styles.content, widthLimit, { paddingBottom }]}
          bottomOffset={footerHeight + focusedFieldMargin}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, widthLimit]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View
            style={[styles.footerContent, widthLimit]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      {floatingButton}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  widthLimit: { alignSelf: "center", width: "100%", maxWidth: SIZES.maxContentWidth },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingTop: 4 },
  footer: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  footerContent: { gap: SPACING.smallGap, paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
}));
