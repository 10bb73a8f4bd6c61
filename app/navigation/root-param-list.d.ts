import type { StackParamList } from "./stack";

// Gives `useNavigation` the app's routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {
      Tabs: StackParamList["Tabs"];
    }
  }
}
