import { CommonActions, createNavigationContainerRef } from "@react-navigation/native";
import type { StackParamList } from "./stack";

export const navigationRef = createNavigationContainerRef<StackParamList>();

/**
 * Opens the target of a link or notification and closes every other screen above the tabs, because iOS would present
 * it as a page sheet above a modal screen. It is one action, so a form with unsaved changes can ask first.
 */
export function openAboveTabs<Name extends keyof StackParamList>(name: Name, params: StackParamList[Name]): void {
  const state = navigationRef.getRootState();
  if (!state) throw new Error(`openAboveTabs was called for ${name} before the navigator was ready`);
  const routes = [...state.routes.slice(0, 1), { name, params }];
  navigationRef.dispatch(CommonActions.reset({ ...state, routes, index: 1 }));
}
