import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ConfirmContext, type ConfirmOptions } from "@/hooks/use-confirm";
import { ConfirmDialog } from "./confirm-dialog";
import { HideScreenContext } from "./sheet";
import { RaiseToastsContext, ToastHost } from "./toast";

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts the sheets, dialog and toasts of one screen. One host for the app would be hidden by iOS modal screens. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const [toastOffset, setToastOffset] = useState(0);

  const confirm = useCallback((options: ConfirmOptions) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setConfirmation({ options, resolve }));
  }, []);

  const hideScreen = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  const raiseToasts = useCallback((distance: number) => {
    setToastOffset((offset) => offset + distance);
    return () => setToastOffset((offset) => offset - distance);
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <GestureHandlerRootView style={styles.layer}>
      <ConfirmContext value={confirm}>
        <HideScreenContext value={hideScreen}>
          <View style={styles.layer} collapsable={false} aria-hidden={confirmation !== null}>
            <BottomSheetModalProvider>
              <View style={styles.layer} collapsable={false} aria-hidden={openSheetCount > 0}>
                <RaiseToastsContext value={raiseToasts}>{children}</RaiseToastsContext>
              </View>
            </BottomSheetModalProvider>
          </View>
        </HideScreenContext>
      </ConfirmContext>
      {confirmation && <ConfirmDialog {...confirmation.options} onAnswer={handleAnswer} />}
      {isFocused && <ToastHost extraOffset={toastOffset} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, overflow: "hidden" } });
