import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Logo } from "@/components/ui/logo";
import { useTheme } from "@/hooks/use-theme";
import { useGetAccountQuery } from "@/lib/api/account";
import { getErrorMessage } from "@/lib/api/api-error";
import { OnboardingBackground, OnboardingStep } from "./onboarding-layout";
import { useSignOut } from "./use-sign-out";

/** Shown between sign-in and the first response of `GET /me`. */
export function AccountLoadingScreen(): ReactNode {
  const { signOut, isSigningOut } = useSignOut();
  const { colors } = useTheme();
  const { error, isFetching, refetch } = useGetAccountQuery();

  if (error) {
    return (
      <OnboardingStep title="Your account didn’t load" description={getErrorMessage(error)}>
        <Button label="Retry" isPending={isFetching} onPress={refetch} />
        <Button label="Sign out" variant="text" size="compact" isPending={isSigningOut} onPress={signOut} />
      </OnboardingStep>
    );
  }
  return (
    <OnboardingBackground>
      <View style={styles.content}>
        <Logo size={72} />
        <ActivityIndicator color={colors.onForest} aria-label="Signing in" />
      </View>
    </OnboardingBackground>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, alignItems: "center", justifyContent: "center", gap: 32 } });
