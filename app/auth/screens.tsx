import { Stack } from "@/app/navigation/stack";
import { AccountLoadingScreen } from "./account-loading-screen";
import { CodeEntryScreen } from "./code-entry-screen";
import { EmailEntryScreen } from "./email-entry-screen";
import { NameEntryScreen } from "./name-entry-screen";
import { WelcomeScreen } from "./welcome-screen";

export type SignInIntent = "owner" | "staff" | "client";

/** Why sign-in with a passkey fell back to the email code. */
export type PasskeyFallback = "passkeyUnused" | "passkeyRejected";

export type AuthParamList = {
  Welcome: undefined;
  EmailEntry: { intent: SignInIntent | PasskeyFallback };
  CodeEntry: { email: string };
  AccountLoading: undefined;
  NameEntry: undefined;
};

export const SIGN_IN_SCREENS = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ animation: "fade" }} />
    <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </>
);

export const ACCOUNT_LOADING_SCREEN = (
  <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} options={{ animation: "fade" }} />
);

export const NAME_ENTRY_SCREEN = <Stack.Screen name="NameEntry" component={NameEntryScreen} />;
