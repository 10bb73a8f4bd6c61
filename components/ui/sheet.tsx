import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useAndroidBack } from "@/hooks/use-android-back";
import { defineStyles } from "@/hooks/use-theme";
import { IconButton } from "./icon-button";
import { Text } from "./text";

/** Hides the screen or sheet behind a sheet from screen readers until the returned function is called. */
export const HideScreenContext = createContext<(() => () => void) | null>(null);

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** The heading, shown beside a close button unless `hasCustomHeader` is set. */
  title: string;
  hasCustomHeader?: boolean;
  /** Set to false for content with its own vertical gestures, such as a picker wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** A bottom sheet as tall as its content. Text entry belongs on a modal screen, not in a sheet. */
export function Sheet({
  isOpen,
  onClose,
  title,
  hasCustomHeader,
  isContentDraggable = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const hideScreen = use(HideScreenContext);
  const modalRef = useRef<BottomSheetModal>(null);
  // Calling `dismiss` on a closed sheet blocks the next `present`.
  const isPresentedRef = useRef(false);
  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => (isOpen ? hideScreen?.() : undefined), [isOpen, hideScreen]);

  const [hasOpenChildSheet, setHasOpenChildSheet] = useState(false);
  const hideContent = useCallback(() => {
    setHasOpenChildSheet(true);
    return () => setHasOpenChildSheet(false);
  }, []);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      topInset={insets.top + SPACING.page}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - SIZES.maxContentWidth) / 2) }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          aria-hidden={hasOpenChildSheet}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}
        >
          {!hasCustomHeader && (
            <View style={styles.header}>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
            </View>
          )}
          <HideScreenContext value={hideContent}>{children}</HideScreenContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = defineStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
  handleArea: { alignItems: "center", paddingVertical: 10 },
  handle: { width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: colors.inputBorder, opacity: 0.5 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.gap, marginBottom: -4 },
  title: { flex: 1 },
}));
