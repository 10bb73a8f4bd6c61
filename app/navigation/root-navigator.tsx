import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from "@react-navigation/native";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { ACCOUNT_DELETION_SCREENS } from "@/app/account-deletion/screens";
import { APPOINTMENTS_SCREENS } from "@/app/appointments/screens";
import { ACCOUNT_LOADING_SCREEN, NAME_ENTRY_SCREEN, SIGN_IN_SCREENS } from "@/app/auth/screens";
import { BOOKING_FLOW_SCREENS } from "@/app/booking-flow/screens";
import { BOOKINGS_SCREENS } from "@/app/bookings/screens";
import { BUSINESS_SCREENS } from "@/app/business/screens";
import { CLIENTS_SCREENS } from "@/app/clients/screens";
import { useExportCleanup } from "@/app/clients/use-export-cleanup";
import { HOME_SCREENS } from "@/app/home/screens";
import { HOURS_SCREENS } from "@/app/hours/screens";
import { INVITES_SCREENS } from "@/app/invites/screens";
import { useNotificationCleanup } from "@/app/notifications/use-notification-cleanup";
import { REPORTS_SCREENS } from "@/app/reports/screens";
import { SERVICES_SCREENS } from "@/app/services/screens";
import { SETTINGS_SCREENS } from "@/app/settings/screens";
import { SETUP_SCREENS } from "@/app/setup/screens";
import { TEAM_SCREENS } from "@/app/team/screens";
import { TEXTS_SCREENS } from "@/app/texts/screens";
import { useConnectionMonitor } from "@/app/use-connection-monitor";
import { OverlayHost } from "@/components/ui/overlay-host";
import type { Theme } from "@/constants/theme";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useTheme } from "@/hooks/use-theme";
import { selectAccount, selectMembership } from "@/lib/store/account-slice";
import { selectIsSignedOut } from "@/lib/store/session-slice";
import { deleteSessionData } from "@/lib/store/session-thunks";
import type { RootState } from "@/lib/store/store";
import { navigationRef } from "./open-above-tabs";
import { SessionEffects } from "./session-effects";
import { Stack } from "./stack";
import { Tabs } from "./tabs";
import { useIncomingLinks } from "./use-incoming-links";

type SessionStage = "signedOut" | "loadingAccount" | "enteringName" | "ready";

function selectSessionStage(state: RootState): SessionStage {
  if (selectIsSignedOut(state)) return "signedOut";
  const account = selectAccount(state);
  if (!account) return "loadingAccount";
  return account.user.name ? "ready" : "enteringName";
}

function toNavigationTheme({ name, colors }: Theme): NavigationTheme {
  const { primary, background, text, divider, danger } = colors;
  return {
    ...DefaultTheme,
    dark: name === "dark",
    colors: { primary, background, text, card: background, border: divider, notification: danger },
  };
}

export function RootNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const stage = useAppSelector(selectSessionStage);
  const businessId = useAppSelector((state) => selectMembership(state)?.businessId);
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useConnectionMonitor();
  useExportCleanup();
  useIncomingLinks();
  useNotificationCleanup();

  useEffect(() => {
    if (stage === "signedOut") void dispatch(deleteSessionData());
  }, [stage, dispatch]);

  function handleReady(): void {
    setIsNavigationReady(true);
    void hideSplashScreen();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={toNavigationTheme(theme)} onReady={handleReady}>
      <StatusBar style={stage === "ready" && theme.name === "light" ? "dark" : "light"} />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        {stage === "signedOut" && SIGN_IN_SCREENS}
        {stage === "loadingAccount" && ACCOUNT_LOADING_SCREEN}
        {stage === "enteringName" && NAME_ENTRY_SCREEN}
        {stage === "ready" && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {ACCOUNT_DELETION_SCREENS}
            {APPOINTMENTS_SCREENS}
            {BOOKING_FLOW_SCREENS}
            {INVITES_SCREENS}
            {SETTINGS_SCREENS}
            {SETUP_SCREENS}
          </>
        )}
        {stage === "ready" && businessId !== undefined && (
          // A new key closes the screens of the previous business.
          <Stack.Group navigationKey={businessId}>
            {BOOKINGS_SCREENS}
            {BUSINESS_SCREENS}
            {CLIENTS_SCREENS}
            {HOME_SCREENS}
            {HOURS_SCREENS}
            {REPORTS_SCREENS}
            {SERVICES_SCREENS}
            {TEAM_SCREENS}
            {TEXTS_SCREENS}
          </Stack.Group>
        )}
      </Stack.Navigator>
      {stage === "ready" && isNavigationReady && <SessionEffects />}
    </NavigationContainer>
  );
}
