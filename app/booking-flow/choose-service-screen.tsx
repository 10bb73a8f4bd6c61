import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "@/app/navigation/stack";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useContactActions } from "@/components/use-contact-actions";
import { BUSINESS_CATEGORIES } from "@/constants/business-categories";
import { RADII, SPACING } from "@/constants/theme";
import { useGetBusinessCatalogQuery } from "@/lib/api/saved-businesses";
import type { Business } from "@/shared/schemas/business";
import { CatalogContent } from "./catalog-content";
import { ServiceList, ServiceListSkeleton } from "./service-list";
import { StepHeader } from "./step-header";

const ICON_TILE_SIZE = 52;

function BusinessHeading({ business }: { business: Business }): ReactNode {
  return (
    <View style={styles.heading}>
      <IconTile icon={BUSINESS_CATEGORIES[business.category].icon} size={ICON_TILE_SIZE} />
      <View style={styles.headingText}>
        <Text variant="heading" role="heading">
          {business.name}
        </Text>
        {business.address && (
          <Text variant="secondary" color="textSecondary">
            {business.address}
          </Text>
        )}
      </View>
    </View>
  );
}

function CatalogSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <SkeletonBlock width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} radius={RADII.input} />
        <SkeletonBlock width="50%" height={18} />
      </View>
      <ServiceListSkeleton />
    </>
  );
}

export function ChooseServiceScreen({ route }: ScreenProps<"ChooseService">): ReactNode {
  const catalogQuery = useGetBusinessCatalogQuery(route.params.bookingCode);
  const { callPhone } = useContactActions();
  return (
    <Screen
      header={<StepHeader title="Choose a service" flow="booking" stepNumber={1} />}
      offlineMessage="Reconnect to book."
      onRefresh={catalogQuery.refetch}
    >
      <CatalogContent query={catalogQuery} skeleton={<CatalogSkeleton />}>
        {(catalog) => (
          <>
            <BusinessHeading business={catalog.business} />
            {catalog.services.length > 0 ? (
              <ServiceList catalog={catalog} />
            ) : (
              <EmptyState
                shape="list"
                icon="call"
                title="Nothing to book online yet"
                message="No services are listed here yet. Call to make an appointment."
                action={{ label: "Call", icon: "call", onPress: () => callPhone(catalog.business.phone) }}
              />
            )}
          </>
        )}
      </CatalogContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  headingText: { flex: 1 },
});
