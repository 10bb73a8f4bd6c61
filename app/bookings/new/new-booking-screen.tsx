import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { ChipGroup } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { SkeletonBlock, SkeletonRows } from "@/components/ui/skeleton";
import { RADII, SIZES } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useListServicesQuery } from "@/lib/api/services";
import { useListStaffQuery } from "@/lib/api/staff";
import { filterManagedStaff } from "../filter-managed-staff";
import { NewBookingForm } from "./new-booking-form";
import { NewBookingHeader } from "./new-booking-header";

const FORM_SKELETON = (
  <>
    <ChipGroup>
      <SkeletonBlock width={96} height={SIZES.touchTarget} radius={RADII.pill} />
      <SkeletonBlock width={116} height={SIZES.touchTarget} radius={RADII.pill} />
    </ChipGroup>
    <SectionLabel label="Service" />
    <SkeletonRows rowCount={3} />
    <SectionLabel label="Client" />
    <SkeletonBlock height={SIZES.input} radius={RADII.input} />
  </>
);

function NoServicesState(): ReactNode {
  const navigation = useNavigation();
  const isOwner = useMembership().role === "owner";
  const openServiceForm = (): void => navigation.navigate("ServiceForm", {});
  return (
    <EmptyState
      shape="list"
      icon="spa"
      title={isOwner ? "Add your first service" : "No services yet"}
      message={`A booking is always for a service. ${isOwner ? "Add one, and you can book it right away." : "Ask the owner to add one."}`}
      action={
        isOwner ? { label: "Add service", icon: "add", requiresNetwork: true, onPress: openServiceForm } : undefined
      }
    />
  );
}

export function NewBookingScreen({ route: { params } }: ScreenProps<"NewBooking">): ReactNode {
  const membership = useMembership();
  const servicesQuery = useListServicesQuery(membership.businessId);
  const staffQuery = useListStaffQuery(membership.businessId);
  const services = servicesQuery.currentData?.items.filter(({ archived }) => !archived) ?? [];
  const staffMembers = filterManagedStaff(staffQuery.currentData?.items ?? [], membership);
  // "Book again" can name someone who has left the team.
  const staffId = staffMembers.find(({ id }) => id === params.staffId)?.id;

  if (services.length > 0 && staffMembers.length > 0) {
    return <NewBookingForm params={{ ...params, staffId }} services={services} staffMembers={staffMembers} />;
  }

  const timeOffParams = { staffId: params.staffId ?? membership.staffId, startAt: params.startAt };
  return (
    <Screen header={<NewBookingHeader timeOffParams={timeOffParams} />}>
      <QueryContent query={servicesQuery} skeleton={FORM_SKELETON}>
        {() => (
          <QueryContent query={staffQuery} skeleton={FORM_SKELETON}>
            {() => <NoServicesState />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
