import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icon-name";
import { RADII, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";

/** On a shorter screen, or with larger text, the illustration would push the choices out of view. */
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

export function WelcomeHero(): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      <View style={styles.brand}>
        <Logo size={34} />
        <Text variant="title" color="onForest" allowFontScaling={false}>
          Dayleaf
        </Text>
      </View>
      <Text variant="display" color="onForest" role="heading" maxFontSizeMultiplier={1.2}>
        Appointments that book themselves.
      </Text>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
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
}));
