import { useEffect, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { PasskeySignInButton } from "@/app/passkeys/passkey-sign-in-button";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icon-name";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { defineStyles } from "@/hooks/use-theme";
import { selectPendingLink, setPendingLink } from "@/lib/store/pending-link-slice";
import { setSetupRequested, setWorkspace } from "@/lib/store/session-slice";
import { OnboardingBackground, OnboardingCard } from "./onboarding-layout";
import type { SignInIntent } from "./screens";

/** On a shorter screen the illustration would push the choices out of view. */
const MIN_ILLUSTRATED_HEIGHT = 780;

function SampleNotification({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notification}>
      <Icon name={icon} color="leaf" />
      <View>
        <Text variant="bodyStrong" color="onForest" allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="secondary" color="onForest" allowFontScaling={false}>
          {message}
        </Text>
      </View>
    </View>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const linkType = useAppSelector(selectPendingLink)?.type;

  // Someone who followed a link has no role to choose. Going back still offers the passkey.
  useEffect(() => {
    if (!linkType || !navigation.isFocused()) return;
    if (linkType === "invite") return navigation.navigate("EmailEntry", { intent: "staff" });
    dispatch(setWorkspace({ type: "client" }));
    dispatch(setSetupRequested(false));
    navigation.navigate("EmailEntry", { intent: "client" });
  }, [linkType, dispatch, navigation]);

  function startSignIn(intent: SignInIntent): void {
    dispatch(setWorkspace({ type: intent === "client" ? "client" : "business" }));
    dispatch(setSetupRequested(intent === "owner"));
    navigation.navigate("EmailEntry", { intent });
    // The link opens Invites after sign-in, even if the address has no invite.
    if (intent === "staff") dispatch(setPendingLink({ type: "invite" }));
    else if (linkType === "invite") dispatch(setPendingLink(null));
  }

  return (
    <OnboardingBackground>
      <View style={styles.hero}>
        <View style={styles.brand}>
          <Logo size={34} />
          <Text variant="title" color="onForest">
            Dayleaf
          </Text>
        </View>
        <Text variant="display" color="onForest" role="heading" maxFontSizeMultiplier={1.2}>
          Appointments that book themselves.
        </Text>
        {height >= MIN_ILLUSTRATED_HEIGHT && (
          <View aria-hidden style={styles.notifications}>
            <SampleNotification icon="event-available" title="New booking" message="Cut & finish · Today, 2:30 PM" />
            <View style={styles.trailingNotification}>
              <SampleNotification
                icon="notifications-active"
                title="Reminder sent"
                message="Tomorrow, 9:00 AM with Ana"
              />
            </View>
          </View>
        )}
      </View>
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
          <PasskeySignInButton />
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

const useStyles = defineStyles((colors) => ({
  hero: { flexGrow: 1, justifyContent: "center", gap: 24, paddingHorizontal: 10, paddingVertical: SPACING.gap },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  notifications: { alignItems: "flex-start", gap: SPACING.card, marginTop: SPACING.gap },
  trailingNotification: { alignSelf: "flex-end" },
  notification: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingVertical: 10,
    paddingLeft: SPACING.card,
    paddingRight: 22,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.onForestFill,
    backgroundColor: colors.onForestFill,
  },
  choices: { marginBottom: -10 },
  inviteLink: { minHeight: SIZES.touchTarget, justifyContent: "center" },
}));
