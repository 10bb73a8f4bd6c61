import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { summarizeNames } from "@/app/team/team-summaries";
import { StaffAvatar } from "@/components/staff-avatar";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useListStaffQuery } from "@/lib/api/staff";
import { formatPrice } from "@/lib/format/price";
import { formatDuration } from "@/shared/format/duration";
import { getShortName } from "@/shared/format/name";
import type { Service } from "@/shared/schemas/service";

const MAX_AVATAR_COUNT = 3;

/** Shows who offers `service`. Renders nothing for a team of one. */
function ServiceStaffLine({ service }: { service: Service }): ReactNode {
  const team = useListStaffQuery(service.businessId).currentData?.items ?? [];
  if (team.length <= 1) return null;
  const staffMembers = team.filter(({ id }) => service.staffIds.includes(id));
  const names = staffMembers.map(({ name }) => getShortName(name));
  return (
    <View style={styles.staffLine}>
      {staffMembers.slice(0, MAX_AVATAR_COUNT).map((staffMember) => (
        <StaffAvatar key={staffMember.id} staffMember={staffMember} size={24} />
      ))}
      <Text variant="secondary" color="textSecondary" style={styles.names}>
        {staffMembers.length === team.length ? "Everyone" : summarizeNames(names)}
      </Text>
    </View>
  );
}

export function ServiceRow({ service }: { service: Service }): ReactNode {
  const navigation = useNavigation();
  const duration = formatDuration(service.durationMin);
  const subtitle = service.bufferMin > 0 ? `${duration} + ${formatDuration(service.bufferMin)} buffer` : duration;
  const price = formatPrice(service.priceMinor, service.currency);
  const warning = !service.archived && service.staffIds.length === 0 && "Nobody offers this yet";
  return (
    <ListRow
      title={service.name}
      subtitle={subtitle}
      accessibilityLabel={[service.name, subtitle, price, warning].filter(Boolean).join(", ")}
      trailing={
        <Text variant="bodyStrong" color={service.archived ? "textSecondary" : "primaryText"}>
          {price}
        </Text>
      }
      onPress={() => navigation.navigate("ServiceForm", { service })}
    >
      {warning && (
        <View style={styles.staffLine}>
          <Badge label={warning} tone="warning" />
        </View>
      )}
      {!warning && !service.archived && <ServiceStaffLine service={service} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  staffLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 3, marginTop: 4 },
  names: { flexShrink: 1, marginLeft: 3 },
});
