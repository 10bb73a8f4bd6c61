import { Stack } from "@/app/navigation/stack";
import { TextsToSendScreen } from "./texts-to-send-screen";

export type InboxParamList = {
  TextsToSend: undefined;
};

export const INBOX_SCREENS = <Stack.Screen name="TextsToSend" component={TextsToSendScreen} />;
