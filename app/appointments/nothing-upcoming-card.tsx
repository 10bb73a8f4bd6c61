import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ForestCard } from "@/components/ui/forest-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export function NothingUpcomingCard(): ReactNode {
  return (
    <ForestCard style={styles.card}>
      <View accessible style={styles.text}>
        <Text variant="heading" color="onForest">
          Nothing coming up
        </Text>
        <Text variant="secondary" color="onForestSecondary">
          Tap Book below to choose a time.
        </Text>
      </View>
      <Icon name="event-available" size={36} color="leaf" />
    </ForestCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 24 },
  text: { flex: 1, gap: 2 },
});
