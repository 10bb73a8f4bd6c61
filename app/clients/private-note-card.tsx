import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";

export function PrivateNoteCard({ note, isEditable = false }: { note: string; isEditable?: boolean }): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon="lock" />
      <View style={styles.text}>
        <Text>{note}</Text>
        <Text variant="secondary" color="textSecondary">
          Clients never see this
        </Text>
      </View>
      {isEditable && <Icon name="edit" size={20} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: 1 },
});
