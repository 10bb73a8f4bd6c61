import { ANDROID_CHANNEL_IDS } from "@/shared/schemas/push";
import type { PushMessage } from "./push-gateway";

// These build one element of `notifications` for gorush's POST /api/push. expo-notifications reads its `data` from the
// key `body`: an object on iOS and a JSON string on Android. The recipient's own change is sent without any text,
// because the system displays a push that has text without asking the app, unless the app is in the foreground.

const RELAY_PLATFORM_CODES = { ios: 1, android: 2 };

export type RelayNotification = Record<string, unknown>;

export function buildIosNotification(
  token: string,
  { title, body, data }: PushMessage,
  { appId, badgeCount }: { appId: string; badgeCount: number },
): RelayNotification {
  const target = { tokens: [token], platform: RELAY_PLATFORM_CODES.ios, topic: appId, data: { body: data } };
  if (data.isOwnChange) return { ...target, push_type: "background", priority: "normal", content_available: true };
  return {
    ...target,
    push_type: "alert",
    priority: "high",
    title,
    message: body,
    badge: badgeCount,
    "thread-id": data.businessId,
    ...(data.isMinorChange ? { interruption_level: "passive" } : { sound: "default" }),
  };
}

/** Has no `topic`: on Android, gorush would also send the message to every subscriber of that FCM topic. */
export function buildAndroidNotification(token: string, { title, body, data }: PushMessage): RelayNotification {
  const target = { tokens: [token], platform: RELAY_PLATFORM_CODES.android, data: { body: JSON.stringify(data) } };
  if (data.isOwnChange) return { ...target, android: { priority: "normal" } };
  const notification = data.isMinorChange
    ? { channel_id: ANDROID_CHANNEL_IDS.minorChanges }
    : { channel_id: ANDROID_CHANNEL_IDS.alerts, sound: "default" };
  return { ...target, title, message: body, android: { priority: "high", notification } };
}
