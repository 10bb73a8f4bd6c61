import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

const OUTCOME_FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** On Android, `selectionAsync` runs the vibration motor for 50 ms instead of using the system's touch feedback. */
export function playSelectionHaptic(): void {
  if (Platform.OS === "android") void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}

export function playOutcomeHaptic(outcome: keyof typeof OUTCOME_FEEDBACK_TYPES): void {
  void notificationAsync(OUTCOME_FEEDBACK_TYPES[outcome]);
}

export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}
