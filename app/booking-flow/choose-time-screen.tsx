import { nanoid } from "@reduxjs/toolkit";
import { useState, type ReactNode } from "react";
import { formatClientPrice } from "@/app/appointments/format-client-price";
import type { ScreenProps } from "@/app/navigation/stack";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useGetBusinessCatalogQuery } from "@/lib/api/saved-businesses";
import { formatDuration } from "@/shared/format/duration";
import type { BusinessCatalog } from "@/shared/schemas/business";
import { CatalogContent } from "./catalog-content";
import { ClientSlotPicker, ClientSlotPickerSkeleton } from "./client-slot-picker";
import { StepHeader } from "./step-header";
import { useRefreshSlots } from "./use-refresh-slots";

export function ChooseTimeScreen({ navigation, route }: ScreenProps<"ChooseTime">): ReactNode {
  const { bookingCode, serviceId, staffId } = route.params;
  const refreshSlots = useRefreshSlots();
  const catalogQuery = useGetBusinessCatalogQuery(bookingCode);
  // One key covers every slot chosen here, so picking another time after a lost response cannot book twice.
  const [idempotencyKey] = useState(() => nanoid());

  function renderPicker({ business, services, staff }: BusinessCatalog): ReactNode {
    const service = services.find(({ id }) => id === serviceId);
    if (!service) {
      return (
        <EmptyState
          shape="list"
          icon="search"
          title="This service is no longer offered"
          message={`See what ${business.name} offers now.`}
          action={{ label: "See all services", onPress: () => navigation.popTo("ChooseService", { bookingCode }) }}
        />
      );
    }
    return (
      <ClientSlotPicker
        business={business}
        serviceId={serviceId}
        serviceName={service.name}
        serviceDetail={[formatDuration(service.durationMin), formatClientPrice(service)].filter(Boolean).join(" · ")}
        staffMembers={staff.filter(({ id }) => service.staffIds.includes(id))}
        initialStaffId={staffId}
        onSelect={(slot) => navigation.navigate("ConfirmBooking", { business, service, slot, idempotencyKey })}
      />
    );
  }

  return (
    <Screen
      onRefresh={refreshSlots}
      header={<StepHeader title="Choose a time" flow="booking" stepNumber={2} />}
      offlineMessage="These times may be out of date."
    >
      <CatalogContent query={catalogQuery} skeleton={<ClientSlotPickerSkeleton />}>
        {renderPicker}
      </CatalogContent>
    </Screen>
  );
}
