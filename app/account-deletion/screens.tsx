import { Stack } from "@/app/navigation/stack";
import { DeleteAccountScreen } from "./delete-account-screen";

export type AccountDeletionParamList = {
  DeleteAccount: undefined;
};

export const ACCOUNT_DELETION_SCREENS = <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />;
