import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import type { Business } from "@/shared/schemas/business";
import { BusinessSetupScreen } from "./business-setup-screen";
import { SetupCompleteScreen } from "./setup-complete-screen";

export type SetupParamList = {
  BusinessSetup: undefined;
  SetupComplete: { business: Business };
};

export const SETUP_SCREENS = (
  <>
    <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="SetupComplete" component={SetupCompleteScreen} />
  </>
);
