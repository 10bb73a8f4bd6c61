import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { RowContent } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useMembership } from "@/hooks/use-account";
import { formatCount } from "@/shared/format/count";
import type { Client } from "@/shared/schemas/client";
import { formatContactLine } from "./client-labels";

interface ClientRowProps {
  client: Client;
  /** Defaults to the phone number and email address, which tell clients with the same name apart. */
  subtitle?: string;
  onPress: (client: Client) => void;
}

export function ClientRow({ client, subtitle, onPress }: ClientRowProps): ReactNode {
  const { country } = useMembership().business;
  const secondLine = subtitle ?? formatContactLine(client, country);
  const blockedLabel = client.blocked && "Blocked";
  const noShowLabel = client.noShowCount > 0 && formatCount(client.noShowCount, "no-show");
  return (
    <Touchable
      label={[client.name, secondLine, blockedLabel, noShowLabel].filter(Boolean).join(", ")}
      onPress={() => onPress(client)}
    >
      <RowContent
        title={client.name}
        leading={<Avatar name={client.name} />}
        trailing={
          <View style={styles.trailing}>
            {blockedLabel && <Badge label={blockedLabel} tone="danger" />}
            {noShowLabel && <Badge label={noShowLabel} tone="warning" />}
            {!blockedLabel && !noShowLabel && (
              <View style={styles.chevron}>
                <Icon name="chevron-right" color="textSecondary" />
              </View>
            )}
          </View>
        }
      >
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {secondLine}
        </Text>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: "flex-end", gap: 4 }, chevron: { marginRight: -4 } });
