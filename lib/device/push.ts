import { openSettings } from "expo-linking";
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type Notification,
  type NotificationBehavior,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from "expo-notifications";
import { Platform } from "react-native";
import { ANDROID_CHANNEL_IDS, pushDataSchema, type Device, type PushData } from "@/shared/schemas/push";

/** The system shows its dialog only while the permission is `requestable`. `denied` changes only in its settings. */
export type PushPermission = "granted" | "requestable" | "denied";

type Unsubscribe = () => void;

export interface PushAdapter {
  platform: Device["platform"];
  /** Enables display in the foreground and creates the Android channels. */
  configureDisplay(): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Rejects if the phone cannot reach APNs or FCM. */
  getToken(): Promise<string>;
  /** Stops delivery until the next `getToken`. Resolves to false on failure: Android needs a connection to FCM. */
  invalidateToken(): Promise<boolean>;
  /** `getToken` calls `onToken` too, so calling it from `onToken` would loop. */
  subscribeToTokens(onToken: (pushToken: string) => void): Unsubscribe;
  /** Reports each tapped notification once, starting with the one that launched the app. */
  subscribeToTaps(onTap: (data: PushData) => void): Unsubscribe;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the badge, the delivered notifications and a tap that has not been reported. */
  clearNotifications(): Promise<void>;
}

/** Android reports the status `denied` before the first request too, so `canAskAgain` tells the cases apart. */
function toPushPermission({ status, granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (status === PermissionStatus.GRANTED) return "granted";
  return canAskAgain && !granted ? "requestable" : "denied";
}

function parsePushData(notification: Notification): PushData | undefined {
  return pushDataSchema.safeParse(notification.request.content.data).data;
}

async function getForegroundBehavior(notification: Notification): Promise<NotificationBehavior> {
  const data = parsePushData(notification);
  const isVisible = !data?.isOwnChange;
  return {
    shouldShowBanner: isVisible,
    shouldShowList: isVisible,
    shouldPlaySound: isVisible && !data?.isMinorChange,
    // The running app sets the badge from the inbox.
    shouldSetBadge: false,
  };
}

export const nativePush: PushAdapter = {
  platform: Platform.OS === "ios" ? "ios" : "android",

  async configureDisplay() {
    setNotificationHandler({ handleNotification: getForegroundBehavior });
    if (Platform.OS !== "android") return;
    await setNotificationChannelAsync(ANDROID_CHANNEL_IDS.alerts, {
      name: "Bookings and reminders",
      importance: AndroidImportance.HIGH,
    });
    await setNotificationChannelAsync(ANDROID_CHANNEL_IDS.minorChanges, {
      name: "Notes, prices and attendance",
      importance: AndroidImportance.LOW,
    });
  },

  getPermission: async () => toPushPermission(await getPermissionsAsync()),
  requestPermission: async () => toPushPermission(await requestPermissionsAsync()),
  openSettings,
  getToken: async () => (await getDevicePushTokenAsync()).data,
  invalidateToken: () =>
    unregisterForNotificationsAsync().then(
      () => true,
      () => false,
    ),

  subscribeToTokens(onToken) {
    const subscription = addPushTokenListener(({ data }) => onToken(data));
    return () => subscription.remove();
  },

  subscribeToTaps(onTap) {
    function reportTap({ notification }: NotificationResponse): void {
      clearLastNotificationResponse();
      const data = parsePushData(notification);
      if (data) onTap(data);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  async setBadgeCount(count) {
    await setBadgeCountAsync(count);
  },

  async clearNotifications() {
    clearLastNotificationResponse();
    await Promise.all([setBadgeCountAsync(0), dismissAllNotificationsAsync()]);
  },
};
