import { Stack } from "@/app/navigation/stack";
import { AccountLoadingScreen } from "./account-loading-screen";
import { CodeEntryScreen } from "./code-entry-screen";
import { EmailEntryScreen } from "./email-entry-screen";
import { NameEntryScreen } from "./name-entry-screen";
import { WelcomeScreen } from "./welcome-screen";

export type SignInRole = "owner" | "staff" | "client";

/** The role that the user chose, the link that they followed, or why sign-in with a passkey fell back to a code. */
export type EmailEntryReason = SignInRole | "booking" | "appointment" | "passkeyUnused" | "passkeyRejected";

export type AuthParamList = {
  Welcome: undefined;
  EmailEntry: { reason: EmailEntryReason };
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
