import { Stack } from "@/app/navigation/stack";
import { ReportsScreen } from "./reports-screen";

export type ReportsParamList = {
  Reports: undefined;
};

// From iOS 26 a swipe anywhere goes back by default, which would compete with a drag across the chart.
export const REPORTS_SCREENS = (
  <Stack.Screen name="Reports" component={ReportsScreen} options={{ fullScreenGestureEnabled: false }} />
);
