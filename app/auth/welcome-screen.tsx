import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { PasskeySignInButton } from "@/app/passkeys/passkey-sign-in-button";
import { Divider } from "@/components/ui/divider";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectPendingLink, setPendingLink } from "@/lib/store/pending-link-slice";
import { setSetupRequested, setWorkspace } from "@/lib/store/session-slice";
import { OnboardingBackground, OnboardingCard } from "./onboarding-layout";
import type { SignInRole } from "./screens";
import { WelcomeHero } from "./welcome-hero";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactNode {
  const dispatch = useAppDispatch();
  const linkType = useAppSelector(selectPendingLink)?.type;

  // Someone who followed a link has no role to choose. Going back still offers the passkey.
  useEffect(() => {
    if (!linkType || !navigation.isFocused()) return;
    if (linkType === "invite") return navigation.navigate("EmailEntry", { reason: "staff" });
    dispatch(setWorkspace({ type: "client" }));
    dispatch(setSetupRequested(false));
    navigation.navigate("EmailEntry", { reason: linkType === "business" ? "booking" : "appointment" });
  }, [linkType, dispatch, navigation]);

  function startSignIn(role: SignInRole): void {
    dispatch(setWorkspace({ type: role === "client" ? "client" : "business" }));
    dispatch(setSetupRequested(role === "owner"));
    navigation.navigate("EmailEntry", { reason: role });
    // The link opens Invites after sign-in, even if the address has no invite.
    if (role === "staff") dispatch(setPendingLink({ type: "invite" }));
    else if (linkType === "invite") dispatch(setPendingLink(null));
  }

  return (
    <OnboardingBackground>
      <WelcomeHero />
      <OnboardingCard>
        <View style={styles.choices}>
          <Text variant="heading" role="heading">
            How will you use Dayleaf?
          </Text>
          <ListRow
            icon="storefront"
            title="I run a business"
            subtitle="Take bookings and plan your team"
            onPress={() => startSignIn("owner")}
          />
          <Divider />
          <ListRow
            icon="event"
            title="I book appointments"
            subtitle="Pick a time in three steps"
            onPress={() => startSignIn("client")}
          />
          <View style={styles.passkeyButton}>
            <PasskeySignInButton />
          </View>
          <Touchable
            label="Invited to a team? Sign in to join"
            onPress={() => startSignIn("staff")}
            style={styles.inviteLink}
          >
            <Text variant="secondary" color="textSecondary" align="center">
              Invited to a team?{" "}
              <Text variant="label" color="primaryText">
                Sign in to join
              </Text>
            </Text>
          </Touchable>
        </View>
      </OnboardingCard>
    </OnboardingBackground>
  );
}

const styles = StyleSheet.create({
  choices: { marginBottom: -10 },
  passkeyButton: { marginTop: SPACING.smallGap },
  inviteLink: { minHeight: SIZES.touchTarget, justifyContent: "center", paddingVertical: SPACING.smallGap },
});
