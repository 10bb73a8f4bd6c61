import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * While `isEnabled` and the screen is focused, Android's back button calls `onBack` instead of leaving the screen.
 * The newest subscription handles the press, so a changed `onBack` must not subscribe again.
 */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isScreenFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    if (isScreenFocused) onBack();
    return isScreenFocused;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
