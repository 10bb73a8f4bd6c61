import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import { PasskeysScreen } from "@/app/passkeys/passkeys-screen";
import { ProfileFormScreen } from "./profile-form-screen";
import { ReminderChannelsScreen } from "./reminders/reminder-channels-screen";
import { ReminderTimingScreen } from "./reminders/reminder-timing-screen";
import { SettingsScreen } from "./settings-screen";

export type SettingsParamList = {
  Settings: undefined;
  Passkeys: undefined;
  ProfileForm: undefined;
  ReminderTiming: undefined;
  ReminderChannels: undefined;
};

export const SETTINGS_SCREENS = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Passkeys" component={PasskeysScreen} />
    <Stack.Screen name="ProfileForm" component={ProfileFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="ReminderTiming" component={ReminderTimingScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="ReminderChannels" component={ReminderChannelsScreen} options={MODAL_OPTIONS} />
  </>
);
