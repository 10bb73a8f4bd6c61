import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { THEMES, type Colors, type Theme } from "@/constants/theme";

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a stylesheet once for each theme, and returns a hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(THEMES.light.colors)),
    dark: StyleSheet.create(buildStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
