import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import type { PushData } from "@/shared/schemas/push";
import { usePushPermission } from "./use-push-permission";

const OFFER_TEXTS = {
  team: {
    title: "Never miss a booking",
    message: "Get a notification the moment a client books, moves or cancels.",
  },
  client: {
    title: "Want a reminder?",
    message: "Get a notification before your appointment, and if anything changes.",
  },
};

/** Explains notifications before the system asks for permission. It renders nothing once the user has decided. */
export function PushOfferCard({ audience }: Pick<PushData, "audience">): ReactNode {
  const { status, enablePush, declinePush } = usePushPermission();
  if (status !== "undecided") return null;
  const { title, message } = OFFER_TEXTS[audience];
  return (
    <Card>
      <View style={styles.explanation}>
        <IconTile icon="notifications-active" />
        <View style={styles.text}>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button label="Not now" variant="text" size="pill" onPress={declinePush} />
        <Button
          label="Turn on"
          accessibilityLabel="Turn on notifications"
          variant="secondary"
          size="pill"
          onPress={enablePush}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: "row", gap: SPACING.gap },
  text: { flex: 1, gap: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 4, marginTop: -4 },
});
