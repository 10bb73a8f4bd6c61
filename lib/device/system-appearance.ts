import { Appearance as NativeAppearance } from "react-native";
import type { Appearance } from "@/lib/store/preferences-slice";

export interface SystemAppearanceAdapter {
  /** Sets the colour scheme of the views that the system draws for the app: pickers, dialogs and the keyboard. */
  setAppearance(appearance: Appearance): void;
}

export const nativeSystemAppearance: SystemAppearanceAdapter = {
  setAppearance: (appearance) => NativeAppearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
};
