import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Badge, type BadgeProps } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useMembership } from "@/hooks/use-account";
import { useHasTrailingSpace } from "@/hooks/use-has-trailing-space";
import { formatCount } from "@/shared/format/count";
import type { Client } from "@/shared/schemas/client";
import { formatContactLine } from "./client-labels";

interface ClientRowProps {
  client: Client;
  /** Defaults to the phone number and email address, which tell clients with the same name apart. */
  subtitle?: string;
  onPress: (client: Client) => void;
}

function listBadges({ blocked, noShowCount }: Client): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (blocked) badges.push({ label: "Blocked", tone: "danger" });
  if (noShowCount > 0) badges.push({ label: formatCount(noShowCount, "no-show"), tone: "warning" });
  return badges;
}

export function ClientRow({ client, subtitle, onPress }: ClientRowProps): ReactNode {
  const { country } = useMembership().business;
  const secondLine = subtitle ?? formatContactLine(client, country);
  const badges = listBadges(client);
  const badgeElements = badges.map((badge) => <Badge key={badge.label} {...badge} />);
  const isBadgeTrailing = useHasTrailingSpace(client.name) && badges.length === 1;

  return (
    <ListRow
      title={client.name}
      accessibilityLabel={[client.name, secondLine, ...badges.map(({ label }) => label)].join(", ")}
      leading={<Avatar name={client.name} />}
      trailing={isBadgeTrailing && badgeElements}
      onPress={() => onPress(client)}
    >
      <Text variant="secondary" color="textSecondary" numberOfLines={subtitle ? undefined : 1}>
        {secondLine}
      </Text>
      {!isBadgeTrailing && badges.length > 0 && <View style={styles.badges}>{badgeElements}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: "row", flexWrap: "wrap", gap: 4, marginTop: 3 } });
