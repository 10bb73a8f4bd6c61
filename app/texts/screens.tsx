import { Stack } from "@/app/navigation/stack";
import { TextsToSendScreen } from "./texts-to-send-screen";

export type TextsParamList = {
  TextsToSend: undefined;
};

export const TEXTS_SCREENS = <Stack.Screen name="TextsToSend" component={TextsToSendScreen} />;
