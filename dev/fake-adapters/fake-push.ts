import AsyncStorage from "@react-native-async-storage/async-storage";
import { nanoid } from "@reduxjs/toolkit";
import { showToast } from "@/components/ui/toast";
import type { PushAdapter, PushPermission } from "@/lib/device/push";
import type { PushData } from "@/shared/schemas/push";

/** The permission is stored so that it outlasts a reload of the preview, as it outlasts a restart on a phone. */
const PERMISSION_KEY = "fake.pushPermission";

export interface FakePush extends PushAdapter {
  /** What the user chooses in the system's dialog. */
  permissionAnswer: PushPermission;
  token: string;
  /** Set to false to act as an Android phone without a connection. */
  canInvalidateToken: boolean;
  badgeCount: number;
  openedSettingsCount: number;
  /** The app reads the permission when it starts and when it returns to the foreground. */
  setPermission(permission: PushPermission): Promise<void>;
  replaceToken(token: string): void;
  /** Before the app is running, this is the tap that launches it. */
  tapNotification(data: PushData): void;
}

export function createFakePush(): FakePush {
  let tokenListener: ((pushToken: string) => void) | undefined;
  let tapListener: ((data: PushData) => void) | undefined;
  let launchData: PushData | undefined;

  const push: FakePush = {
    platform: "ios",
    permissionAnswer: "granted",
    token: `fake-token-${nanoid()}`,
    canInvalidateToken: true,
    badgeCount: 0,
    openedSettingsCount: 0,

    async configureDisplay() {},
    setPermission: (permission) => AsyncStorage.setItem(PERMISSION_KEY, permission),
    async getPermission() {
      const permission = await AsyncStorage.getItem(PERMISSION_KEY);
      return permission === "granted" || permission === "denied" ? permission : "requestable";
    },
    async requestPermission() {
      await push.setPermission(push.permissionAnswer);
      return push.permissionAnswer;
    },
    async openSettings() {
      push.openedSettingsCount += 1;
      showToast({ message: "A phone opens its notification settings" });
    },

    getToken: async () => push.token,
    async invalidateToken() {
      if (push.canInvalidateToken) push.token = `fake-token-${nanoid()}`;
      return push.canInvalidateToken;
    },
    subscribeToTokens(onToken) {
      tokenListener = onToken;
      return () => (tokenListener = undefined);
    },
    replaceToken(token) {
      push.token = token;
      tokenListener?.(token);
    },

    subscribeToTaps(onTap) {
      tapListener = onTap;
      if (launchData) onTap(launchData);
      launchData = undefined;
      return () => (tapListener = undefined);
    },
    tapNotification(data) {
      if (tapListener) tapListener(data);
      else launchData = data;
    },

    async setBadgeCount(count) {
      push.badgeCount = count;
    },
    async clearNotifications() {
      push.badgeCount = 0;
      launchData = undefined;
    },
  };
  return push;
}
