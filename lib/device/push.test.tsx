import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { nativePush } from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: "high", LOW: "low" },
  PermissionStatus: { GRANTED: "granted" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const PUSH_DATA = {
  audience: "team",
  type: "created",
  businessId: "0b0f6a52-7d7c-4d0e-9a53-5f3f1c1d2a01",
  bookingId: "6c1e3f0a-2b4d-4c8e-8f17-9d2a7b5c4e02",
  isOwnChange: false,
  isMinorChange: false,
};

function buildNotification(data) {
  return { request: { content: { data } } };
}

afterEach(() => jest.clearAllMocks());

it.each([
  ["granted", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  ["not yet requested on iOS", { status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  ["not yet requested on Android 13", { status: "denied", granted: false, canAskAgain: true }, "requestable"],
  ["refused", { status: "denied", granted: false, canAskAgain: false }, "denied"],
  ["granted with notifications disabled", { status: "denied", granted: true, canAskAgain: true }, "denied"],
])("maps a permission that is %s", async (_description, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await nativePush.getPermission()).toBe(expected);
});

it("returns the platform's own device token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: "abc" });

  expect([nativePush.platform, await nativePush.getToken()]).toEqual([Platform.OS, "abc"]);
});

it("creates the notification channels on Android only", async () => {
  await nativePush.configureDisplay();

  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(
    ([id, { importance }]) => `${id}: ${importance}`,
  );
  expect(channels).toEqual(Platform.select({ android: ["bookings: high", "booking-edits: low"], ios: [] }));
});

it.each([
  ["another user's change", {}, { shouldShowBanner: true, shouldPlaySound: true }],
  ["a minor change", { isMinorChange: true }, { shouldShowBanner: true, shouldPlaySound: false }],
  ["the user's own change", { isOwnChange: true }, { shouldShowBanner: false, shouldPlaySound: false }],
])("chooses the foreground display of %s", async (_description, overrides, expected) => {
  await nativePush.configureDisplay();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(buildNotification({ ...PUSH_DATA, ...overrides }))).toMatchObject(expected);
});

it("reports the tap that launched the app and clears it", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: buildNotification(PUSH_DATA) });
  const onTap = jest.fn();

  nativePush.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([[PUSH_DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it("reports only taps whose data is valid", () => {
  const onTap = jest.fn();
  nativePush.subscribeToTaps(onTap);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener({ notification: buildNotification({ bookingId: 5 }) });
  listener({ notification: buildNotification(PUSH_DATA) });

  expect(onTap.mock.calls).toEqual([[PUSH_DATA]]);
});

it("clears the badge and the delivered notifications", async () => {
  await nativePush.clearNotifications();

  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledWith(0);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ["succeeds", () => Promise.resolve(), true],
  ["fails", () => Promise.reject(new Error("SERVICE_NOT_AVAILABLE")), false],
])("reports whether the token is invalidated when unregistering %s", async (_description, unregister, expected) => {
  jest.mocked(Notifications.unregisterForNotificationsAsync).mockImplementation(unregister);

  expect(await nativePush.invalidateToken()).toBe(expected);
});
