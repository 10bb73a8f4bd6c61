import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useFonts } from "expo-font";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { THEMES } from "@/constants/theme";
import { AppEnvironmentContext, useDeviceAdapters, type AppEnvironment } from "@/hooks/use-app-environment";
import { useAppSelector } from "@/hooks/use-store";
import { ThemeContext } from "@/hooks/use-theme";
import { api } from "@/lib/api/api";
import { selectAppearance } from "@/lib/store/preferences-slice";
import { createStore } from "@/lib/store/store";
import { RootNavigator } from "./navigation/root-navigator";

/** Renders nothing, which leaves the splash screen up, until the fonts and the persisted state have loaded. */
function ThemedApp(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...MaterialIcons.font,
  });
  const isRehydrated = useAppSelector((state) => state.isRehydrated);
  const appearance = useAppSelector(selectAppearance);
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const { systemAppearance } = useDeviceAdapters();
  useEffect(() => systemAppearance.setAppearance(appearance), [systemAppearance, appearance]);

  if (!isRehydrated || !(areFontsLoaded || fontError)) return null;
  return (
    <ThemeContext value={THEMES[appearance === "system" ? systemThemeName : appearance]}>
      <RootNavigator />
    </ThemeContext>
  );
}

export function App({ apiBaseUrl, adapters }: AppEnvironment): ReactNode {
  const [store] = useState(() => createStore(apiBaseUrl, adapters.secureStorage));
  const environment = useMemo(() => ({ apiBaseUrl, adapters }), [apiBaseUrl, adapters]);
  // Android can unmount the app while its JavaScript keeps running. The reset stops the query cache's timers.
  useEffect(() => () => void store.dispatch(api.util.resetApiState()), [store]);
  return (
    <AppEnvironmentContext value={environment}>
      <StoreProvider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemedApp />
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </AppEnvironmentContext>
  );
}
