import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** On Android, `selectionAsync` runs the vibration motor for 50 ms instead of using the system's touch feedback. */
export function playSelectionHaptic(): void {
  if (Platform.OS === "android") void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}
