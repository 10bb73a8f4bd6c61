import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatClientPrice } from "@/app/appointments/format-client-price";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-title";
import { Skeleton, SkeletonRows, SkeletonSectionLabel } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/theme";
import { defineStyles } from "@/hooks/use-theme";
import { useListAppointmentsInfiniteQuery } from "@/lib/api/appointments";
import { formatDuration } from "@/shared/format/duration";
import { getShortName } from "@/shared/format/name";
import type { BusinessCatalog } from "@/shared/schemas/business";
import type { Service } from "@/shared/schemas/service";
import { findLastVisit, type LastVisit } from "./find-last-visit";

function describeVisit({ service, staffMember }: LastVisit): string {
  return staffMember ? `${service.name} with ${getShortName(staffMember.name)}` : service.name;
}

function ServiceRow({ service, onPress }: { service: Service; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const duration = formatDuration(service.durationMin);
  const price = formatClientPrice(service);
  return (
    <ListRow
      title={service.name}
      subtitle={service.description}
      accessibilityLabel={[service.name, duration, price, service.description].filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <Text variant="secondary" style={styles.durationAndPrice}>
        {price ? `${duration} · ` : duration}
        <Text variant="label" color="primaryText">
          {price}
        </Text>
      </Text>
    </ListRow>
  );
}

/** The shape of a `ServiceList`, for use inside `Skeleton`. */
export function ServiceListSkeleton(): ReactNode {
  return (
    <>
      <SkeletonSectionLabel />
      <SkeletonRows rowCount={4} hasIcons={false} />
    </>
  );
}

export function ServiceList({ catalog }: { catalog: BusinessCatalog }): ReactNode {
  const { business, services } = catalog;
  const styles = useStyles();
  const navigation = useNavigation();
  const pastQuery = useListAppointmentsInfiniteQuery({ period: "past", businessId: business.id });
  const lastVisit = findLastVisit(pastQuery.currentData?.pages[0]?.items ?? [], catalog);

  function chooseService(serviceId: string, staffId?: string): void {
    navigation.navigate("ChooseTime", { bookingCode: business.bookingCode, serviceId, staffId });
  }

  // Inserting "Same as last time" later would move the services while the user is about to press one.
  if (pastQuery.isLoading) {
    return (
      <Skeleton>
        <ServiceListSkeleton />
      </Skeleton>
    );
  }
  return (
    <>
      {lastVisit && (
        <View style={styles.lastVisit}>
          <ListRow
            leading={<Icon name="replay" />}
            title="Same as last time"
            subtitle={describeVisit(lastVisit)}
            onPress={() => chooseService(lastVisit.service.id, lastVisit.staffMember?.id)}
          />
        </View>
      )}
      <SectionLabel label={lastVisit ? "All services" : "Services"} />
      <ListGroup>
        {services.map((service) => (
          <ServiceRow key={service.id} service={service} onPress={() => chooseService(service.id)} />
        ))}
      </ListGroup>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  lastVisit: {
    paddingHorizontal: SPACING.card,
    paddingVertical: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  durationAndPrice: { marginTop: 2 },
}));
