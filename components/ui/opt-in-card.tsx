import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/icon-name";
import { SPACING } from "@/constants/theme";
import { Button, type ButtonProps } from "./button";
import { Card } from "./card";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

interface OptInCardProps {
  icon: IconName;
  title: string;
  message: string;
  acceptButton: ButtonProps;
  declineButton: ButtonProps;
}

/** Explains an optional feature in the page, before a system dialog asks about it. */
export function OptInCard({ icon, title, message, acceptButton, declineButton }: OptInCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.explanation}>
        <IconTile icon={icon} />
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
        <Button variant="secondary" size="pill" {...acceptButton} />
        <Button variant="text" size="pill" {...declineButton} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: "row", gap: SPACING.gap },
  text: { flex: 1, gap: 1 },
  // At the trailing edge, a floating button would cover them.
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
});
