import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { StaffAvatar } from "@/components/staff-avatar";
import { Badge } from "@/components/ui/badge";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { useMembership } from "@/hooks/use-account";
import { useListServicesQuery } from "@/lib/api/services";
import { useListStaffQuery } from "@/lib/api/staff";
import { formatPrice } from "@/lib/format/price";
import { formatDuration } from "@/shared/format/duration";
import type { Service } from "@/shared/schemas/service";

/** Shows who offers `service`. Renders nothing for an archived service or a team of one. */
function ServiceStaffAvatars({ service }: { service: Service }): ReactNode {
  const staffMembers = useListStaffQuery(useMembership().businessId).currentData?.items ?? [];
  if (service.archived || staffMembers.length <= 1) return null;
  return (
    <View style={styles.staffLine}>
      {staffMembers
        .filter(({ id }) => service.staffIds.includes(id))
        .map((staffMember) => (
          <StaffAvatar key={staffMember.id} staffMember={staffMember} size={26} />
        ))}
    </View>
  );
}

function ServiceRow({ service }: { service: Service }): ReactNode {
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
      {warning ? (
        <View style={styles.staffLine}>
          <Badge label={warning} tone="warning" />
        </View>
      ) : (
        <ServiceStaffAvatars service={service} />
      )}
    </ListRow>
  );
}

function ServiceGroup({ label, services }: { label?: string; services: Service[] }): ReactNode {
  if (services.length === 0) return null;
  return (
    <>
      {label !== undefined && <SectionLabel label={label} />}
      <ListGroup>
        {services.map((service) => (
          <ServiceRow key={service.id} service={service} />
        ))}
      </ListGroup>
    </>
  );
}

export function ServicesScreen({ navigation }: ScreenProps<"Services">): ReactNode {
  const servicesQuery = useListServicesQuery(useMembership().businessId);

  function addService(): void {
    navigation.navigate("ServiceForm", {});
  }

  return (
    <Screen
      onRefresh={servicesQuery.refetch}
      header={
        <Header title="Services">
          <IconButton icon="add" label="New service" variant="primary" requiresNetwork onPress={addService} />
        </Header>
      }
    >
      <QueryContent query={servicesQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              shape="list"
              icon="add"
              title="Add your first service"
              message="Say what you offer, how long it takes and what it costs."
              action={{ label: "Add service", icon: "add", requiresNetwork: true, onPress: addService }}
            />
          ) : (
            <>
              <ServiceGroup services={items.filter(({ archived }) => !archived)} />
              <ServiceGroup label="Archived" services={items.filter(({ archived }) => archived)} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ staffLine: { flexDirection: "row", flexWrap: "wrap", gap: 4, marginTop: 4 } });
