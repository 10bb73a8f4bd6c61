import { Stack } from "@/app/navigation/stack";
import { ReportsScreen } from "./reports-screen";

export type ReportsParamList = {
  Reports: undefined;
};

export const REPORTS_SCREENS = <Stack.Screen name="Reports" component={ReportsScreen} />;
