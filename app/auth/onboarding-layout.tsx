import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { FOREST_GRADIENT } from "@/shared/brand";

/** Keeps the button under a focused field above the keyboard. */
const FOCUSED_FIELD_MARGIN = 120;

export function OnboardingBackground({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={FOREST_GRADIENT} style={[styles.background, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

export function OnboardingCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

interface OnboardingStepProps {
  title: string;
  description: ReactNode;
  hasBackButton?: boolean;
  children: ReactNode;
}

/** One step of sign-in: a card on the forest gradient. */
export function OnboardingStep({ title, description, hasBackButton, children }: OnboardingStepProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <OnboardingBackground>
      <View style={styles.header}>
        {hasBackButton && (
          <IconButton
            icon="arrow-back-ios-new"
            iconSize={20}
            label="Back"
            variant="onForestPlain"
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        )}
        <Logo size={26} />
      </View>
      <OnboardingCard>
        <View style={styles.introduction}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{description}</Text>
        </View>
        {children}
      </OnboardingCard>
    </OnboardingBackground>
  );
}

const useStyles = defineStyles((colors) => ({
  background: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 480,
    gap: SPACING.page,
    paddingHorizontal: SPACING.page,
    paddingTop: 10,
  },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", height: SIZES.touchTarget },
  backButton: { marginLeft: -SPACING.gap, marginRight: "auto" },
  card: { gap: SPACING.card, padding: 20, borderRadius: RADII.sheet, backgroundColor: colors.card },
  introduction: { gap: SPACING.smallGap },
}));
